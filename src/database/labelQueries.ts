import sql, { raw } from 'sql-template-tag';

import type { Category, Group } from '@/interfaces/recordInterfaces';

import { count, upsert, type Db } from './db';
import { labelColumns } from './rows';

export const queryGroups = (db: Db): Promise<Group[]> =>
  db.all(sql`SELECT id, name, color FROM groups ORDER BY folded_name`);

export const queryCategories = (db: Db): Promise<Category[]> =>
  db.all(sql`SELECT id, name, icon FROM categories ORDER BY rowid`);

export const storeGroups = (db: Db, groups: Group[]): Promise<void> =>
  upsert(
    db,
    'groups',
    groups.map(({ id, name, color }) => ({ id, color, ...labelColumns(name) })),
  );

export const storeCategories = (db: Db, categories: Category[]): Promise<void> =>
  upsert(
    db,
    'categories',
    categories.map(({ id, name, icon }) => ({ id, icon, ...labelColumns(name) })),
  );

/** Whether another row of the table has this name, ignoring case. */
export const isNameTaken = async (
  db: Db,
  table: 'groups' | 'categories',
  { id, name }: Group | Category,
): Promise<boolean> =>
  (await count(
    db,
    sql`SELECT count(*) AS count FROM ${raw(table)}
      WHERE unique_name = ${labelColumns(name).unique_name} AND id <> ${id}`,
  )) > 0;

export const removeGroup = (db: Db, id: string): Promise<void> =>
  db.run(sql`DELETE FROM groups WHERE id = ${id}`);

export const countPlacesIn = (db: Db, categoryId: string): Promise<number> =>
  count(db, sql`SELECT count(*) AS count FROM places WHERE category_id = ${categoryId}`);

export const movePlaces = (db: Db, fromId: string, toId: string): Promise<void> =>
  db.run(sql`UPDATE places SET category_id = ${toId} WHERE category_id = ${fromId}`);

export const removeCategory = (db: Db, id: string): Promise<void> =>
  db.run(sql`DELETE FROM categories WHERE id = ${id}`);
