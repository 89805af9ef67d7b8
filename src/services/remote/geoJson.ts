import { z } from 'zod';

import type { Point } from '@/interfaces/geoInterfaces';

/** A GeoJSON position: longitude, latitude and perhaps a height. */
export const positionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([lon, lat]): Point => ({ lat, lon }));

/** Degrees for a URL, to about 10 cm and never with an exponent. */
export const toUrlDegrees = (degrees: number): string => degrees.toFixed(6);
