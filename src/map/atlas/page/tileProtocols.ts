import { addProtocol } from 'maplibre-gl/dist/maplibre-gl-csp';

import grid from '../../../../assets/atlas/grid.json';
import type { TileReader, TileSet } from '../tileSets';
import { loadTerrainTile } from './terrainTile';

export const bundledTiles = (set: TileSet): string[] => [`bundled://${set}/{z}/{x}/{y}`];

export const GRID_TILES = ['grid://{z}/{x}/{y}'];

export const CONFIGURED_TERRAIN_TILES = ['terrain://{z}/{x}/{y}'];

const pathOf = (url: string): string[] => url.split('/').slice(2);

const toBytes = (base64: string): ArrayBuffer => {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes.buffer;
};

/** Tiles come from the app, since a phone's web view may not read files. */
export const serveTiles = (readTile: TileReader, terrainTileUrl?: string): void => {
  const readBytes = async (set: TileSet, key: string) => toBytes((await readTile(set, key)) ?? '');

  addProtocol('grid', async () => ({ data: toBytes(grid.tile) }));

  addProtocol('bundled', async ({ url }) => {
    const [set, ...tile] = pathOf(url);
    return { data: await readBytes(set as TileSet, tile.join('/')) };
  });

  if (!terrainTileUrl) return;
  addProtocol('terrain', async ({ url }, request) => {
    const [z = 0, x = 0, y = 0] = pathOf(url).map(Number);
    const readRelief = (key: string) => readBytes('relief', key);
    return { data: await loadTerrainTile({ z, x, y }, terrainTileUrl, readRelief, request.signal) };
  });
};
