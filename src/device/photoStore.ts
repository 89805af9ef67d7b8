import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoSize } from '@/interfaces/deviceInterfaces';
import { t } from '@/translations/i18n';
import { UserError } from '@/utils/errors';

import { photoFiles } from './photoFiles';

const LONG_EDGES: Record<PhotoSize, number> = { full: 1600, thumbnail: 320 };
const SIZES: PhotoSize[] = ['full', 'thumbnail'];

const fileName = (name: string, size: PhotoSize): string =>
  size === 'full' ? name : `thumbnail-${name}`;

const decode = (uri: string): Promise<ImageRef> =>
  ImageManipulator.manipulate(uri)
    .renderAsync()
    .catch(() => Promise.reject(new UserError(t('errors.unreadablePhoto'))));

const shrink = async (image: ImageRef, longEdge: number): Promise<ImageRef> => {
  if (Math.max(image.width, image.height) <= longEdge) return image;
  const size = image.width >= image.height ? { width: longEdge } : { height: longEdge };
  return ImageManipulator.manipulate(image).resize(size).renderAsync();
};

/** Photos by name, each with a thumbnail. */
export const photoStore = {
  /** Small photos are encoded again too, which drops their GPS tags. */
  async add(name: string, sourceUri: string): Promise<void> {
    let image = await decode(sourceUri);
    for (const size of SIZES) {
      image = await shrink(image, LONG_EDGES[size]);
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
      await photoFiles.keep(fileName(name, size), uri);
    }
  },
  uriOf: (name: string, size: PhotoSize): Promise<string> => photoFiles.uriOf(fileName(name, size)),
  readThumbnail: (name: string): Promise<string> =>
    photoFiles.readDataUri(fileName(name, 'thumbnail')),
  async remove(name: string): Promise<void> {
    for (const size of SIZES) await photoFiles.remove(fileName(name, size));
  },
};
