// The phone's storage for one test file: empty and sound at the start of each test.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { databaseFiles } from './databaseFiles';
import { disk } from './disk';
import { appFiles } from './fileSystem';
import { imageManipulator, imagePicker, photoAccess } from './images';
import { expoSharing, sharing } from './sharing';

const keep = (name, module) => jest.doMock(name, () => module);

keep('expo-image-picker', imagePicker);
keep('expo-image-manipulator', imageManipulator);
keep('expo-sharing', expoSharing);
// What is stored outlasts `jest.resetModules`, as it does a relaunch.
for (const name of [
  '../nativeSqlite',
  'expo-file-system',
  '@react-native-async-storage/async-storage',
]) {
  keep(name, require(name));
}

beforeEach(async () => {
  disk.mend();
  databaseFiles.replace();
  appFiles.replace();
  photoAccess.reset();
  sharing.reset();
  await AsyncStorage.clear();
});
