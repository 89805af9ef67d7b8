import type { NavigationState } from '@react-navigation/native';
import { Platform, type ViewStyle } from 'react-native';

interface Screen {
  route: { key: string };
  navigation: { getState(): Pick<NavigationState, 'index' | 'routes'> };
}

export const isCovered = ({ route, navigation }: Screen): boolean => {
  const { routes, index } = navigation.getState();
  return routes[index]?.key !== route.key;
};

/** In a browser, a covered screen keeps its size and so its lists' places, but takes no focus. */
export const COVERED = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });
