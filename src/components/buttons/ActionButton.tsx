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
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

const ActionButton = ({
  label,
  onPress,
  icon,
  isMain,
  isBusy,
  disabled,
  className = '',
}: Props) => {
  const { palette } = useTheme();
  const isRed = isMain && !disabled;
  const color = isRed ? palette.onAccent : palette.ink;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${
        isRed ? 'bg-accent active:bg-accentPressed' : 'bg-card active:opacity-50'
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
