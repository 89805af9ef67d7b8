// expo-location.
import { Permission } from './permission';

export { LocationAccuracy as Accuracy } from 'expo-location/build/Location.types';

/** The system's side. `point` is null while there is no fix. */
export const gps = {};

const report = ({ onPosition }) => {
  if (gps.point) onPosition({ coords: { latitude: gps.point.lat, longitude: gps.point.lon } });
};

export const getForegroundPermissionsAsync = () => gps.permission.get();
export const requestForegroundPermissionsAsync = () => gps.permission.request();

export const watchPositionAsync = async (options, onPosition, onError) => {
  if (gps.permission.status !== 'granted') throw new Error('Not authorized to use location');
  const watch = { options, onPosition, onError };
  gps.watches.add(watch);
  void Promise.resolve(watch).then(report);
  return { remove: () => gps.watches.delete(watch) };
};

export const moveTo = (point) => {
  gps.point = point;
  gps.watches.forEach(report);
};

/** With permission given. */
export const standAt = (point) => {
  gps.permission.status = 'granted';
  moveTo(point);
};

export const switchLocationOff = () => {
  gps.point = null;
  gps.watches.forEach(({ onError }) => onError?.('Location services are disabled'));
};

export const reset = () =>
  Object.assign(gps, { permission: new Permission(), point: null, watches: new Set() });
