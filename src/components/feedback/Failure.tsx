import { t } from '@/translations/i18n';
import { describeError } from '@/utils/errors';

import ActionButton from '../buttons/ActionButton';
import EmptyState from './EmptyState';

interface Props {
  error: unknown;
  title?: string;
  onRetry(): void;
}

const Failure = ({ error, title = t('errors.readFailed'), onRetry }: Props) => (
  <EmptyState icon="alert-circle-outline" title={title} message={describeError(error)}>
    <ActionButton isMain label={t('common.tryAgain')} onPress={onRetry} />
  </EmptyState>
);

export default Failure;
