import { t } from '@/translations/i18n';

import ActionButton from '../buttons/ActionButton';
import EmptyState from './EmptyState';

const NoMatches = ({ onClear }: { onClear(): void }) => (
  <EmptyState icon="filter-off-outline" title={t('filters.noMatches')}>
    <ActionButton label={t('filters.clear')} onPress={onClear} />
  </EmptyState>
);

export default NoMatches;
