import { createContext, use } from 'react';

import { PALETTES, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const useTheme = (): { scheme: Scheme; palette: Palette } => {
  const scheme = use(SchemeContext);
  return { scheme, palette: PALETTES[scheme] };
};
