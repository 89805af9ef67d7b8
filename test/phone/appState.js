// React Native's AppState. The preset's inert mock is in use before this runs, so it is filled in.
import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export default AppState;

/** Moves the app to 'active', 'background' or, on iOS, 'inactive'. */
export const setAppState = (state) => {
  if (state === AppState.currentState) return;
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
};

export const reset = () => {
  listeners.clear();
  AppState.currentState = 'active';
};
