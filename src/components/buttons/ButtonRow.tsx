import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons or chips side by side, wrapping when they do not fit. */
const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-2">{children}</View>
);

export default ButtonRow;
