import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { ON_SWATCH, PALETTES, type Scheme } from '@/theme/palette';

import { byZoom } from './byZoom';
import { imageName } from './images';
import type { Inks } from './inks';

const CITY = 500_000;
const POPULATION: ExpressionSpecification = ['get', 'population'];

const bySize = <Value extends string | number>(town: Value, city: Value) =>
  ['step', POPULATION, town, CITY, city] as ExpressionSpecification;

const routeLine = (id: string, color: string, width: number): LayerSpecification => ({
  id,
  type: 'line',
  source: 'route',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width },
});

export const route = (scheme: Scheme): LayerSpecification[] => [
  routeLine('routeEdge', ON_SWATCH, 8),
  routeLine('route', PALETTES[scheme].accent, 5),
];

export const towns = (inks: Inks): LayerSpecification[] => [
  {
    id: 'towns',
    type: 'symbol',
    source: 'towns',
    layout: {
      'symbol-sort-key': ['-', 0, POPULATION],
      'icon-image': imageName('dot', inks.smallTown),
      'icon-optional': true,
      'text-field': ['get', 'name'],
      // With no glyph server, these are the device's own fonts.
      'text-font': ['Medium', 'system-ui'],
      'text-size': byZoom([2, 11], [7, bySize(12, 15)], [12, bySize(15, 19)]),
      'text-padding': 5,
      'text-justify': 'auto',
      // Beside the dot if there is room; otherwise far enough to clear a pin on the town.
      'text-variable-anchor-offset': [
        ...['left', [0.5, 0], 'right', [-0.5, 0]],
        ...['top', [0, 2.5], 'bottom', [0, -2.5]],
      ] as ['left', [number, number]],
    },
    paint: {
      'text-color': bySize(inks.smallTown, inks.town),
      'text-halo-color': inks.halo,
      'text-halo-width': 1.3,
    },
  },
  // Invisible, and placed before the names, which then avoid it.
  {
    id: 'pinSpace',
    type: 'symbol',
    source: 'pins',
    layout: { 'icon-image': imageName('pinSpace'), 'icon-allow-overlap': true, 'icon-padding': 0 },
  },
];
