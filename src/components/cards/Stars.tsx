import { View } from 'react-native';

import { MAX_RATING } from '@/services/forms/placeForm';
import { t } from '@/translations/i18n';

import AppText from '../base/AppText';
import Icon from '../base/Icon';

const Stars = ({ rating, size = 16 }: { rating: number; size?: number }) =>
  rating ? (
    <View
      accessible
      role="img"
      aria-label={t('places.stars', { count: rating })}
      className="flex-row"
    >
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon key={index} name={index < rating ? 'star' : 'star-outline'} size={size} />
      ))}
    </View>
  ) : (
    <AppText variant="detail">{t('places.notRated')}</AppText>
  );

export default Stars;
