import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's back button close what is open on the map before it leaves the app. */
export const useBackToClose = (close: (() => void) | null): void =>
  useFocusEffect(
    useCallback(() => {
      if (!close || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [close]),
  );
