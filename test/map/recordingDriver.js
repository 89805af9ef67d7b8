import RecordingSurface, { recordedSurfaces } from './RecordingSurface';

const surface = () => recordedSurfaces[0];

/** @type {import('./surfaceDriver').SurfaceDriver} */
export const recordingDriver = {
  Surface: RecordingSurface,
  settle: async () => {},
  read: () => {
    const { camera, pins, route } = surface();
    return { camera, pins: pins.map(({ lat, lon }) => ({ lat, lon })), route };
  },
  press: (point) => surface().press(point),
  longPress: (point) => surface().longPress(point),
  pressPinAt: ({ lat, lon }) =>
    surface().pressPin(surface().pins.find((pin) => pin.lat === lat && pin.lon === lon).id),
  moveCamera: (camera) => surface().moveCamera(camera),
};
