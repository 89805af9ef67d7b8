import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import AppText from '../base/AppText';
import Icon, { type IconName } from '../base/Icon';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** The screen's one red action. */
  isMain?: boolean;
  /** Takes the page's colour, to stand out on a card. */
  isOnCard?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

const ActionButton = ({
  label,
  onPress,
  icon,
  isMain,
  isOnCard,
  isBusy,
  disabled,
  className = '',
}: Props) => {
  const { palette } = useTheme();
  const isRed = isMain && !disabled;
  const color = isRed ? palette.onAccent : palette.ink;
  const ground = isOnCard ? 'bg-page' : 'bg-card';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-xl px-4 py-1 ${
        isRed ? 'bg-accent active:bg-accentPressed' : `${ground} active:opacity-50`
      } ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant={isRed ? 'onAccent' : 'strong'} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
};

export default ActionButton;
