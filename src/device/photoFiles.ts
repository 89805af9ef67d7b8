import { Directory, File, Paths } from 'expo-file-system';

import { LIBRARY } from '@/config/library';
import type { PhotoFiles } from '@/interfaces/deviceInterfaces';

// Where the picker and the manipulator leave their copies.
const TEMPORARY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

const folder = (): Directory => new Directory(Paths.document, `${LIBRARY.name}-photos`);
const fileOf = (name: string): File => new File(folder(), name);

const deleteIfPresent = (entry: File | Directory): void => {
  if (entry.exists) entry.delete();
};

export const photoFiles: PhotoFiles = {
  async keep(name, uri) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(name));
  },
  uriOf: async (name) => fileOf(name).uri,
  readDataUri: async (name) => `data:image/jpeg;base64,${await fileOf(name).base64()}`,
  // `list` would make a native object for each file.
  list: async () => (folder().exists ? (folder().info().files ?? []) : []),
  remove: async (name) => deleteIfPresent(fileOf(name)),
  discard(uri) {
    // Only the app's own copy is ever deleted, never an original in the user's library.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
  discardAll() {
    for (const name of TEMPORARY_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
  },
  clear: async () => deleteIfPresent(folder()),
};
