import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from 'sql-template-tag';

import { createQueue } from '@/utils/serialQueue';

import { inTransaction, type Db } from './db';
import { migrate } from './migrate';

type Work<T> = (db: Db) => Promise<T>;

const toDb = (file: SQLiteDatabase): Db => {
  const all = async <T>(query: Sql): Promise<T[]> => {
    const statement = await file.prepareAsync(query.sql);
    try {
      const result = await statement.executeAsync<T>(query.values as SQLiteBindValue[]);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement fails too, and on the web that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
  return {
    all,
    run: async (query) => void (await all(query)),
    exec: (statements) => file.execAsync(statements),
  };
};

// Reads queue with writes: on one connection they would otherwise see uncommitted rows.
const enqueue = createQueue();
let open: SQLiteDatabase | undefined;

/** Opens and migrates the database. One that cannot be used is closed again, unchanged. */
export const openDatabase = (name: string, seed: Work<void>): Promise<void> =>
  enqueue(async () => {
    await open?.closeAsync();
    open = undefined;
    const file = await openDatabaseAsync(name);
    try {
      await migrate(toDb(file), seed);
    } catch (error) {
      await file.closeAsync();
      throw error;
    }
    open = file;
  });

/** Runs work with the database to itself, outside a transaction. */
export const withDatabase = <T>(work: Work<T>): Promise<T> =>
  enqueue(() => {
    if (!open) throw new Error('The database is not open');
    return work(toDb(open));
  });

export const withTransaction = <T>(work: Work<T>): Promise<T> =>
  withDatabase((db) => inTransaction(db, work));
