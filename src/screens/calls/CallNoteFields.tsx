import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useFormContext } from 'react-hook-form';

import ButtonRow from '@/components/buttons/ButtonRow';
import Chip from '@/components/buttons/Chip';
import FormChips from '@/components/inputs/FormChips';
import FormDate from '@/components/inputs/FormDate';
import FormText from '@/components/inputs/FormText';
import { CALL_OUTCOMES } from '@/interfaces/recordInterfaces';
import type { CallDraft } from '@/services/forms/callForm';
import { t } from '@/translations/i18n';

const MORNING_HOUR = 9;

const morningIn = (days: number): Date =>
  setHours(startOfDay(addDays(Date.now(), days)), MORNING_HOUR);

const QUICK_FOLLOW_UPS = [
  { label: t('reminders.quick.hour'), due: () => startOfMinute(addHours(Date.now(), 1)) },
  { label: t('reminders.quick.tomorrow'), due: () => morningIn(1) },
  { label: t('reminders.quick.week'), due: () => morningIn(7) },
];

const OUTCOMES = CALL_OUTCOMES.map((value) => ({ value, label: t(`calls.outcomes.${value}`) }));

/** What is noted about any call, in the sheet after dialling and in the editor alike. */
const CallNoteFields = () => {
  const { setValue } = useFormContext<CallDraft>();
  return (
    <>
      <FormText name="note" label={t('common.note')} placeholder={t('calls.noteHint')} multiline />
      <FormDate isOptional name="dueAt" mode="datetime" label={t('reminders.followUp')}>
        <ButtonRow>
          {QUICK_FOLLOW_UPS.map(({ label, due }) => (
            <Chip
              key={label}
              label={label}
              onPress={() =>
                setValue('dueAt', due().toISOString(), { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ButtonRow>
      </FormDate>
      <FormChips isOptional name="outcome" label={t('calls.outcome')} options={OUTCOMES} />
      <FormText
        name="duration"
        label={t('calls.duration')}
        placeholder={t('calls.durationHint')}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
};

export default CallNoteFields;
