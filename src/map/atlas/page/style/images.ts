import type { Map as MapLibre } from 'maplibre-gl';

import type { Inks } from './inks';

const PIXEL_RATIO = 2;
const GRID_SIZE = 128;
const GRID_CELLS = 4;
export const DOT_SIZE = 6;

type Context = CanvasRenderingContext2D;

const DRAWINGS = {
  grid: {
    size: GRID_SIZE,
    draw: (context: Context) => {
      for (let line = 0; line < GRID_CELLS; line++) {
        const offset = ((line + 0.5) * GRID_SIZE) / GRID_CELLS;
        context.globalAlpha = line === 0 ? 1 : 0.4;
        context.fillRect(offset, 0, 1, GRID_SIZE);
        context.fillRect(0, offset, GRID_SIZE, 1);
      }
    },
  },
  dot: {
    size: DOT_SIZE,
    draw: (context: Context) => {
      context.arc(DOT_SIZE / 2, DOT_SIZE / 2, 2, 0, 2 * Math.PI);
      context.fill();
    },
  },
};

type Drawing = keyof typeof DRAWINGS;

export const imageName = (drawing: Drawing, inks: Inks): string => `${drawing} ${inks[drawing]}`;

/** Draws the style's images in these colours, so that no sprite is needed. */
export const addImages = (map: MapLibre, inks: Inks): void => {
  for (const drawing of Object.keys(DRAWINGS) as Drawing[]) {
    const name = imageName(drawing, inks);
    if (map.hasImage(name)) continue;
    const { size, draw } = DRAWINGS[drawing];
    const side = size * PIXEL_RATIO;
    const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.fillStyle = inks[drawing];
    draw(context);
    map.addImage(name, context.getImageData(0, 0, side, side), { pixelRatio: PIXEL_RATIO });
  }
};
