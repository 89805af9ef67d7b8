import sql, { join, raw, type Sql } from 'sql-template-tag';

import type { Summary } from '@/interfaces/queryInterfaces';
import { fold } from '@/utils/fold';
import { narrows } from '@/utils/searchWords';

import {
  callTextCondition,
  contactCondition,
  hasWords,
  nameMatches,
  placeCondition,
} from './conditions';
import { listOf, type Db } from './db';
import { refsOf, TABLES, toSummaries, withSummaries } from './summaries';

const LAST_CHARACTER = '\u{10ffff}';
const KINDS: Summary['kind'][] = ['contact', 'place', 'call'];

interface Tier {
  kind: Summary['kind'];
  rank: number;
  condition: Sql;
}

type Hit = Pick<Tier, 'kind' | 'rank'> & { row: number; json: string };

/** Names that start with the text, then names that hold it, then every other field, then calls. */
const tiersFor = (text: string): Tier[] => {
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
  return tiers.map(([kind, condition], rank) => ({ kind, rank, condition }));
};

const among = (hits: Hit[], tier: Tier): Tier[] => {
  const rows = hits.filter(({ kind }) => kind === tier.kind).map(({ row }) => row);
  if (!rows.length) return [];
  return [{ ...tier, condition: sql`rowid IN ${listOf(rows)} AND ${tier.condition}` }];
};

/** SQLite reads the tiers in turn, and stops at the last hit that is asked for. */
const queryHits = async (db: Db, tiers: Tier[], limit: number): Promise<Hit[]> => {
  if (!tiers.length) return [];
  const refs = tiers.map(
    ({ kind, rank, condition }) => sql`SELECT * FROM (
      ${refsOf(kind)}, ${rank} AS rank FROM ${raw(TABLES[kind])} WHERE ${condition}
      ORDER BY ${raw(kind === 'call' ? 'started_at DESC' : 'sort_key')} LIMIT ${limit})`,
  );
  return db.all(withSummaries(KINDS, sql`${join(refs, ' UNION ALL ')} LIMIT ${limit}`));
};

/**
 * A search that builds on its last answer, so make a new one when the records change.
 * Typing on can only lose a hit or move it to a later tier, so a tier that was read to its end
 * has nothing to offer but the last hits.
 */
export const createSearch = () => {
  let last = { text: '', hits: [] as Hit[], tiersRead: 0 };

  return async (db: Db, text: string, limit: number): Promise<Summary[]> => {
    if (!hasWords(text)) return [];
    const tiersRead = narrows(text, last.text) ? last.tiersRead : 0;
    const tiers = tiersFor(text).flatMap((tier) =>
      tier.rank < tiersRead ? among(last.hits, tier) : tier,
    );
    const hits = await queryHits(db, tiers, limit);
    last = { text, hits, tiersRead: hits[limit - 1]?.rank ?? Infinity };
    return toSummaries(hits);
  };
};
