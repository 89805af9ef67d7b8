import sql, { raw } from 'sql-template-tag';

import { ask, call, contact, openWith, place } from '../../test/queries/records';
import { migrate } from './migrate';

const TABLES = ['groups', 'categories', 'contacts', 'places', 'calls'];

const readRows = (db) => Promise.all(TABLES.map((table) => db.all(raw(`SELECT * FROM ${table}`))));

// Version 1 folded ‘ and ’ to ', and kept the other apostrophes.
test.each([
  ['O’Brien', "o'brien"],
  ['D`Arcy', 'd`arcy'],
  ['Hawaiʻi', 'hawaiʻi'],
  ['Мʼята', 'мʼята'],
])('%s, stored by version 1, is brought to what a save writes today', async (name, folded) => {
  await openWith({
    groups: [{ id: 'group', name, color: '#006400' }],
    categories: [{ id: 'coffee', name, icon: 'coffee' }],
    contacts: [contact(name)],
    places: [place(name)],
    calls: [call('call', { note: name, number: '' })],
  });
  const today = await ask(readRows);

  await ask(async (db) => {
    await db.run(sql`UPDATE groups SET folded_name = ${folded}`);
    await db.run(sql`UPDATE categories SET folded_name = ${folded}`);
    for (const table of ['contacts', 'places']) {
      await db.run(sql`UPDATE ${raw(table)}
        SET sort_key = ${folded}, folded_name = ${folded}, search_text = ${folded}`);
    }
    await db.run(sql`UPDATE calls SET search_text = ${folded}`);
    await db.exec('PRAGMA user_version = 1');
  });
  expect(await ask(readRows)).not.toEqual(today);

  await ask(migrate);
  expect(await ask(readRows)).toEqual(today);
});
