import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** One line of chips that scrolls sideways. */
const ChipStrip = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="shrink-0 grow-0"
    contentContainerClassName="gap-2 px-4"
  >
    {children}
  </ScrollView>
);

export default ChipStrip;
