import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { TurboModuleRegistry } from 'react-native';

import type { ExportFiles } from '@/interfaces/deviceInterfaces';

const MIME_TYPE = 'text/csv';

// Android lets react-native-share hand out files from the cache folder.
const folder = (): Directory => new Directory(Paths.cache, 'export');

export const exportFiles: ExportFiles = {
  create(name) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    return { name, append: (text) => file.write(text, { append: true }) };
  },
  // Expo Go lacks react-native-share, and expo-sharing sends one file to a sheet.
  canShareTogether: () => TurboModuleRegistry.get('RNShare') !== null,
  async share(names) {
    const [uri, ...others] = names.map((name) => new File(folder(), name).uri);
    if (uri === undefined) return;
    if (!others.length) {
      return shareAsync(uri, { mimeType: MIME_TYPE, UTI: 'public.comma-separated-values-text' });
    }
    const { default: Share } = await import('react-native-share');
    await Share.open({ urls: [uri, ...others], type: MIME_TYPE, failOnCancel: false });
  },
  clear() {
    if (folder().exists) folder().delete();
  },
};
