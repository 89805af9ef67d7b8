import { Image, type ImageProps } from 'expo-image';

import { photoStore } from '@/device/photoStore';
import { useLatest } from '@/hooks/useLatest';
import type { PhotoSize } from '@/interfaces/deviceInterfaces';
import type { PhotoDraft } from '@/services/forms/fieldRules';

interface Props extends Pick<ImageProps, 'contentFit' | 'alt'> {
  photo: PhotoDraft;
  size?: PhotoSize;
}

/** A stored or newly picked photo, filling its parent. */
const Photo = ({ photo, size = 'thumbnail', alt = '', contentFit }: Props) => {
  const key = 'uri' in photo ? photo.uri : photo.name;
  const { data: uri, isCurrent } = useLatest(key, async () =>
    'uri' in photo ? photo.uri : photoStore.uriOf(photo.name, size),
  );
  if (!isCurrent || !uri) return null;
  return (
    <Image
      source={{ uri }}
      alt={alt}
      accessibilityLabel={alt}
      contentFit={contentFit}
      recyclingKey={key}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      style={{ position: 'absolute', inset: 0 }}
    />
  );
};

export default Photo;
