import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Themed from '../base/Themed';

interface Props {
  title: string;
  /** Called for a press outside, Android's back button and the Escape key. */
  onClose(): void;
  className?: string;
  children: ReactNode;
}

/** A modal layer over a dimmed screen, clear of the status bar and the keyboard. */
const Overlay = ({ title, onClose, className = '', children }: Props) => {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Themed>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className={`flex-1 bg-scrim ${className}`} onAccessibilityEscape={onClose}>
            <View
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <View style={{ height: top }} />
            {children}
          </View>
        </KeyboardAvoidingView>
      </Themed>
    </Modal>
  );
};

export default Overlay;
