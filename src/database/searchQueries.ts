import sql, { join, raw, type Sql } from 'sql-template-tag';

import type { Summary } from '@/interfaces/queryInterfaces';
import { fold } from '@/utils/fold';

import {
  callTextCondition,
  contactCondition,
  hasWords,
  nameMatches,
  placeCondition,
} from './conditions';
import type { Db } from './db';
import { refsOf, selectSummaries, TABLES } from './summaries';

const LAST_CHARACTER = '\u{10ffff}';

/** Names that start with the text, then names that hold it, then every other field, then calls. */
export const searchRecords = async (db: Db, text: string, limit: number): Promise<Summary[]> => {
  if (!hasWords(text)) return [];
  const start = fold(text).trim();
  const startsWith = sql`sort_key BETWEEN ${start} AND ${start + LAST_CHARACTER}`;
  const inName = nameMatches(text);
  const tiers: [Summary['kind'], Sql][] = [
    ['contact', sql`${inName} AND ${startsWith}`],
    ['place', sql`${inName} AND ${startsWith}`],
    ['contact', sql`${inName} AND NOT ${startsWith}`],
    ['place', sql`${inName} AND NOT ${startsWith}`],
    ['contact', sql`${contactCondition({ text })} AND NOT ${inName}`],
    ['place', sql`${placeCondition({ text })} AND NOT ${inName}`],
    ['call', callTextCondition(text)],
  ];

  // SQLite reads the tiers in turn, and stops at the last hit that is asked for.
  const refs = tiers.map(
    ([kind, condition]) => sql`SELECT * FROM (
      ${refsOf(kind)} FROM ${raw(TABLES[kind])} WHERE ${condition}
      ORDER BY ${raw(kind === 'call' ? 'started_at DESC' : 'sort_key')} LIMIT ${limit})`,
  );
  return selectSummaries(
    db,
    ['contact', 'place', 'call'],
    sql`${join(refs, ' UNION ALL ')} LIMIT ${limit}`,
  );
};
