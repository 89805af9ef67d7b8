import type { Map as MapLibre } from 'maplibre-gl';

import { createCanvas } from '../canvas';

export const DOT_SIZE = 6;
const RADIUS = 2.2;
const PIXEL_RATIO = 2;

/** Draws the dot beside a town's name, as an image named after its colour. */
export const addTownDot = (map: MapLibre, color: string): void => {
  if (map.hasImage(color)) return;
  const side = DOT_SIZE * PIXEL_RATIO;
  const context = createCanvas(side);
  context.fillStyle = color;
  context.arc(side / 2, side / 2, RADIUS * PIXEL_RATIO, 0, 2 * Math.PI);
  context.fill();
  map.addImage(color, context.getImageData(0, 0, side, side), { pixelRatio: PIXEL_RATIO });
};
