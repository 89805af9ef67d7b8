import type { CallEntry, Contact, Location, Place, Reminder } from '@/interfaces/recordInterfaces';
import { toUnitVector } from '@/utils/distance';
import { fold } from '@/utils/fold';
import { toWorld } from '@/utils/mercator';
import { phoneSearchForms, phoneTail } from '@/utils/phones';
import { sortKeyOf } from '@/utils/text';

import type { Row } from './db';

/** The device's country, which gives a phone number its national and international forms. */
export type Region = string | undefined;

const searchText = (...fields: (string | null | undefined)[]): string =>
  fold(fields.filter(Boolean).join('\n'));

const nameColumns = (name: string): Row => ({
  name,
  sort_key: sortKeyOf(name),
  folded_name: fold(name),
});

const locationColumns = (location: Location | null): Row => {
  const world = location && toWorld(location);
  const [ux = null, uy = null, uz = null] = location ? toUnitVector(location) : [];
  return {
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    address: location?.address ?? null,
    source: location?.source ?? null,
    x: world?.x ?? null,
    y: world?.y ?? null,
    ux,
    uy,
    uz,
  };
};

/** The name columns of a group or a category. */
export const labelColumns = (name: string): Row => ({
  name,
  unique_name: name.toLowerCase(),
  folded_name: fold(name),
});

export const contactRow = (contact: Contact, region: Region): Row => ({
  id: contact.id,
  ...nameColumns(contact.name),
  email: contact.email,
  photo: contact.photoUri,
  notes: contact.notes,
  ...locationColumns(contact.location),
  created_at: contact.createdAt,
  updated_at: contact.updatedAt,
  search_text: searchText(
    contact.name,
    contact.email,
    contact.location?.address,
    contact.notes,
    ...contact.phones.flatMap((phone) => phoneSearchForms(phone, region)),
  ),
});

export const phoneRows = ({ id, phones }: Contact): Row[] =>
  phones.map((number, position) => ({ contact_id: id, position, number, tail: phoneTail(number) }));

export const membershipRows = ({ id, groupIds }: Contact): Row[] =>
  groupIds.map((groupId, position) => ({ contact_id: id, group_id: groupId, position }));

export const placeRow = (place: Place): Row => ({
  id: place.id,
  ...nameColumns(place.name),
  category_id: place.categoryId,
  rating: place.rating,
  note: place.note,
  photos: JSON.stringify(place.photoUris),
  ...locationColumns(place.location),
  visited_at: place.visitedAt,
  created_at: place.createdAt,
  updated_at: place.updatedAt,
  search_text: searchText(place.name, place.location.address, place.note),
});

export const callRow = (call: CallEntry, region: Region): Row => ({
  id: call.id,
  contact_id: call.contactId,
  number: call.number,
  direction: call.direction,
  started_at: call.startedAt,
  duration_sec: call.durationSec,
  outcome: call.outcome,
  note: call.note,
  state: call.state,
  tail: phoneTail(call.number),
  search_text: searchText(call.note, ...phoneSearchForms(call.number, region)),
});

export const reminderRow = (reminder: Reminder): Row => ({
  id: reminder.id,
  call_id: reminder.callEntryId,
  due_at: reminder.dueAt,
  notification_id: reminder.notificationId,
  state: reminder.state,
});
