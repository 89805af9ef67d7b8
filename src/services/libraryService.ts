import { createStore } from 'zustand/vanilla';

import { LIBRARY } from '@/config/library';
import { openDatabase, withDatabase, withTransaction } from '@/database/connection';
import type { Db } from '@/database/db';
import { storeCategories } from '@/database/labelQueries';
import { hasContactsOrPlaces, storeRecords } from '@/database/libraryQueries';
import { appHost } from '@/device/appHost';
import { deviceRegion, newId } from '@/device/system';
import type { CategoryIcon } from '@/interfaces/recordInterfaces';
import { t } from '@/translations/i18n';

const FIRST_CATEGORIES = {
  food: 'silverware-fork-knife',
  coffee: 'coffee',
  shop: 'shopping',
  service: 'wrench',
  outdoors: 'pine-tree',
  other: 'map-marker',
} satisfies Record<string, CategoryIcon>;

/** The "records changed" event: a number that grows with each committed change. */
export const recordsRevision = createStore(() => 0);

export const announceChange = (): void => recordsRevision.setState((revision) => revision + 1);

export const seedCategories = (db: Db): Promise<void> =>
  storeCategories(
    db,
    (Object.keys(FIRST_CATEGORIES) as (keyof typeof FIRST_CATEGORIES)[]).map((key) => ({
      id: newId(),
      name: t(`firstCategories.${key}`),
      icon: FIRST_CATEGORIES[key],
    })),
  );

export const openLibrary = async (): Promise<{ isNew: boolean }> => {
  let isNew = false;
  await appHost.claimStorage();
  await openDatabase(`${LIBRARY.name}.db`, (db) => {
    isNew = true;
    const records = LIBRARY.createRecords?.();
    return records ? storeRecords(db, records, deviceRegion()) : seedCategories(db);
  });
  announceChange();
  return { isNew };
};

/** Runs work in one transaction, then has the screens ask again. */
export const changeRecords = async <T>(work: (db: Db) => Promise<T>): Promise<T> => {
  const result = await withTransaction(work);
  announceChange();
  return result;
};

/** Turns a query into a service function by giving it the database. */
export const reader =
  <Args extends unknown[], T>(query: (db: Db, ...args: Args) => Promise<T>) =>
  (...args: Args): Promise<T> =>
    withDatabase((db) => query(db, ...args));

export const hasRecords = reader(hasContactsOrPlaces);
