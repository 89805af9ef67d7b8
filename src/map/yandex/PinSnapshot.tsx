import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View, type ImageSourcePropType } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import PinArt from './PinArt';
import type { PinLook } from './yandexInterfaces';

const PLAIN_PIN: ImageSourcePropType = require('../../../public/plainPin.png');

interface Props {
  look: PinLook;
  onCapture(image: ImageSourcePropType): void;
}

/** Draws a pin out of sight and hands over its picture, or a plain pin's, so that none is lost. */
const PinSnapshot = ({ look, onCapture }: Props) => {
  const view = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isPhotoDue, setIsPhotoDue] = useState(look.face.kind === 'photo');

  const capture = useEffectEvent(async () => {
    // Android's markers take no file:// image, and iOS's default method needs the view on screen.
    const options = { format: 'png', result: 'data-uri', useRenderInContext: true } as const;
    onCapture(
      await captureRef(view, options).then(
        (uri) => ({ uri }),
        () => PLAIN_PIN,
      ),
    );
  });

  useEffect(() => {
    if (!isLaidOut || isPhotoDue) return;
    // Layout is reported before the native views are mounted.
    const frame = requestAnimationFrame(() => void capture());
    return () => cancelAnimationFrame(frame);
  }, [isLaidOut, isPhotoDue]);

  return (
    <View
      ref={view}
      className="absolute right-full"
      collapsable={false}
      aria-hidden
      onLayout={() => setIsLaidOut(true)}
    >
      <PinArt look={look} onPhotoSettled={() => setIsPhotoDue(false)} />
    </View>
  );
};

export default PinSnapshot;
