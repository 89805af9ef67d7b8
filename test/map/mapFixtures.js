export const LISBON = { lat: 38.7223, lon: -9.1393 };
export const SINTRA = { lat: 38.8029, lon: -9.3817 };
export const PORTO = { lat: 41.1579, lon: -8.6291 };

export const OVER_LISBON = { ...LISBON, zoom: 9, tilt: 45, bearing: 20 };
export const OVER_PORTO = { ...PORTO, zoom: 12.3, tilt: 30, bearing: 135 };

export const pinAt = (point, id, extra) => ({
  ...point,
  id,
  label: `Pin ${id}`,
  face: { kind: 'initials', text: 'AR', color: '#8344C2' },
  ...extra,
});

/** Matches an object whose numbers agree to four decimals. */
export const near = (numbers) =>
  Object.fromEntries(Object.entries(numbers).map(([key, n]) => [key, expect.closeTo(n, 4)]));
