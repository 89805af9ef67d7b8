import { PALETTES } from '@/theme/palette';

import type { Scene } from './scene';

// Shadow and highlight are #RRGGBBAA.
const light = {
  water: PALETTES.light.card,
  land: '#EEF0F7',
  shore: '#8FA5C6',
  border: '#8C86AC',
  shadow: '#3C508299',
  highlight: '#FFFFFFFF',
  grid: '#5F6878',
  dot: '#6A7488',
  town: '#20252E',
  smallTown: PALETTES.light.muted,
  halo: '#F6F7FBE6',
};

export type Inks = typeof light;

const dark: Inks = {
  water: '#161B27',
  land: '#323743',
  shore: '#4A6078',
  border: '#8A90AC',
  shadow: '#0A0C14A6',
  highlight: '#A0B6D273',
  grid: '#AAB4C4',
  dot: '#9CA7B9',
  town: PALETTES.dark.muted,
  smallTown: '#C5CCD8',
  halo: '#181A21D9',
};

const overImagery: Inks = {
  water: '#16305F',
  land: '#16305F',
  shore: '#FFFFFF73',
  border: '#FFF3C4',
  shadow: '#00000080',
  highlight: '#FFFAEB59',
  grid: '#FFFFFF',
  dot: '#FFFFFF',
  town: '#FFFFFF',
  smallTown: '#FFFFFF',
  halo: '#000000B3',
};

/** The map's colours: shades of the app's palette, or ones that read on imagery. */
export const chooseInks = ({ mapStyle, scheme }: Scene): Inks =>
  mapStyle === 'standard' ? { light, dark }[scheme] : overImagery;
