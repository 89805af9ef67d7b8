import type { Category, Group } from '@/interfaces/recordInterfaces';
import { countPlacesOf, deleteCategory, deleteGroup } from '@/services/labelService';
import { ask, confirmDelete } from '@/stores/dialogStore';
import { dropFromPinFilter } from '@/stores/mapStore';
import { t } from '@/translations/i18n';
import { UserError } from '@/utils/errors';

export const askToDeleteGroup = async ({ id, name }: Group): Promise<void> => {
  if (!(await confirmDelete(t('labels.deleteTitle', { name }), t('labels.deleteGroupMessage'))))
    return;
  await deleteGroup(id);
  dropFromPinFilter(id);
};

/** A category in use first asks where its places go. */
export const askToDeleteCategory = async (
  { id, name }: Category,
  all: Category[],
): Promise<void> => {
  const others = all.filter((category) => category.id !== id);
  if (!others.length) throw new UserError(t('labels.lastCategory'));
  const title = t('labels.deleteTitle', { name });
  const count = await countPlacesOf(id);

  if (count) {
    const choices = others.map((category) => ({ label: category.name, value: category.id }));
    const heirId = await ask({ title, message: t('labels.heir', { count }), choices });
    if (!heirId) return;
    await deleteCategory(id, heirId);
  } else {
    if (!(await confirmDelete(title, t('labels.deleteCategoryMessage')))) return;
    await deleteCategory(id);
  }
  dropFromPinFilter(id);
};
