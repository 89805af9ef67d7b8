import type { PositionSource } from '@/interfaces/deviceInterfaces';

// expo-location's web watch reports no errors, so this uses the browser's own.
export const positionSource: PositionSource = {
  isAllowed: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  ask: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1 },
      ),
    ),
  async watch(onPosition, onError) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
      onError,
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
