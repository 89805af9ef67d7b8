import { findOwners } from '@/services/contactService';
import { dial } from '@/services/dialService';
import { ask } from '@/stores/dialogStore';
import { t } from '@/translations/i18n';

import { useAction, type Action } from './useAction';

/** The id of the contact with this number; null for nobody, undefined if the user cancels. */
export const resolveOwner = async (number: string): Promise<string | null | undefined> => {
  const owners = await findOwners(number);
  if (owners.length < 2) return owners[0]?.id ?? null;
  return ask({
    title: t('calls.whichContact', { number }),
    choices: owners.map(({ id, name }) => ({ label: name, value: id })),
  });
};

/** One of a contact's phones, asking which if there are several. */
const choosePhone = async (phones: string[]): Promise<string | undefined> => {
  if (phones.length < 2) return phones[0];
  return ask({
    title: t('calls.whichPhone'),
    choices: phones.map((phone) => ({ label: phone, value: phone })),
  });
};

/** Calls one of the phones, asking which, or whose it is, where that is unclear. */
export const useDial = (
  onFailure?: (error: unknown) => void,
): Action<[phones: string[], contactId: string | null]> =>
  useAction(async (phones: string[], knownContactId: string | null) => {
    const number = await choosePhone(phones);
    if (number === undefined) return;
    const contactId = knownContactId ?? (await resolveOwner(number));
    if (contactId !== undefined) await dial(number, contactId);
  }, onFailure);
