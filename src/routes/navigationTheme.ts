import type { Theme } from '@react-navigation/native';

import { PALETTES, type Scheme } from '@/theme/palette';

// React Navigation's own font on the web is not that of the app's text.
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

const themeOf = (scheme: Scheme): Theme => {
  const { page, card, accent, ink } = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    fonts: FONTS,
    colors: {
      primary: accent,
      notification: accent,
      background: page,
      card: page,
      border: card,
      text: ink,
    },
  };
};

export const NAVIGATION_THEMES = { light: themeOf('light'), dark: themeOf('dark') };
