import type { Point, Route, TravelMode } from '@/interfaces/geoInterfaces';

import { track } from './analyticsService';
import { getRouter } from './remote/providers';

/** Null when there is no router, or it cannot be reached, refuses, times out or knows no way. */
export const findRoute = (
  from: Point,
  to: Point,
  mode: TravelMode,
  signal?: AbortSignal,
): Promise<Route | null> => {
  track('route_previewed');
  return getRouter()
    .route(from, to, mode, signal)
    .catch(() => null);
};
