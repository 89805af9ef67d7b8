import type { Camera, Point, Town } from '@/interfaces/geoInterfaces';
import type { MapLook } from '@/interfaces/mapInterfaces';
import type { Scheme } from '@/theme/palette';

import type { TileReader } from './tileSets';

/** What the page keeps for its whole life. */
export interface AtlasSetup {
  initialCamera: Camera;
  mode: NonNullable<MapLook['mode']>;
  /** The map's accessible name. */
  label: string;
  imageryTileUrl?: string;
  terrainTileUrl?: string;
}

/** What the app may change by rendering again. */
export interface AtlasLook {
  scheme: Scheme;
  towns: Town[];
}

/** What the page may ask of the app. On a phone each call crosses the web view's bridge. */
export interface AtlasHost {
  readTile: TileReader;
  /** Gives a data URI, or null if the photo is gone. */
  readPhoto(name: string): Promise<string | null>;
  /** The page takes commands from now on. It is empty, also after a reload. */
  onReady(): void;
  /** There is no WebGL. */
  onUnavailable(): void;
  onPress(point: Point): void;
  onLongPress(point: Point): void;
  onPinPress(id: string): void;
  onRegionChange(camera: Camera): void;
}
