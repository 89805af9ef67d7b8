import sql from 'sql-template-tag';

import { t } from '@/translations/i18n';
import { UserError } from '@/utils/errors';

import { count, inTransaction, type Db } from './db';
import { MIGRATIONS } from './schema';

const SESSION_SETTINGS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON; -- deleted text is overwritten, not left in free pages
  PRAGMA cache_size = -48000; -- KiB: holds the indexes of 100,000 records
  PRAGMA temp_store = MEMORY;`;

/** Brings a database to today's schema in one transaction, with `seed` if it is new. */
export const migrate = async (db: Db, seed: (db: Db) => Promise<void>): Promise<void> => {
  const version = await count(db, sql`SELECT user_version AS count FROM pragma_user_version`);
  const tables = await count(db, sql`SELECT count(*) AS count FROM sqlite_schema`);
  if (version > MIGRATIONS.length) throw new UserError(t('errors.newerDatabase'));
  if (tables ? version < 1 : version !== 0) throw new UserError(t('errors.damagedDatabase'));

  await db.exec(SESSION_SETTINGS);
  if (version === MIGRATIONS.length) return;

  await inTransaction(db, async () => {
    for (const migration of MIGRATIONS.slice(version)) await db.exec(migration);
    if (version === 0) await seed(db);
    await db.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};
