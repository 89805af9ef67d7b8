import { Platform } from 'react-native';

import type { Point, TravelMode } from '@/interfaces/geoInterfaces';

import { appHost } from './appHost';

export interface Trip {
  /** Null for the user's own position, which the maps app knows itself. */
  from: Point | null;
  to: Point;
  mode: TravelMode;
}

const pair = ({ lat, lon }: Point): string => `${lat.toFixed(6)},${lon.toFixed(6)}`;

const appleLink = ({ from, to, mode }: Trip): string =>
  `maps://?daddr=${pair(to)}&dirflg=${mode === 'walk' ? 'w' : 'd'}` +
  (from ? `&saddr=${pair(from)}` : '');

// A geo: link cannot carry a start or a mode. Android opens this one in its maps app.
const googleLink = ({ from, to, mode }: Trip): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${pair(to)}` +
  `&travelmode=${mode === 'walk' ? 'walking' : 'driving'}` +
  (from ? `&origin=${pair(from)}` : '');

export const openInMaps = (trip: Trip): Promise<void> =>
  appHost.openOutside(Platform.OS === 'ios' ? appleLink(trip) : googleLink(trip));
