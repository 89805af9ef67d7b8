import ActionButton from '@/components/buttons/ActionButton';
import ButtonRow from '@/components/buttons/ButtonRow';
import Dialog from '@/components/feedback/Dialog';
import { useQuery } from '@/hooks/useQuery';
import type { ContactQuery } from '@/interfaces/queryInterfaces';
import { listLetters } from '@/services/contactService';
import { t } from '@/translations/i18n';

interface Props {
  query: ContactQuery;
  onJump(offset: number): void;
  onClose(): void;
}

/** The jump index, as a grid: it holds any number of alphabets at a thumb's size. */
const LetterDialog = ({ query, onJump, onClose }: Props) => {
  const letters = useQuery(listLetters, query).data ?? [];
  return (
    <Dialog title={t('contacts.jump')} onClose={onClose}>
      <ButtonRow>
        {letters.map(({ letter, offset }) => (
          <ActionButton
            key={letter}
            className="min-w-12"
            label={letter.toUpperCase()}
            onPress={() => {
              onJump(offset);
              onClose();
            }}
          />
        ))}
      </ButtonRow>
      <ActionButton label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
};

export default LetterDialog;
