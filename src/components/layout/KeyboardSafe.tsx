import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Ends a screen above the keyboard. Android needs it too, as it draws from edge to edge. */
const KeyboardSafe = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={useHeaderHeight()}
    style={{ flex: 1 }}
  >
    {children}
  </KeyboardAvoidingView>
);

export default KeyboardSafe;
