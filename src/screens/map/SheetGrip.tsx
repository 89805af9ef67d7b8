import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface Props {
  onPullUp?(): void;
  onPullDown?(): void;
  children: ReactNode;
}

const PULL_DISTANCE = 16;

/** The top of a sheet, which opens or closes it when pulled. Its buttons do the same. */
const SheetGrip = ({ onPullUp, onPullDown, children }: Props) => {
  const pull = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-PULL_DISTANCE, PULL_DISTANCE])
    .onEnd(({ translationY }) => (translationY < 0 ? onPullUp : onPullDown)?.());
  return (
    <GestureDetector gesture={pull}>
      <View collapsable={false}>
        <View className="absolute top-1.5 h-1 w-10 self-center rounded-full bg-card" />
        {children}
      </View>
    </GestureDetector>
  );
};

export default SheetGrip;
