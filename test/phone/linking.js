// expo-linking.
import { Platform } from 'react-native';

/** What the app handed to the system, oldest first. Links with a `refused` scheme have no app. */
export const links = {};

export const openURL = async (url) => {
  if (links.refused.includes(url.split(':')[0])) throw new Error(`Unable to open URL: ${url}`);
  links.opened.push(url);
  return true;
};

export const openSettings = async () => void links.opened.push('app-settings:');

export const sendIntent = async (action) => {
  if (Platform.OS !== 'android') throw new Error('Linking.sendIntent is not available on ios');
  links.opened.push(action);
};

export const reset = () => Object.assign(links, { opened: [], refused: [] });
