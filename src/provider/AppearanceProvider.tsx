import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import Themed from '@/components/base/Themed';
import { useSetting } from '@/hooks/useSetting';
import { PALETTES } from '@/theme/palette';
import { SchemeContext } from '@/theme/useTheme';

/** Resolves light, dark or system to the scheme that everything is drawn in. */
const AppearanceProvider = ({ children }: { children: ReactNode }) => {
  const appearance = useSetting('appearance');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Themed>{children}</Themed>
    </SchemeContext>
  );
};

export default AppearanceProvider;
