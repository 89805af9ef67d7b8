import { loadTowns } from '@/services/townService';

import { pickTownLabels } from './townLabels';

const namesAround = async (lat, lon, zoom) =>
  pickTownLabels(await loadTowns(), { lat, lon, zoom }).map(({ name }) => name);

test('the world shows great cities only', async () => {
  const names = await namesAround(30, 5, 1.5);
  expect(names).toEqual(expect.arrayContaining(['London', 'Lagos', 'Tokyo']));
  expect(names).not.toContain('Lisbon');
});

test('a city hides its suburb until there is room for it', () => {
  const city = { lat: 10.1, lon: 10.1, population: 900_000 };
  const suburb = { lat: 10.12, lon: 10.13, population: 200_000 };
  expect(pickTownLabels([city, suburb], { ...city, zoom: 6 })).toEqual([city]);
  expect(pickTownLabels([city, suburb], { ...city, zoom: 12 })).toEqual([city, suburb]);
});

test('towns across 180° are named, and far ones are not', async () => {
  const names = await namesAround(-18, -179.5, 7);
  expect(names).toContain('Suva');
  expect(names).not.toContain('Sydney');
});
