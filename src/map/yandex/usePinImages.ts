import { useState } from 'react';
import type { ImageSourcePropType } from 'react-native';

import type { MapPin } from '@/interfaces/mapInterfaces';
import type { Scheme } from '@/theme/palette';

import type { PinLook } from './yandexInterfaces';

const CAPTURES_AT_ONCE = 16;
/** How many of the latest images are kept, besides those in use. */
export const SPARE_IMAGES = 300;

const lookOf = ({ face, hasFollowUp, isSelected }: MapPin, scheme: Scheme): PinLook => ({
  face,
  hasFollowUp: Boolean(hasFollowUp),
  isSelected: Boolean(isSelected),
  scheme,
});

/** MapKit's markers are bitmaps. This keeps one for each look, and names those still to be drawn. */
export const usePinImages = (pins: MapPin[], scheme: Scheme) => {
  const [images, setImages] = useState<ReadonlyMap<string, ImageSourcePropType>>(new Map());

  const keyOf = (pin: MapPin) => JSON.stringify(lookOf(pin, scheme));
  const looks = new Map(pins.map((pin) => [keyOf(pin), lookOf(pin, scheme)]));

  const onCapture = (key: string, image: ImageSourcePropType) =>
    setImages((held) => {
      const firstSpare = held.size - SPARE_IMAGES;
      const kept = [...held].filter(([heldKey], index) => index > firstSpare || looks.has(heldKey));
      return new Map(kept).set(key, image);
    });

  return {
    imageOf: (pin: MapPin) => images.get(keyOf(pin)),
    toCapture: [...looks].filter(([key]) => !images.has(key)).slice(0, CAPTURES_AT_ONCE),
    onCapture,
  };
};
