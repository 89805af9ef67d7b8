import type { TileReader, TileSet } from './tileSets';

// Each set is a chunk of its own on web, fetched when its first tile comes into view.
const LOADERS: Record<TileSet, () => Promise<{ default: Record<string, string> }>> = {
  outlines: () => import('../../../assets/atlas/outlines.json'),
  shade: () => import('../../../assets/atlas/shade.json'),
  relief: () => import('../../../assets/atlas/relief.json'),
  imagery: () => import('../../../assets/atlas/imagery.json'),
};

export const readTile: TileReader = async (set, key) => (await LOADERS[set]()).default[key] ?? null;
