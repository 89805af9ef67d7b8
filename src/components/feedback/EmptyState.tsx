import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '../base/AppText';
import Icon, { type IconName } from '../base/Icon';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

const EmptyState = ({ icon, title, message, children }: Props) => (
  <View className="items-center gap-3 px-6 py-8">
    <View className="h-16 w-16 items-center justify-center rounded-full bg-card">
      <Icon name={icon} size={32} />
    </View>
    <AppText variant="title" className="text-center">
      {title}
    </AppText>
    {message && <AppText className="max-w-sm text-center">{message}</AppText>}
    <View className="flex-row flex-wrap justify-center gap-2">{children}</View>
  </View>
);

export default EmptyState;
