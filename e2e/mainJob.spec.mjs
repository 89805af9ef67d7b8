import { chromium, expect, test } from '@playwright/test';

import { drive } from './app.mjs';

test('a contact, a place and a call note outlast a browser restart', async ({
  baseURL,
  launchOptions,
  viewport,
}, info) => {
  const problems = [];
  const launch = async () => {
    const browser = await chromium.launchPersistentContext(info.outputPath('profile'), {
      ...launchOptions,
      viewport,
    });
    const page = await browser.newPage();
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(baseURL))
        problems.push(request.url());
    });
    await page.goto(baseURL);
    return { browser, page, ...drive(page) };
  };

  let app = await launch();
  await app.press('Add contact');
  await app.field('Name').fill('Test Person');
  await app.choosePhotos('public/icon.png');
  await app.press('Pick on map');
  await app.press('Use this point');
  await app.save('Test Person');
  await expect(app.page.getByRole('img', { name: 'Test Person' })).toBeVisible();
  await app.logCall('Talked about the harbour');
  await app.press('Back');

  await app.tab('Places');
  await expect(app.text('Save a place from the map')).toBeVisible();
  await app.press('Add place');
  await app.field('Name').fill('Rooftop bar');
  await app.field('Location').fill('38.7223, -9.1393');
  await app.save('Rooftop bar');
  await app.browser.close();

  app = await launch();
  await app.press('Fit all');
  await expect(app.button('Rooftop bar')).toBeVisible();
  await app.press('Test Person');
  await expect(app.text('Talked about the harbour')).toBeVisible();
  await app.browser.close();
  expect(problems).toEqual([]);
});
