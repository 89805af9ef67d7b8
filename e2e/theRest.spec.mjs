import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { drive } from './app.mjs';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 0, longitude: 0 },
  reducedMotion: 'reduce',
});

test('checks 3 and 8: distance in both units, and directions offline', async ({
  page,
  context,
}) => {
  const app = drive(page);
  await page.goto('/');
  await app.press('Add place');
  await app.field('Name').fill('Pier');
  await app.field('Location').fill('0.027, 0.0');
  await app.save('Pier');
  await expect(app.text('3.0 km')).toBeVisible();
  await app.press('Back');
  await app.tab('Settings');
  await app.press('Miles (mi)');
  await app.tab('Places');
  await app.press(/Pier.*1\.9 mi/);
  await expect(page.getByRole('heading', { name: 'Pier' })).toBeVisible();
  await context.setOffline(true);
  await app.press('Directions');
  await expect(app.text('Directions need a connection')).toBeVisible();
  await expect(app.text('No route found')).toBeVisible();
});

test('check 9: the export is three files; deleting all data starts afresh', async ({ page }) => {
  const app = drive(page);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.goto('/');
  for (const name of ['Ana', 'Bruno']) {
    await app.addContact(name, {});
    await app.press('Back');
  }
  await app.tab('Settings');
  await app.press('Export CSV');
  await expect
    .poll(() => downloads.map((file) => file.suggestedFilename()).sort())
    .toEqual(['calls.csv', 'contacts.csv', 'places.csv']);
  const contacts = downloads.find((file) => file.suggestedFilename() === 'contacts.csv');
  const rows = parse(readFileSync(await contacts.path()), { bom: true, columns: true });
  expect(rows.map(({ name }) => name).sort()).toEqual(['Ana', 'Bruno']);

  await app.press('Back');
  await app.press('Delete all data');
  await expect(app.button('Delete')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.press('Delete');
  await expect(app.text('Add your first contact or place')).toBeVisible();
});
