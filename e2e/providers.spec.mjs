import { expect, test } from '@playwright/test';

import { drive } from './app.mjs';

const AUGUSTA = {
  geometry: { type: 'Point', coordinates: [-9.1377, 38.7103] },
  properties: { street: 'Rua Augusta', housenumber: '100', city: 'Lisbon' },
};
const DRIVE = {
  distance: 4200,
  duration: 660,
  geometry: {
    type: 'LineString',
    coordinates: [
      [-9.15, 38.73],
      [-9.14, 38.72],
      [-9.1377, 38.7103],
    ],
  },
};

test.use({ reducedMotion: 'reduce' });

/** Serves the app as if built with these providers, which the test plays. Gives the events sent. */
const configure = async (page, baseURL) => {
  const events = [];
  const extra = {
    analyticsUrl: `${baseURL}/events`,
    geocoderUrl: `${baseURL}/photon`,
    driveRouterUrl: `${baseURL}/osrm`,
  };
  // The build holds its config as JSON in a string.
  const quoted = (config) => JSON.stringify(`"extra":${JSON.stringify(config)}`).slice(1, -1);
  await page.route(/\/index-\w+\.js$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(quoted({}), quoted(extra));
    await route.fulfill({ response, body });
  });
  await page.route('/events', (route) => {
    events.push(route.request().postDataJSON());
    return route.fulfill();
  });
  await page.route('/photon/**', (route) => route.fulfill({ json: { features: [AUGUSTA] } }));
  await page.route('/osrm/**', (route) => route.fulfill({ json: { code: 'Ok', routes: [DRIVE] } }));
  return events;
};

test('check 12: with analytics off, a minute of use sends no event', async ({ page, baseURL }) => {
  const app = drive(page);
  const events = await configure(page, baseURL);
  const analytics = page.getByRole('switch');
  await page.clock.install();
  await page.goto('/');
  await app.addContact('Ana', {});
  await expect
    .poll(() => events)
    .toEqual(
      ['app_opened', 'contact_saved'].map((name) => ({ installId: expect.any(String), name })),
    );
  await app.press('Back');
  await app.tab('Settings');
  await analytics.click();
  events.length = 0;

  await page.reload();
  await app.addContact('Bruno', {});
  await app.logCall('Said hello');
  await app.press('Back');
  await page.clock.fastForward('01:00');

  // Nothing was kept for later either: only what happens after switching on is sent.
  await app.tab('Settings');
  await analytics.click();
  await app.press('Export CSV');
  await expect.poll(() => events.map(({ name }) => name)).toEqual(['csv_exported']);
});

test('a Geocoder finds an address, and a Router the way there', async ({
  page,
  context,
  baseURL,
}) => {
  const app = drive(page);
  await configure(page, baseURL);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 38.73, longitude: -9.15 });
  await page.goto('/');
  await app.field('Search').fill('rua augusta 100');
  await app.press(/Rua Augusta.*Lisbon/);
  await app.press('Save as place');
  await expect(app.field('Address')).toHaveValue(/Rua Augusta.*Lisbon/);
  await app.field('Name').fill('Shop');
  await app.save('Shop');

  await app.press('Directions');
  await expect(app.text(/4\.2 km/)).toBeVisible();
  await expect(app.text(/11 min/)).toBeVisible();
  const routeIsDrawn = ({ map }) => map.querySourceFeatures('route').length > 0;
  await expect.poll(() => page.getByTestId('atlas').last().evaluate(routeIsDrawn)).toBe(true);
  await app.press('Walk');
  await expect(app.text('No route found')).toBeVisible();
});
