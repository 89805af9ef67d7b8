import { PALETTES } from '@/theme/palette';

import type { Scene } from './scene';

const light = {
  water: PALETTES.light.card,
  land: '#F3F4F8',
  shore: '#8FA5C6',
  border: '#8C86AC',
  shadow: 'rgba(58, 70, 110, 0.62)',
  highlight: 'rgba(255, 255, 255, 1)',
  grid: '#5F6878',
  town: '#20252E',
  smallTown: PALETTES.light.muted,
  halo: 'rgba(246, 247, 251, 0.9)',
};

export type Inks = typeof light;

const dark: Inks = {
  water: '#161B27',
  land: '#323743',
  shore: '#4A6078',
  border: '#8A90AC',
  shadow: 'rgba(8, 9, 16, 0.8)',
  highlight: 'rgba(160, 182, 210, 0.5)',
  grid: '#AAB4C4',
  town: PALETTES.dark.muted,
  smallTown: '#C5CCD8',
  halo: 'rgba(24, 26, 33, 0.85)',
};

const overImagery: Inks = {
  water: '#16305F',
  land: '#16305F',
  shore: 'rgba(255, 255, 255, 0.45)',
  border: '#FFF3C4',
  shadow: 'rgba(0, 0, 0, 0.6)',
  highlight: 'rgba(255, 250, 235, 0.3)',
  grid: '#FFFFFF',
  town: '#FFFFFF',
  smallTown: '#FFFFFF',
  halo: 'rgba(0, 0, 0, 0.7)',
};

/** The map's colours: shades of the app's palette, or ones that read on imagery. */
export const chooseInks = ({ mapStyle, scheme }: Scene): Inks =>
  mapStyle === 'standard' ? { light, dark }[scheme] : overImagery;
