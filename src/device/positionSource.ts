import * as Location from 'expo-location';

import type { PositionSource } from '@/interfaces/deviceInterfaces';

const UPDATE_EVERY_METRES = 20;

export const positionSource: PositionSource = {
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,
  ask: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async watch(onPosition, onError) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: UPDATE_EVERY_METRES,
        // The watch restarts on each return to the app, and Android would ask every time.
        mayShowUserSettingsDialog: false,
      },
      ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
      onError,
    );
    return () => subscription.remove();
  },
};
