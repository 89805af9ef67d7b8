import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import AppText from '@/components/base/AppText';

const KEYS = [...'123456789*0#+'];

interface Props {
  onKey(key: string): void;
  /** Fills the rest of the last row. */
  children: ReactNode;
}

const Keypad = ({ onKey, children }: Props) => (
  <View className="-m-1 flex-row flex-wrap">
    {KEYS.map((key) => (
      <View key={key} className="w-[33.3%] p-1">
        <Pressable
          role="button"
          onPress={() => onKey(key)}
          className="min-h-14 items-center justify-center rounded-xl bg-card active:opacity-50"
        >
          <AppText variant="strong" style={{ fontSize: 24, lineHeight: 32 }}>
            {key}
          </AppText>
        </Pressable>
      </View>
    ))}
    <View className="w-[66.6%] p-1">{children}</View>
  </View>
);

export default Keypad;
