import { z } from 'zod';

import type { Router, TravelMode } from '@/interfaces/geoInterfaces';

import { positionSchema, toUrlDegrees } from './geoJson';
import { endpoint, requestJson } from './requestJson';

const PROFILES: Record<TravelMode, string> = { drive: 'driving', walk: 'foot' };

const routeSchema = z.object({
  distance: z.number().nonnegative(),
  duration: z.number().nonnegative(),
  geometry: z.object({ coordinates: z.array(positionSchema).min(1) }),
});
const replySchema = z.object({
  code: z.literal('Ok'),
  routes: z.tuple([routeSchema], z.unknown()),
});

/** A client for OSRM. A server routes for one mode, so each mode has its own address. */
export const createOsrmRouter = (urls: Partial<Record<TravelMode, string>>): Router => ({
  route: async (from, to, mode, signal) => {
    const base = urls[mode];
    if (!base) throw new Error(`No router is configured for "${mode}".`);

    const stops = [from, to].map(({ lat, lon }) => `${toUrlDegrees(lon)},${toUrlDegrees(lat)}`);
    const url = endpoint(base, `route/v1/${PROFILES[mode]}/${stops.join(';')}`, {
      overview: 'full',
      geometries: 'geojson',
    });
    const { routes } = await requestJson(url, { reply: replySchema, signal });
    const [{ distance, duration, geometry }] = routes;
    return { distanceKm: distance / 1000, seconds: duration, points: geometry.coordinates };
  },
});
