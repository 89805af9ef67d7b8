import { TurboModuleRegistry } from 'react-native';
import { create } from 'zustand';

import { getAppConfig } from '@/config/appConfig';

import type { YandexOffer } from './yandexInterfaces';

interface MapKitState {
  views?: Required<Pick<YandexOffer, 'Surface' | 'Probe'>>;
  /** `stalled`: no tiles came in time, which is all that MapKit shows of a refused key. */
  status: 'idle' | 'starting' | 'failed' | 'loading' | 'stalled' | 'loaded';
}

/** MapKit starts once for the process, so what one map learns of it holds for the next. */
export const useMapKitStore = create<MapKitState>(() => ({ status: 'idle' }));

/** The key, in a build that has both one and the native module. Expo Go lacks the module. */
export const getUsableKey = (): string | undefined => {
  const key = getAppConfig().yandexMapKitKey;
  return key && TurboModuleRegistry.get('RTNYamapModule') ? key : undefined;
};

export const markStalled = (): void =>
  useMapKitStore.setState(({ status }) => (status === 'loading' ? { status: 'stalled' } : {}));

export const markLoaded = (): void => useMapKitStore.setState({ status: 'loaded' });
