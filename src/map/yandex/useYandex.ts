import { useEffect } from 'react';

import { getUsableKey, useMapKitStore } from './mapKitStore';
import type { UseYandex } from './yandexInterfaces';

const startMapKit = async (key: string): Promise<void> => {
  if (useMapKitStore.getState().status !== 'idle') return;
  useMapKitStore.setState({ status: 'starting' });
  try {
    // Importing the wrapper throws where its native module is missing, so it loads only here.
    const [{ YamapInstance }, surface, probe] = await Promise.all([
      import('react-native-yamap-plus'),
      import('./YandexSurface'),
      import('./YandexProbe'),
    ]);
    // Android refuses a locale once MapKit runs, as it does after a reload of the JavaScript.
    await YamapInstance.setLocale('en_US').catch(() => undefined);
    await YamapInstance.init(key);
    const views = { Surface: surface.default, Probe: probe.default };
    useMapKitStore.setState({ status: 'loading', views });
  } catch (error) {
    console.warn('Yandex MapKit did not start, so the atlas draws the map.', error);
    useMapKitStore.setState({ status: 'failed' });
  }
};

/** Starts MapKit when a map first wants it, and says what it can draw. */
export const useYandex: UseYandex = (isWanted) => {
  const { status, views } = useMapKitStore();
  const key = isWanted ? getUsableKey() : undefined;

  useEffect(() => {
    if (key) void startMapKit(key);
  }, [key]);

  if (!key || status === 'failed') return {};
  if (!views) return { isStarting: true };
  return status === 'stalled' ? { Probe: views.Probe } : { Surface: views.Surface };
};
