import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import AppText from '../base/AppText';
import Icon from '../base/Icon';

const FieldError = ({ message }: { message?: string | null }) => {
  const { palette } = useTheme();
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} color={palette.accentText} />
      <AppText variant="error" className="flex-1">
        {message}
      </AppText>
    </View>
  );
};

export default FieldError;
