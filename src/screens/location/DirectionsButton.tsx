import { useNavigation } from '@react-navigation/native';

import ActionButton from '@/components/buttons/ActionButton';
import type { PinSummary } from '@/interfaces/queryInterfaces';
import { t } from '@/translations/i18n';

/** Disabled for a contact with no location. */
const DirectionsButton = ({
  record: { name, point },
  isMain,
}: {
  record: PinSummary;
  isMain?: boolean;
}) => {
  const navigation = useNavigation();
  return (
    <ActionButton
      className="grow"
      icon="directions"
      label={t('directions.title')}
      isMain={isMain}
      disabled={!point}
      onPress={() => point && navigation.navigate('RoutePreview', { name, point })}
    />
  );
};

export default DirectionsButton;
