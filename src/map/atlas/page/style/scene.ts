import type { Camera, Point } from '@/interfaces/geoInterfaces';
import type { MapStyle } from '@/interfaces/settingsInterfaces';

import type { AtlasLook, AtlasSetup } from '../../atlasInterfaces';

/** Everything that decides what the canvas shows. */
export interface Scene extends AtlasLook, Pick<AtlasSetup, 'imageryTileUrl' | 'terrainTileUrl'> {
  mapStyle: MapStyle;
  route: Point[];
  /** Town names keep clear of these. */
  pins: Point[];
  /** Where the camera rests, or is heading. */
  camera: Camera;
}
