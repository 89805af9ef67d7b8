import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';

/** Ends a screen above Android's keyboard. On iOS, `ScrollPage` makes room by itself. */
const KeyboardSafe = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView
    enabled={Platform.OS === 'android'}
    behavior="padding"
    keyboardVerticalOffset={useHeaderHeight()}
    style={{ flex: 1 }}
  >
    {children}
  </KeyboardAvoidingView>
);

export default KeyboardSafe;
