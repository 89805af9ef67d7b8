import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** One line of chips that scrolls sideways. A wide browser wraps it, as a mouse cannot swipe. */
const ChipStrip = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="shrink-0 grow-0"
    contentContainerClassName="gap-x-2 px-4 web:md:w-full web:md:flex-wrap"
  >
    {children}
  </ScrollView>
);

export default ChipStrip;
