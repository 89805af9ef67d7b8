/** The same meridian as `lon`, on the copy of the world nearest to `reference`. */
export const longitudeNear = (lon: number, reference: number): number =>
  lon - 360 * Math.round((lon - reference) / 360);
