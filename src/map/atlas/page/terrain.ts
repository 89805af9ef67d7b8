import type { Map as MapLibre } from 'maplibre-gl';

import type { Scene } from './style/scene';

const MIN_ZOOM = 5;

// The bundled relief averages the peaks away, so it is stretched more, and needs a coarser mesh.
const BUNDLED = { maxZoom: 9, exaggeration: 4, meshSize: 32 };
const CONFIGURED = { maxZoom: Infinity, exaggeration: 1.3, meshSize: 128 };

/**
 * 3D terrain is costly, so it is on only where it can be seen. It waits for the flat map, because
 * every tile that arrives under it has the whole ground drawn again.
 */
export const updateTerrain = (map: MapLibre, { camera, terrainTileUrl }: Scene): void => {
  const { maxZoom, exaggeration, meshSize } = terrainTileUrl ? CONFIGURED : BUNDLED;
  const isWanted = camera.tilt > 0 && camera.zoom >= MIN_ZOOM && camera.zoom <= maxZoom;
  if (isWanted === Boolean(map.getTerrain())) return;
  if (isWanted && (map.isMoving() || !map.loaded())) return;
  map.setTerrain(isWanted ? { source: 'relief', exaggeration } : null);
  if (isWanted) map.terrain.meshSize = meshSize;
};
