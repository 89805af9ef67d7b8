import type { Camera } from '@/interfaces/geoInterfaces';

import type { Scene } from './scene';

const MIN_ZOOM = 4.5;
const MAX_BUNDLED_ZOOM = 10;

type Source = Pick<Scene, 'terrainTileUrl'>;

/** 3D terrain is costly, so it is on only where it can be seen. */
export const showsTerrain = ({ zoom, tilt }: Camera, { terrainTileUrl }: Source): boolean =>
  tilt > 0 && zoom >= MIN_ZOOM && (Boolean(terrainTileUrl) || zoom <= MAX_BUNDLED_ZOOM);

/** The bundled relief averages the peaks away, and needs more help. */
export const chooseExaggeration = ({ terrainTileUrl }: Source): number =>
  terrainTileUrl ? 1.3 : 4;
