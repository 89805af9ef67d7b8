import { View } from 'react-native';

import Emblem from '@/components/cards/Emblem';
import ItemCard from '@/components/cards/ItemCard';
import type { ContactSummary } from '@/interfaces/queryInterfaces';
import { t } from '@/translations/i18n';
import { faceOf } from '@/utils/faces';

interface Props {
  contact: ContactSummary;
  /** The phone is empty for a contact that has none. */
  onChoose(contact: ContactSummary, phone: string): void;
}

/** A contact to choose, once for each of its phones. */
const PhoneCards = ({ contact, onChoose }: Props) => (
  <View className="gap-2">
    {(contact.phones.length ? contact.phones : ['']).map((phone) => (
      <ItemCard
        key={phone}
        emblem={<Emblem face={faceOf(contact)} />}
        title={contact.name}
        subtitle={phone || t('calls.noPhone')}
        onPress={() => onChoose(contact, phone)}
      />
    ))}
  </View>
);

export default PhoneCards;
