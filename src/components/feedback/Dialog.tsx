import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import AppText from '../base/AppText';
import Overlay from '../layout/Overlay';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A centred card over the screen. */
const Dialog = ({ title, onClose, children }: Props) => (
  <Overlay title={title} onClose={onClose} className="justify-center p-4">
    <View className="w-full max-w-md shrink self-center overflow-hidden rounded-2xl border border-card bg-page">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
        <AppText variant="title">{title}</AppText>
        {children}
      </ScrollView>
    </View>
  </Overlay>
);

export default Dialog;
