import type { Question } from '@/stores/dialogStore';
import { t } from '@/translations/i18n';

import AppText from '../base/AppText';
import ActionButton from '../buttons/ActionButton';
import Dialog from './Dialog';

interface Props<T> extends Question<T> {
  answer(value: T | undefined): void;
}

const QuestionDialog = <T,>({ title, message, choices, cancelLabel, answer }: Props<T>) => (
  <Dialog title={title} onClose={() => answer(undefined)}>
    {message && <AppText>{message}</AppText>}
    {choices.map(({ value, ...button }, index) => (
      <ActionButton key={index} {...button} onPress={() => answer(value)} />
    ))}
    <ActionButton label={cancelLabel ?? t('common.cancel')} onPress={() => answer(undefined)} />
  </Dialog>
);

export default QuestionDialog;
