// Importing this puts the mock in the place of MapKit and of the view capture.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, TurboModuleRegistry } from 'react-native';

import { useMapKitStore } from '@/map/yandex/mapKitStore';

import { maps, markers, nativeModule, polylines, session } from './mapKitMock';

jest.mock('react-native-yamap-plus/src/spec/YamapNativeComponent', () => {
  return require('./mapKitMock').YamapView;
});
jest.mock('react-native-yamap-plus/src/spec/MarkerNativeComponent', () => {
  return require('./mapKitMock').MarkerView;
});
jest.mock('react-native-yamap-plus/src/spec/PolylineNativeComponent', () => {
  return require('./mapKitMock').PolylineView;
});
jest.mock('react-native-yamap-plus/src/spec/commands/yamap', () => ({
  Commands: require('./mapKitMock').commands,
}));
jest.mock('react-native-view-shot', () => {
  let count = 0;
  return { captureRef: jest.fn(async () => `data:image/png;base64,${++count}`) };
});

const NATIVE_MODULES = {
  RTNYamapModule: {
    init: (key) => nativeModule.init(key),
    setLocale: (locale) => nativeModule.setLocale(locale),
  },
  RTNSearchModule: {},
  RTNSuggestsModule: {},
  RTNTransportModule: {},
};

/** Puts the native modules in this build, or leaves them out as Expo Go does. */
export const build = { hasMapKit: true };

for (const method of ['get', 'getEnforcing']) {
  const original = TurboModuleRegistry[method];
  TurboModuleRegistry[method] = (name) =>
    (build.hasMapKit && NATIVE_MODULES[name]) || original(name);
}

Image.resolveAssetSource = (source) => ({ uri: source.uri ?? source.testUri });

beforeEach(() => {
  build.hasMapKit = true;
  session.key = undefined;
  session.locale = undefined;
  useMapKitStore.setState(useMapKitStore.getInitialState(), true);
});

export const shownMap = () => [...maps][0];

const nextFrame = () =>
  act(async () => {
    const frame = new Promise(requestAnimationFrame);
    if (setTimeout.clock) await jest.advanceTimersByTimeAsync(20);
    await frame;
  });

/** Lays out the pins that wait to be captured, and lets their frame pass. */
export const capturePins = async () => {
  const snapshots = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.collapsable === false && props.onLayout,
  );
  for (const snapshot of snapshots) fireEvent(snapshot, 'layout');
  await nextFrame();
};

const takesTouches = () =>
  !screen.root.findAll(
    (view) =>
      view.props.pointerEvents === 'none' &&
      view.findAll(({ instance }) => instance === shownMap()).length > 0,
  ).length;

const touch = (gesture) => (target) => takesTouches() && gesture(shownMap(), target);

const markerAt = ({ lat, lon }) =>
  [...markers].find(({ props: { point } }) => Math.hypot(point.lat - lat, point.lon - lon) < 1e-6);

/** @type {import('./surfaceDriver').SurfaceDriver} */
export const yandexDriver = {
  // Read late, as the app does: the wrapper asks for its native modules when it is imported.
  get Surface() {
    session.key = 'made-up-key';
    return require('@/map/yandex/YandexSurface').default;
  },
  settle: capturePins,
  read: () => {
    const { lat, lon, zoom, tilt, azimuth } = shownMap().position;
    return {
      camera: { lat, lon, zoom: zoom - 1, tilt, bearing: azimuth },
      pins: [...markers].filter(({ isDrawn }) => isDrawn).map(({ props }) => props.point),
      route: [...polylines].flatMap(({ props }) => props.points),
    };
  },
  press: touch((map, point) => map.tap(point)),
  longPress: touch((map, point) => map.longTap(point)),
  pressPinAt: touch((map, point) => map.tap(point, markerAt(point))),
  moveCamera: touch((map, { lat, lon, zoom, tilt, bearing }) =>
    map.moveTo({ lat, lon, zoom: zoom + 1, tilt, azimuth: bearing }),
  ),
};
