import { fromTerrarium, MAX_TILE_ZOOM, TILE_SIZE, toTerrarium } from '../tileSets';
import { createCanvas } from './canvas';

/** Neighbouring terrain tiles must be of one size, wherever they came from. */
export const TERRAIN_TILE_SIZE = 256;
const TIMEOUT_MS = 8000;

interface Tile {
  z: number;
  x: number;
  y: number;
}

const decode = async (file: Blob, size: number): Promise<ImageData> => {
  const context = createCanvas(size);
  // Blending the colours of two heights does not give the height between them.
  context.imageSmoothingEnabled = false;
  context.drawImage(await createImageBitmap(file), 0, 0, size, size);
  return context.getImageData(0, 0, size, size);
};

const download = async ({ z, x, y }: Tile, template: string, signal: AbortSignal) => {
  const url = template.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
  const request = new AbortController();
  signal.addEventListener('abort', () => request.abort());
  setTimeout(() => request.abort(), TIMEOUT_MS);
  const response = await fetch(url, { signal: request.signal });
  if (!response.ok) throw new Error(`The terrain server answered ${response.status}.`);
  return decode(await response.blob(), TERRAIN_TILE_SIZE);
};

const interpolate = ({ data }: ImageData, column: number, row: number): number => {
  const clamp = (index: number) => Math.max(0, Math.min(TILE_SIZE - 1, index));
  const at = (x: number, y: number) => {
    const start = 4 * (clamp(y) * TILE_SIZE + clamp(x));
    return fromTerrarium(data[start], data[start + 1], data[start + 2]);
  };
  const [left, top] = [Math.floor(column), Math.floor(row)];
  const along = (y: number) =>
    at(left, y) * (left + 1 - column) + at(left + 1, y) * (column - left);
  return along(top) * (top + 1 - row) + along(top + 1) * (row - top);
};

const cutFromRelief = async ({ z, x, y }: Tile, read: (key: string) => Promise<ArrayBuffer>) => {
  const depth = Math.max(0, z - MAX_TILE_ZOOM.relief);
  const file = new Blob([await read(`${z - depth}/${x >> depth}/${y >> depth}`)]);
  const relief = await decode(file, TILE_SIZE);
  const parts = 2 ** depth;
  const locate = (tile: number, pixel: number) =>
    (((tile % parts) + (pixel + 0.5) / TERRAIN_TILE_SIZE) / parts) * TILE_SIZE - 0.5;

  const cut = new ImageData(TERRAIN_TILE_SIZE, TERRAIN_TILE_SIZE);
  cut.data.fill(255);
  for (let row = 0; row < cut.height; row++) {
    for (let column = 0; column < cut.width; column++) {
      const metres = interpolate(relief, locate(x, column), locate(y, row));
      cut.data.set(toTerrarium(metres), 4 * (row * cut.width + column));
    }
  }
  return cut;
};

/** A tile from the configured server or, if that fails, the same ground from the bundled relief. */
export const loadTerrainTile = async (
  tile: Tile,
  template: string,
  readRelief: (key: string) => Promise<ArrayBuffer>,
  signal: AbortSignal,
): Promise<ImageBitmap> => {
  const image = await download(tile, template, signal).catch(() => {
    signal.throwIfAborted();
    return cutFromRelief(tile, readRelief);
  });
  return createImageBitmap(image);
};
