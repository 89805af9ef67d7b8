import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import ButtonRow from '@/components/buttons/ButtonRow';
import Chip from '@/components/buttons/Chip';
import type { CallDraft } from '@/services/forms/callForm';
import { t } from '@/translations/i18n';

const MORNING_HOUR = 9;

const morningIn = (days: number): Date =>
  setHours(startOfDay(addDays(Date.now(), days)), MORNING_HOUR);

const CHOICES = [
  { label: t('reminders.quick.hour'), due: () => startOfMinute(addHours(Date.now(), 1)) },
  { label: t('reminders.quick.tomorrow'), due: () => morningIn(1) },
  { label: t('reminders.quick.week'), due: () => morningIn(7) },
];

/** The usual times for a follow-up. One stays marked while the form holds its time. */
const QuickFollowUps = () => {
  const { field } = useController<CallDraft, 'dueAt'>({ name: 'dueAt' });
  const [chosen, setChosen] = useState({ label: '', dueAt: '' });

  const choose = (label: string, due: Date): void => {
    const dueAt = due.toISOString();
    setChosen({ label, dueAt });
    field.onChange(dueAt);
  };

  return (
    <ButtonRow>
      {CHOICES.map(({ label, due }) => (
        <Chip
          key={label}
          label={label}
          isSelected={label === chosen.label && field.value === chosen.dueAt}
          onPress={() => choose(label, due())}
        />
      ))}
    </ButtonRow>
  );
};

export default QuickFollowUps;
