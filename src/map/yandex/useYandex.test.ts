import { renderHook } from '@testing-library/react-native';

import { useMapKitStore } from './mapKitStore';
import { useYandex } from './useYandex';

jest.mock('@/config/appConfig', () => ({ getAppConfig: () => ({ yandexMapKitKey: 'made-up' }) }));
jest.mock('react-native-yamap-plus', () => {
  throw new Error('RTNYamapModule could not be found.');
});

test('in Expo Go the wrapper is never loaded, even with a key', () => {
  const { result } = renderHook(() => useYandex(true));
  expect(result.current).toEqual({});
  expect(useMapKitStore.getState().status).toBe('idle');
});
