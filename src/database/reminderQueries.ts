import sql, { type Sql } from 'sql-template-tag';

import type { Instant, Reminder } from '@/interfaces/recordInterfaces';

import { listOf, type Db } from './db';

export interface OpenReminder extends Pick<Reminder, 'id' | 'callEntryId' | 'dueAt'> {
  /** The contact's name, or else the number. */
  caller: string;
}

interface ReminderCounts {
  due: number;
  upcoming: number;
}

const selectOpen = (db: Db, rest: Sql): Promise<OpenReminder[]> =>
  db.all(sql`
    SELECT reminders.id, call_id AS callEntryId, due_at AS dueAt, coalesce(name, number) AS caller
    FROM reminders CROSS JOIN calls ON calls.id = call_id
    LEFT JOIN contacts ON contacts.id = contact_id
    WHERE reminders.state = 'scheduled' AND ${rest}`);

export const upcomingReminders = (db: Db, now: Instant, limit: number): Promise<OpenReminder[]> =>
  selectOpen(db, sql`due_at > ${now} ORDER BY due_at LIMIT ${limit}`);

export const overdueAmong = (db: Db, ids: string[], now: Instant): Promise<OpenReminder[]> =>
  selectOpen(db, sql`reminders.id IN ${listOf(ids)} AND +due_at <= ${now}`);

export const countReminders = async (db: Db, now: Instant): Promise<ReminderCounts> => {
  const [counts] = await db.all<ReminderCounts>(sql`
    SELECT count(*) FILTER (WHERE due_at <= ${now}) AS due,
      count(*) FILTER (WHERE due_at > ${now}) AS upcoming
    FROM reminders WHERE state = 'scheduled'`);
  return counts!;
};

export const closeReminder = (db: Db, id: string, state: 'done' | 'cancelled'): Promise<void> =>
  db.run(sql`UPDATE reminders SET state = ${state} WHERE id = ${id}`);

/** Records which reminders have a notification. A notification takes its reminder's id. */
export const markNotified = async (db: Db, ids: string[]): Promise<void> => {
  await db.run(sql`UPDATE reminders SET notification_id = NULL
    WHERE notification_id IS NOT NULL AND id NOT IN ${listOf(ids)}`);
  await db.run(sql`UPDATE reminders SET notification_id = id
    WHERE id IN ${listOf(ids)} AND notification_id IS NULL`);
};
