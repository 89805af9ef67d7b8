import { saveCall } from '@/services/callService';
import { saveContact } from '@/services/contactService';
import { toCallDraft } from '@/services/forms/callForm';
import { toContactDraft } from '@/services/forms/contactForm';
import { toPlaceDraft } from '@/services/forms/placeForm';
import { listCategories } from '@/services/labelService';
import { savePlace } from '@/services/placeService';

import { at } from './queries/records';

export const addContact = (fields) => saveContact(toContactDraft(fields));

export const addPlace = async (fields) => {
  const [{ id: categoryId }] = await listCategories();
  return savePlace(toPlaceDraft({ name: 'Place', location: at(0, 0), categoryId, ...fields }));
};

/** Takes a call form's fields, and returns the call's id. */
export const addCall = (fields) => saveCall({ ...toCallDraft({ number: '5550100' }), ...fields });
