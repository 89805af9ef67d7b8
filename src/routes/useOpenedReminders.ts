import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { notifier } from '@/device/notifier';

/** Opens a call's entry when its notification is tapped, from a cold start too. */
export const useOpenedReminders = (): void => {
  const navigation = useNavigation();
  useEffect(
    () => notifier.onOpened((id) => navigation.navigate('CallDetail', { id })),
    [navigation],
  );
};
