// A world is { data, width, height, channels }: an equirectangular grid that starts at 180°W, 90°N.
import sharp from 'sharp';

import { TILE_SIZE } from '../../src/map/atlas/tileSets.ts';

export const readWorld = async (image) => {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
};

const interpolate = ({ data, width, height, channels }, column, row, channel) => {
  const left = Math.floor(column);
  const top = Math.floor(row);
  const at = (x, y) =>
    data[(Math.min(y, height - 1) * width + ((x + width) % width)) * channels + channel];
  const along = (y) => at(left, y) + (at(left + 1, y) - at(left, y)) * (column - left);
  return along(top) + (along(top + 1) - along(top)) * (row - top);
};

/** One Web Mercator tile of a world. Each pixel is the mean of the cells that it covers. */
export const projectTile = (world, z, x, y) => {
  const { width, height, channels } = world;
  const steps = Math.ceil(width / (TILE_SIZE * 2 ** z));
  const side = TILE_SIZE * steps;
  const values = new Float32Array(TILE_SIZE ** 2 * channels);
  for (let j = 0; j < side; j++) {
    const latitude = Math.atan(Math.sinh(Math.PI * (1 - (2 * (y + (j + 0.5) / side)) / 2 ** z)));
    const row = (0.5 - latitude / Math.PI) * height - 0.5;
    for (let i = 0; i < side; i++) {
      const column = ((x + (i + 0.5) / side) / 2 ** z) * width - 0.5;
      const pixel = Math.floor(j / steps) * TILE_SIZE + Math.floor(i / steps);
      for (let channel = 0; channel < channels; channel++) {
        values[pixel * channels + channel] += interpolate(world, column, row, channel) / steps ** 2;
      }
    }
  }
  return values;
};

export const encodeTile = (values, options) =>
  sharp(Uint8ClampedArray.from(values), {
    raw: { width: TILE_SIZE, height: TILE_SIZE, channels: values.length / TILE_SIZE ** 2 },
  })
    .webp({ effort: 6, ...options })
    .toBuffer();
