import sql from 'sql-template-tag';

import type { Records } from '@/interfaces/deviceInterfaces';

import { storeCalls } from './callQueries';
import { storeContacts } from './contactQueries';
import { count, type Db } from './db';
import { storeCategories, storeGroups } from './labelQueries';
import { storePlaces } from './placeQueries';
import type { Region } from './rows';
import { MIGRATIONS } from './schema';

export const storeRecords = async (db: Db, records: Records, region: Region): Promise<void> => {
  await storeGroups(db, records.groups);
  await storeCategories(db, records.categories);
  await storeContacts(db, records.contacts, region);
  await storePlaces(db, records.places);
  await storeCalls(db, records.calls, region);
};

export const hasContactsOrPlaces = async (db: Db): Promise<boolean> =>
  (await count(
    db,
    sql`SELECT EXISTS (SELECT 1 FROM contacts) OR EXISTS (SELECT 1 FROM places) AS count`,
  )) > 0;

export const countRecords = (db: Db): Promise<number> =>
  count(
    db,
    sql`SELECT (SELECT count(*) FROM contacts) + (SELECT count(*) FROM places)
      + (SELECT count(*) FROM calls) AS count`,
  );

export const queryPhotoNames = async (db: Db): Promise<string[]> => {
  const rows = await db.all<{ name: string }>(sql`
    SELECT photo AS name FROM contacts WHERE photo IS NOT NULL
    UNION ALL SELECT value FROM places, json_each(photos)`);
  return rows.map(({ name }) => name);
};

/** Makes every table anew, children first, which spares SQLite a visit to each row. */
export const removeEverything = async (db: Db): Promise<void> => {
  const tables = await db.all<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC`,
  );
  await db.exec([...tables.map(({ name }) => `DROP TABLE ${name};`), ...MIGRATIONS].join(''));
};

/** Rewrites the file with nothing but its live rows. */
export const compact = (db: Db): Promise<void> => db.exec('VACUUM');
