import type { Camera } from '@/interfaces/geoInterfaces';
import type { Units } from '@/interfaces/settingsInterfaces';
import { EARTH_RADIUS_KM, toRadians } from '@/utils/distance';

import { TILE_SIZE } from './tileSets';

const MAX_WIDTH = 96;
const METRES_IN = { km: 1000, m: 1, mi: 1609.344, ft: 0.3048 };
const SMALL_UNIT = { km: 'm', mi: 'ft' } as const;

export interface Scale {
  amount: number;
  unit: keyof typeof METRES_IN;
  /** In points. */
  width: number;
}

/** Rounds down to 1, 2 or 5 times a power of ten. */
const roundDown = (value: number): number => {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
};

/** A round distance and its length on screen, across the middle of the map. */
export const measureScale = ({ lat, zoom }: Camera, units: Units): Scale => {
  const parallelMetres = 2000 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(lat));
  const metresPerPoint = parallelMetres / (TILE_SIZE * 2 ** zoom);
  const maxMetres = MAX_WIDTH * metresPerPoint;
  const unit = maxMetres >= METRES_IN[units] ? units : SMALL_UNIT[units];
  const amount = roundDown(maxMetres / METRES_IN[unit]);
  return { amount, unit, width: (amount * METRES_IN[unit]) / metresPerPoint };
};
