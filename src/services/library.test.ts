import * as fc from 'fast-check';

import { withTransaction } from '@/database/connection';
import { storeRecords } from '@/database/libraryQueries';
import { distanceKm, formatDistance } from '@/utils/distance';
import { EVERY_PIN } from '@/utils/pinFilter';
import { isInView } from '@/utils/view';

import { generateLibrary } from '../../sample/generateLibrary';
import { listCalls, saveCall } from './callService';
import { deleteContact, saveContact } from './contactService';
import { toCallDraft } from './forms/callForm';
import { toContactDraft } from './forms/contactForm';
import { toPlaceDraft } from './forms/placeForm';
import { listCategories } from './labelService';
import { hasRecords, openLibrary } from './libraryService';
import { listMarkers, searchLibrary, summarizeNearby } from './mapService';
import { listPlaces, savePlace } from './placeService';

jest.mock('@/device/notifier', () => ({ notifier: {} }));

const PAGE = { offset: 0, limit: 50 };
const SIZE = { width: 390, height: 780 };
const at = (lat, lon) => ({ lat, lon, address: null, source: 'mapPick' });
const markersAt = (point, zoom) =>
  listMarkers({ camera: { ...point, zoom, tilt: 45, bearing: 0 }, size: SIZE }, EVERY_PIN);
const addContact = (fields) => saveContact(toContactDraft(fields));
const addPlace = async (fields) =>
  savePlace(
    toPlaceDraft({
      name: 'Place',
      location: at(0, 0),
      categoryId: (await listCategories())[0].id,
      ...fields,
    }),
  );

beforeEach(openLibrary);

test('checks 1 and 2: no pins at first, then one at the picked point', async () => {
  const point = { lat: 38.7223, lon: -9.1393 };
  expect(await hasRecords()).toBe(false);
  expect(await markersAt(point, 1)).toEqual([]);
  await addContact({ name: 'Test Person', location: at(point.lat, point.lon) });
  expect(await markersAt(point, 12)).toMatchObject([{ point, record: { name: 'Test Person' } }]);
});

test('check 3: a stored place is 3.0 km or 1.9 mi away', async () => {
  await addPlace({ location: at(0.027, 0) });
  const km = distanceKm(at(0, 0), (await listPlaces({}, PAGE))[0].point);
  expect([formatDistance(km, 'km'), formatDistance(km, 'mi')]).toEqual(['3.0 km', '1.9 mi']);
});

test('checks 4 and 5: places by minimum rating and by note', async () => {
  for (const rating of [2, 4, 5]) await addPlace({ rating, note: rating === 2 ? 'A rooftop' : '' });
  expect(await listPlaces({ minRating: 4 }, PAGE)).toHaveLength(2);
  expect(await searchLibrary('rooftop ', 10)).toMatchObject([{ rating: 2 }]);
});

test('check 11: calls outlast their contact, under the number', async () => {
  const { id } = await addContact({ name: 'Ana' });
  const draft = toCallDraft({ contactId: id, number: '5550100' });
  await saveCall(draft);
  await saveCall(draft);
  await deleteContact(id);
  const call = { contactName: null, number: '5550100' };
  expect(await listCalls({}, PAGE)).toMatchObject([call, call]);
});

test('search forgives case, accents and phone punctuation, and has no wildcards', async () => {
  const names = {
    alvaro: 'Álvaro',
    laetitia: 'Lætitia',
    lukasz: 'Łukasz',
    isik: 'Işık',
    федор: 'Фёдор',
    太郎: '田中太郎',
    '50%': '50% off',
    a_b: 'a_b',
    '*': 'x*y',
  };
  for (const name of [...Object.values(names), 'axb']) await addContact({ name });
  await addContact({ name: 'Caller', phones: ['+49 (30) 555-0100'] });
  for (const [text, name] of Object.entries({ ...names, 5550100: 'Caller' })) {
    expect(await searchLibrary(text, 10)).toMatchObject([{ name }]);
  }
});

test('records at one point share one marker, however close the camera', async () => {
  for (const name of ['A', 'B', 'C']) await addContact({ name, location: at(0, 0) });
  await addPlace({});
  expect(await markersAt(at(0, 0), 18)).toMatchObject([{ count: 4 }]);
});

test('marker counts and radii agree with a plain scan', async () => {
  const library = generateLibrary({ size: 'usual', seed: 7, now: new Date() });
  const contacts = library.contacts.slice(0, 400);
  await withTransaction((db) =>
    storeRecords(db, { ...library, categories: [], places: [], calls: [], contacts }, 'PT'),
  );
  const edges = [at(-16.8, 179.95), at(-16.8, -179.95), at(89.9, 10), at(89.9, -170)];
  for (const location of edges) await addContact({ name: 'Edge', location });
  const points = [...edges, ...contacts.flatMap(({ location }) => location ?? [])];
  const centers = fc.oneof(fc.constantFrom(...edges), fc.constantFrom(...points));
  const poses = fc.record({
    zoom: fc.integer({ min: 0, max: 18 }),
    tilt: fc.integer({ min: 0, max: 50 }),
    bearing: fc.integer({ min: -180, max: 180 }),
  });

  await fc.assert(
    fc.asyncProperty(centers, poses, fc.constantFrom(1, 5, 25, 100), async (center, pose, km) => {
      const viewport = { camera: { ...center, ...pose }, size: SIZE };
      const markers = await listMarkers(viewport, EVERY_PIN);
      expect(markers.reduce((sum, { count }) => sum + count, 0)).toBe(
        points.filter((point) => isInView(viewport, point)).length,
      );
      const { people } = await summarizeNearby(EVERY_PIN, { kind: 'radius', center, km });
      expect(people).toBe(points.filter((point) => distanceKm(center, point) <= km).length);
    }),
    { seed: 1, numRuns: 100 },
  );
});
