import { linkCallsTo } from '@/database/callQueries';
import {
  contactsWithNumber,
  findContact,
  queryContacts,
  queryLetters,
  removeContact,
  storeContacts,
} from '@/database/contactQueries';
import { findSummary } from '@/database/summaries';
import { deviceRegion, newId } from '@/device/system';
import type { Contact } from '@/interfaces/recordInterfaces';
import { cleanPhone } from '@/utils/phones';

import { track } from './analyticsService';
import { contactForm, type ContactDraft } from './forms/contactForm';
import { parseForm } from './forms/fieldRules';
import { ensureGroup } from './labelService';
import { changeRecords, reader } from './libraryService';
import { commitWithPhotos, removePhotos } from './photoService';

export const getContact = reader(findContact);
export const getContactSummary = reader(async (db, id: string | null) =>
  id === null ? null : findSummary(db, 'contact', id),
);
export const listContacts = reader(queryContacts);
export const listLetters = reader(queryLetters);

export const findOwners = reader((db, number: string) =>
  contactsWithNumber(db, cleanPhone(number), deviceRegion()),
);

const photosOf = (contact: Contact | null): string[] =>
  contact?.photoUri ? [contact.photoUri] : [];

/** Adds a contact, or changes the one with `id`. */
export const saveContact = async (draft: ContactDraft, id = newId()): Promise<Contact> => {
  const { photos, phones, email, groupIds, newGroup, ...fields } = parseForm(contactForm, draft);
  const saved = await commitWithPhotos(photos, ([photoUri = null]) =>
    changeRecords(async (db) => {
      const previous = await findContact(db, id);
      const typedGroupIds = newGroup ? [await ensureGroup(db, newGroup)] : [];
      const now = new Date().toISOString();
      const contact: Contact = {
        ...fields,
        id,
        photoUri,
        phones: [...new Set(phones.map(({ number }) => number).filter(Boolean))],
        email: email || null,
        groupIds: [...new Set([...groupIds, ...typedGroupIds])],
        createdAt: previous?.createdAt ?? now,
        updatedAt: now,
      };
      await storeContacts(db, [contact], deviceRegion());
      await linkCallsTo(db, contact, deviceRegion());
      return { record: contact, previousPhotos: photosOf(previous) };
    }),
  );
  track('contact_saved');
  return saved;
};

/** The contact's calls and reminders stay, under the number. */
export const deleteContact = async (id: string): Promise<void> =>
  removePhotos(
    await changeRecords(async (db) => {
      const contact = await findContact(db, id);
      await removeContact(db, id);
      return photosOf(contact);
    }),
  );
