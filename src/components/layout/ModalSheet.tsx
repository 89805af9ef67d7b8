import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Overlay from './Overlay';
import SheetHeader from './SheetHeader';

interface Props {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Takes the screen's height instead of its content's. */
  isTall?: boolean;
  children: ReactNode;
}

/** A sheet from the bottom of the screen that must be finished or closed. */
const ModalSheet = ({ isTall, children, ...header }: Props) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay title={header.title} onClose={header.onClose} className="justify-end pt-3">
      <View
        className={`w-full max-w-2xl self-center overflow-hidden rounded-t-2xl bg-page ${isTall ? 'flex-1' : 'shrink'}`}
        style={{ paddingBottom: bottom }}
      >
        <SheetHeader {...header} />
        {children}
      </View>
    </Overlay>
  );
};

export default ModalSheet;
