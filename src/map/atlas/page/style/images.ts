import type { Map as MapLibre } from 'maplibre-gl';

import { PIN_SIZE } from '@/utils/mapLimits';

const PIXEL_RATIO = 2;
const GRID_SIZE = 128;
const GRID_CELLS = 4;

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
    size: 6,
    draw: (context: Context) => {
      context.arc(3, 3, 2.5, 0, 2 * Math.PI);
      context.fill();
    },
  },
  pinSpace: { size: PIN_SIZE, draw: () => {} },
};

type Drawing = keyof typeof DRAWINGS;

/** An image's name says how to draw it, so no sprite is needed. */
export const imageName = (drawing: Drawing, color = ''): string => `${drawing}|${color}`;

export const addImageOnDemand = (map: MapLibre, name: string): void => {
  const [drawing, color = ''] = name.split('|');
  const { size, draw } = DRAWINGS[drawing as Drawing];
  const side = size * PIXEL_RATIO;
  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.fillStyle = color;
  draw(context);
  map.addImage(name, context.getImageData(0, 0, side, side), { pixelRatio: PIXEL_RATIO });
};
