import sql from 'sql-template-tag';

import { callsAfter } from '@/database/callQueries';
import { withDatabase } from '@/database/connection';
import { contactsAfter } from '@/database/contactQueries';
import { queryCategories, queryGroups } from '@/database/labelQueries';
import { placesAfter } from '@/database/placeQueries';

const ALL = -1;
const CALL_FIELDS =
  'id contactId number direction startedAt durationSec outcome note state reminder'.split(' ');

/** Every record in the open database, which must be sound. */
export const readRecords = () =>
  withDatabase(async (db) => {
    expect(await db.all(sql`PRAGMA integrity_check`)).toEqual([{ integrity_check: 'ok' }]);
    expect(await db.all(sql`PRAGMA foreign_key_check`)).toEqual([]);
    return {
      groups: await queryGroups(db),
      categories: await queryCategories(db),
      contacts: await contactsAfter(db, '', ALL),
      places: await placesAfter(db, '', ALL),
      calls: (await callsAfter(db, '', ALL)).map((call) =>
        Object.fromEntries(CALL_FIELDS.map((field) => [field, call[field]])),
      ),
    };
  });
