import { Pressable, View } from 'react-native';

import AppText from '@/components/base/AppText';

const ROWS = ['123', '456', '789', '*0#', '+'];

const Keypad = ({ onKey }: { onKey(key: string): void }) => (
  <View className="gap-2">
    {ROWS.map((row) => (
      <View key={row} className="flex-row justify-center gap-2">
        {[...row].map((key) => (
          <Pressable
            key={key}
            role="button"
            onPress={() => onKey(key)}
            className="min-h-14 w-[31.5%] items-center justify-center rounded-xl bg-card active:opacity-50"
          >
            <AppText variant="strong" style={{ fontSize: 24, lineHeight: 32 }}>
              {key}
            </AppText>
          </Pressable>
        ))}
      </View>
    ))}
  </View>
);

export default Keypad;
