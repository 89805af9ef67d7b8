import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';

/** Shows its children at the right of the screen's header. */
const HeaderButtons = ({ children }: { children: ReactNode }) => {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <View className="flex-row items-center gap-1">{children}</View>,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
};

export default HeaderButtons;
