import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import AppText from '../base/AppText';

interface Props {
  emblem: ReactNode;
  title: string;
  subtitle: string;
  /** Shown at the end of the title's line. */
  aside?: ReactNode;
  /** Further lines. */
  children?: ReactNode;
  onPress(): void;
}

/** One record in a list. */
const ItemCard = ({ emblem, title, subtitle, aside, children, onPress }: Props) => (
  <Pressable
    role="button"
    onPress={onPress}
    className="flex-row gap-3 rounded-xl bg-card p-3 shadow-sm active:opacity-50"
  >
    {emblem}
    <View className="flex-1 justify-center gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {/* A short aside keeps its place beside a long title; a long one goes under it. */}
        <AppText variant="strong" numberOfLines={1} className="min-w-0 grow basis-2/3">
          {title}
        </AppText>
        {aside}
      </View>
      {!!subtitle && (
        <AppText variant="detail" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
      {children}
    </View>
  </Pressable>
);

export default ItemCard;
