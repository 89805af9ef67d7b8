// Stand-ins for the native modules of expo-sharing and react-native-share.
import { File } from 'expo-file-system';

export const sharing = {
  /** `sheets` has an entry for each sheet shown: the text of its files, by name. */
  reset: () => Object.assign(sharing, { sheets: [], isExpoGo: false }),
};

const showSheet = (uris) => {
  const files = uris.map((uri) => new File(uri));
  sharing.sheets.push(
    Object.fromEntries(files.map((file) => [file.name, Buffer.from(file.bytesSync()).toString()])),
  );
};

export const expoSharing = { shareAsync: async (uri) => showSheet([uri]) };

const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async (url) => url.startsWith('data:'),
  async open({ urls }) {
    showSheet(urls);
    return { success: true, message: 'OK' };
  },
};

// Expo Go lacks react-native-share's native module.
Object.defineProperty(require('react-native').NativeModules, 'RNShare', {
  get: () => (sharing.isExpoGo ? undefined : nativeShare),
});
