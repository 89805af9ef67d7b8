import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen that scrolls, at a readable width and clear of the home bar. */
const ScrollPage = ({ children }: { children: ReactNode }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      className="flex-1"
      keyboardShouldPersistTaps="handled"
    >
      <View
        className="w-full max-w-2xl gap-5 self-center px-4 pt-2"
        style={{ paddingBottom: bottom + 24 }}
      >
        {children}
      </View>
    </ScrollView>
  );
};

export default ScrollPage;
