import { useColorScheme } from 'react-native';

import { PALETTES, type Palette, type Scheme } from './palette';

export const useTheme = (): { scheme: Scheme; palette: Palette } => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, palette: PALETTES[scheme] };
};
