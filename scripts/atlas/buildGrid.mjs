import vtpbf from 'vt-pbf';

import { writeAsset } from './output.mjs';

const EXTENT = 4096;
const LINE = 2;
const CELLS = 16;
const MAJOR_EVERY = 4;

/** One vector tile of squares, which the map repeats at every place and zoom. */
export const buildGrid = () => {
  const features = Array.from({ length: CELLS + 1 }, (_, index) => {
    const at = (index * EXTENT) / CELLS;
    const down = [0, EXTENT].map((y) => [at, y]);
    const across = [0, EXTENT].map((x) => [x, at]);
    return { type: LINE, geometry: [down, across], tags: { isMajor: index % MAJOR_EVERY === 0 } };
  });
  const tile = vtpbf.fromGeojsonVt({ grid: { features } }, { version: 2 });
  writeAsset('grid', { tile: Buffer.from(tile).toString('base64') });
};
