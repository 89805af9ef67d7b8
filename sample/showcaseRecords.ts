import type { CallEntry, Contact, Location, Place } from '@/interfaces/recordInterfaces';

import type { Setting } from './library';
import { toEmail } from './people';
import { CALLS, PEOPLE, PLACES, type ShowcaseCall, type Spot } from './showcase';

const named = <Item extends { name: string }>(items: Item[], name: string) =>
  items.find((item) => item.name === name)!;

const toLocation = ([lat, lon, address]: Spot): Location => ({
  lat,
  lon,
  address: address ?? null,
  source: address ? 'search' : 'mapPick',
});

const toCall = (setting: Setting, contacts: Contact[], call: ShowcaseCall): CallEntry => {
  const { random, newPhone, inDays } = setting;
  const { name, daysAgo, direction = 'outgoing', minutes, note, followUp } = call;
  const id = random.id();
  const contact = name ? named(contacts, name) : null;
  return {
    id,
    contactId: contact?.id ?? null,
    number: contact?.phones[0] ?? newPhone(),
    direction,
    startedAt: inDays(-daysAgo),
    durationSec: Math.round(minutes * 60),
    outcome: direction === 'missed' ? null : 'answered',
    note,
    state: 'logged',
    reminder: followUp
      ? {
          id: random.id(),
          callEntryId: id,
          dueAt: inDays(followUp.inDays),
          notificationId: null,
          state: followUp.isDone ? 'done' : 'scheduled',
        }
      : null,
  };
};

/** The small library. Its seed changes only ids and phone numbers. */
export const makeShowcaseRecords = (setting: Setting) => {
  const { random, groups, categories, newPhone, inDays } = setting;
  const contacts = PEOPLE.map(([name, group, spot, notes], index): Contact => ({
    id: random.id(),
    name,
    phones: [newPhone()],
    email: toEmail(name),
    photoUri: null,
    groupIds: [named(groups, group).id],
    notes,
    location: spot && toLocation(spot),
    createdAt: inDays(-60 - index * 11),
    updatedAt: inDays(-30 - index),
  }));
  const places = PLACES.map(([name, category, rating, spot, note], index): Place => {
    const createdAt = inDays(-2 - index * 13);
    return {
      id: random.id(),
      name,
      categoryId: named(categories, category).id,
      rating,
      note,
      photoUris: [],
      location: toLocation(spot),
      visitedAt: rating > 0 ? createdAt.slice(0, 10) : null,
      createdAt,
      updatedAt: createdAt,
    };
  });
  return { contacts, places, calls: CALLS.map((call) => toCall(setting, contacts, call)) };
};
