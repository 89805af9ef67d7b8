import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Point } from '@/interfaces/geoInterfaces';
import type { PinTarget, Summary } from '@/interfaces/queryInterfaces';
import { showPin } from '@/stores/mapStore';

const DETAIL_SCREENS = {
  contact: 'ContactDetail',
  place: 'PlaceDetail',
  call: 'CallDetail',
} as const;

export const useOpenRecord = (): ((record: Pick<Summary, 'kind' | 'id'>) => void) => {
  const navigation = useNavigation();
  return useCallback(
    ({ kind, id }) => navigation.navigate(DETAIL_SCREENS[kind], { id }),
    [navigation],
  );
};

export const useShowOnMap = (): ((target: PinTarget, point: Point) => void) => {
  const navigation = useNavigation();
  return (target, point) => {
    showPin(target, point);
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  };
};
