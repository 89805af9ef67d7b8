import { useState } from 'react';
import { View } from 'react-native';

import AppText from '@/components/base/AppText';
import ActionButton from '@/components/buttons/ActionButton';
import IconButton from '@/components/buttons/IconButton';
import Labelled from '@/components/inputs/Labelled';
import TextBox from '@/components/inputs/TextBox';
import ScrollPage from '@/components/layout/ScrollPage';
import { useDial } from '@/hooks/useDial';
import { useQuery } from '@/hooks/useQuery';
import type { ContactSummary } from '@/interfaces/queryInterfaces';
import { findOwners } from '@/services/contactService';
import { t } from '@/translations/i18n';
import { describeError } from '@/utils/errors';

import ContactPicker from './ContactPicker';
import Keypad from './Keypad';

const DialerScreen = () => {
  const [number, setNumber] = useState('');
  const [chosen, setChosen] = useState<ContactSummary | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const owners = useQuery(findOwners, number).data ?? [];
  const dial = useDial((error) => setProblem(describeError(error)));

  const type = (text: string): void => {
    setNumber(text);
    setChosen(null);
    setProblem(null);
  };

  const choose = (contact: ContactSummary): void => {
    type(contact.phones[0] ?? '');
    if (contact.phones.length) setChosen(contact);
    else setProblem(t('calls.noPhone', { name: contact.name }));
  };

  const call = (): void => dial.run(chosen?.phones ?? [number], chosen?.id ?? null);

  return (
    <ScrollPage>
      <View className="w-full max-w-sm gap-3 self-center">
        <Labelled label={t('contacts.phone')} error={problem}>
          <TextBox
            label={t('contacts.phone')}
            value={number}
            onChangeText={type}
            onSubmitEditing={call}
            keyboardType="phone-pad"
            showSoftInputOnFocus={false}
            style={{ fontSize: 22 }}
            accessory={
              <IconButton
                icon="backspace-outline"
                label={t('calls.backspace')}
                onPress={() => type(number.slice(0, -1))}
              />
            }
          />
        </Labelled>
        <AppText numberOfLines={1} className="min-h-6 text-center">
          {chosen?.name ?? owners.map(({ name }) => name).join(', ')}
        </AppText>
        <Keypad onKey={(key) => type(number + key)} />
        <ActionButton
          isMain
          icon="phone"
          label={t('calls.call')}
          disabled={!number.trim()}
          onPress={call}
        />
        <ActionButton
          icon="account-search-outline"
          label={t('calls.chooseContact')}
          onPress={() => setIsPicking(true)}
        />
      </View>
      {isPicking && <ContactPicker onChoose={choose} onClose={() => setIsPicking(false)} />}
    </ScrollPage>
  );
};

export default DialerScreen;
