import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';

import { photoStore } from '@/device/photoStore';

interface Props {
  name: string;
  /** Called once the photo is drawn, or is known to be unreadable. */
  onSettled(): void;
}

/** A thumbnail that covers its round parent. */
const PinPhoto = ({ name, onSettled }: Props) => {
  const [uri, setUri] = useState<string>();
  const giveUp = useEffectEvent(onSettled);

  useEffect(() => {
    photoStore.readThumbnail(name).then(setUri, () => giveUp());
  }, [name]);

  if (!uri) return null;
  return (
    <Image
      className="absolute inset-0 rounded-full"
      source={{ uri }}
      // Android would be captured half-way through its fade.
      fadeDuration={0}
      onLoadEnd={onSettled}
    />
  );
};

export default PinPhoto;
