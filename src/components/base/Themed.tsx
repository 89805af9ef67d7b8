import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { PALETTES, type Palette } from '@/theme/palette';
import { useTheme } from '@/theme/useTheme';

const toVariables = (palette: Palette): ReturnType<typeof vars> =>
  vars(Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color])));

const VARIABLES = { light: toVariables(PALETTES.light), dark: toVariables(PALETTES.dark) };

/** Gives the colour classes their values. A modal needs its own: on the web it is a separate tree. */
const Themed = ({ children }: Pick<ViewProps, 'children'>) => (
  <View className="flex-1" style={VARIABLES[useTheme().scheme]}>
    {children}
  </View>
);

export default Themed;
