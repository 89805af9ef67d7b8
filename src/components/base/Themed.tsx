import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { PALETTES, type Palette } from '@/theme/palette';
import { useTheme } from '@/theme/useTheme';

const toVariables = (palette: Palette): ReturnType<typeof vars> =>
  vars(Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color])));

const VARIABLES = { light: toVariables(PALETTES.light), dark: toVariables(PALETTES.dark) };

// For what the browser draws itself: scroll bars, focus rings and pickers.
const BROWSER_SCHEMES = { light: 'web:[color-scheme:light]', dark: 'web:[color-scheme:dark]' };

/** Gives the colour classes their values. A modal needs its own: on the web it is a separate tree. */
const Themed = ({ children }: Pick<ViewProps, 'children'>) => {
  const { scheme } = useTheme();
  return (
    <View className={`flex-1 ${BROWSER_SCHEMES[scheme]}`} style={VARIABLES[scheme]}>
      {children}
    </View>
  );
};

export default Themed;
