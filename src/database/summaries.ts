import sql, { raw, type Sql } from 'sql-template-tag';

import type { Page, Summary } from '@/interfaces/queryInterfaces';

import { listOf, type Db } from './db';

type Kind = Summary['kind'];
type SummaryOf<K extends Kind> = Extract<Summary, { kind: K }>;

/** Names a row within one read. Lists choose refs from an index, then load only those rows. */
export interface Ref<K extends Kind = Kind> {
  kind: K;
  row: number;
}

export const pageOf = ({ limit, offset }: Page): Sql => sql`LIMIT ${limit} OFFSET ${offset}`;

// JSON would round a REAL to 15 digits; quote() keeps them all.
const POINT = `iif(lat IS NULL, NULL, json_object('lat', json(quote(lat)), 'lon', json(quote(lon))))`;

/** A contact's phones, as a JSON array. */
export const PHONES = `(SELECT json_group_array(number ORDER BY position) FROM phones
  WHERE contact_id = contacts.id)`;

const GROUPS_OF_CONTACT = `memberships JOIN groups ON groups.id = group_id
  WHERE contact_id = contacts.id`;

const CONTACT = `json_object(
  'kind', 'contact', 'id', id, 'name', name, 'letter', substr(sort_key, 1, 1),
  'phones', ${PHONES}, 'email', email,
  'photoUri', photo, 'notes', notes, 'point', ${POINT}, 'address', address,
  'groupNames', (SELECT json_group_array(groups.name ORDER BY position) FROM ${GROUPS_OF_CONTACT}),
  'color', (SELECT color FROM ${GROUPS_OF_CONTACT} ORDER BY position LIMIT 1),
  'lastNote', json((
    SELECT json_object('callId', calls.id, 'startedAt', started_at, 'note', note) FROM calls
    WHERE contact_id = contacts.id AND note <> '' ORDER BY started_at DESC LIMIT 1)),
  'followUpAt', (
    SELECT min(due_at) FROM calls CROSS JOIN reminders ON call_id = calls.id
    WHERE contact_id = contacts.id AND reminders.state = 'scheduled'))`;

const PLACE = `json_object(
  'kind', 'place', 'id', id, 'name', name, 'photoUris', json(photos), 'note', note,
  'visitedAt', visited_at, 'point', ${POINT}, 'address', address, 'rating', rating,
  'categoryName', (SELECT name FROM categories WHERE id = category_id),
  'icon', (SELECT icon FROM categories WHERE id = category_id))`;

const CALL = `json_object(
  'kind', 'call', 'id', id, 'contactId', contact_id, 'number', number, 'direction', direction,
  'startedAt', started_at, 'durationSec', duration_sec, 'outcome', outcome, 'note', note,
  'state', state,
  'contactName', (SELECT name FROM contacts WHERE id = contact_id),
  'reminder', json((
    SELECT json_object('id', reminders.id, 'callEntryId', call_id, 'dueAt', due_at,
      'notificationId', notification_id, 'state', reminders.state)
    FROM reminders WHERE call_id = calls.id)))`;

export const TABLES = { contact: 'contacts', place: 'places', call: 'calls' } as const;
const SHAPES: Record<Kind, string> = { contact: CONTACT, place: PLACE, call: CALL };

/** The summaries of the refs, in their order. */
export const loadSummaries = async <K extends Kind>(
  db: Db,
  refs: Ref<K>[],
): Promise<SummaryOf<K>[]> => {
  const summaries: SummaryOf<K>[] = [];
  for (const kind of new Set(refs.map((ref) => ref.kind))) {
    const rowids = refs.filter((ref) => ref.kind === kind).map((ref) => ref.row);
    const rows = await db.all<{ row: number; json: string }>(sql`
      SELECT rowid AS row, ${raw(SHAPES[kind])} AS json FROM ${raw(TABLES[kind])}
      WHERE rowid IN ${listOf(rowids)}`);
    const byRow = new Map(rows.map(({ row, json }) => [row, json]));
    refs.forEach((ref, index) => {
      const json = ref.kind === kind && byRow.get(ref.row);
      if (json) summaries[index] = JSON.parse(json) as SummaryOf<K>;
    });
  }
  return summaries;
};

/** The start of a query for refs. */
export const refsOf = (kind: Kind): Sql =>
  raw(`SELECT '${kind}' AS kind, ${TABLES[kind]}.rowid AS row`);

/** Runs a query for refs, and loads their summaries. */
export const selectSummaries = async <K extends Kind>(db: Db, refs: Sql): Promise<SummaryOf<K>[]> =>
  loadSummaries(db, await db.all<Ref<K>>(refs));

export const findSummary = async <K extends Kind>(
  db: Db,
  kind: K,
  id: string,
): Promise<SummaryOf<K> | null> => {
  const refs = sql`${refsOf(kind)} FROM ${raw(TABLES[kind])} WHERE id = ${id}`;
  return (await selectSummaries<K>(db, refs))[0] ?? null;
};
