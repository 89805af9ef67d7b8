import { photoStore } from '@/device/photoStore';
import { newId } from '@/device/system';

import type { PhotoDraft } from './forms/fieldRules';

/** The records no longer name these files, so one that will not go must not fail the change. */
export const removePhotos = async (names: string[]): Promise<void> => {
  await Promise.allSettled(names.map(photoStore.remove));
};

interface Committed<T> {
  record: T;
  /** The names that the record had before. */
  previousPhotos: string[];
}

/**
 * Copies the new photos in, then has `commit` store the record. A failure takes the copies out
 * again; photos that the record dropped go only after the commit.
 */
export const commitWithPhotos = async <T>(
  drafts: PhotoDraft[],
  commit: (names: string[]) => Promise<Committed<T>>,
): Promise<T> => {
  const names: string[] = [];
  const copies: string[] = [];
  let committed: Committed<T>;
  try {
    for (const draft of drafts) {
      const name = 'name' in draft ? draft.name : `${newId()}.jpg`;
      names.push(name);
      if ('uri' in draft) {
        copies.push(name);
        await photoStore.add(name, draft.uri);
      }
    }
    committed = await commit(names);
  } catch (error) {
    await removePhotos(copies);
    throw error;
  }
  await removePhotos(committed.previousPhotos.filter((name) => !names.includes(name)));
  return committed.record;
};
