import * as ImagePicker from 'expo-image-picker';

import { t } from '@/translations/i18n';
import { PermissionError } from '@/utils/errors';

export type PhotoSource = 'camera' | 'library';

const urisOf = ({ assets }: ImagePicker.ImagePickerResult): string[] =>
  assets?.map(({ uri }) => uri) ?? [];

/** Temporary URIs of the chosen photos; none when the user cancels. */
export const pickPhotos = async (source: PhotoSource, limit: number): Promise<string[]> => {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) throw new PermissionError(t(`permissions.${source}`));

  return urisOf(
    await (source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        })),
  );
};
