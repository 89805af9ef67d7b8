import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Yamap } from 'react-native-yamap-plus';

import { markLoaded } from './mapKitStore';
import { toYandexCamera } from './yandexCamera';
import type { ProbeProps } from './yandexInterfaces';

/** A still, bare map that waits for tiles behind the atlas. */
const YandexProbe = ({ camera }: ProbeProps) => {
  const [region] = useState(() => toYandexCamera(camera));

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
      <Yamap style={StyleSheet.absoluteFill} initialRegion={region} onMapLoaded={markLoaded} />
    </View>
  );
};

export default YandexProbe;
