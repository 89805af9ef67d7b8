import { View } from 'react-native';

import type { NoticeAction } from '@/stores/notices';

import AppText from '../base/AppText';
import Icon, { type IconName } from '../base/Icon';
import ActionButton from '../buttons/ActionButton';

interface Props {
  message: string;
  icon?: IconName;
  action?: NoticeAction;
}

/** A short notice with a coloured left edge. */
const Banner = ({ message, icon = 'information-outline', action }: Props) => (
  <View
    role="status"
    aria-live="polite"
    className="min-h-11 flex-row flex-wrap items-center gap-x-2 overflow-hidden rounded-lg border-l-4 border-accent bg-card pl-3"
  >
    <Icon name={icon} />
    <AppText className="flex-1 basis-36 py-2 pr-3">{message}</AppText>
    {action && <ActionButton label={action.label} onPress={action.onPress} className="ml-auto" />}
  </View>
);

export default Banner;
