import { withDatabase } from '@/database/connection';
import { queryPhotoNames } from '@/database/libraryQueries';
import { photoStore } from '@/device/photoStore';
import { newId } from '@/device/system';
import { createQueue } from '@/utils/serialQueue';

import type { PhotoDraft } from './forms/fieldRules';

// Until its commit, a save's copies look unused, so saves and sweeps take turns.
const enqueue = createQueue();

/** The records no longer name these files, so one that will not go must not fail the change. */
export const removePhotos = async (names: string[]): Promise<void> => {
  await Promise.allSettled(names.map(photoStore.remove));
};

/** Removes those that no record names. If the records cannot be read, all of them stay. */
const sweep = async (names: string[]): Promise<void> => {
  if (!names.length) return;
  const used = new Set(await withDatabase(queryPhotoNames));
  await removePhotos(names.filter((name) => !used.has(name)));
};

/** Removes the files that a kill or a failed removal left behind. */
export const removeUnusedPhotos = (): Promise<void> =>
  enqueue(async () => sweep(await photoStore.list()));

interface Committed<T> {
  record: T;
  /** The names that the record had before. */
  previousPhotos: string[];
}

/**
 * Copies the new photos in, then has `commit` store the record. A failure takes the copies out
 * again; photos that the record dropped go only after the commit.
 */
export const commitWithPhotos = <T>(
  drafts: PhotoDraft[],
  commit: (names: string[]) => Promise<Committed<T>>,
): Promise<T> =>
  enqueue(async () => {
    const names: string[] = [];
    const copies: string[] = [];
    try {
      for (const draft of drafts) {
        const name = 'name' in draft ? draft.name : `${newId()}.jpg`;
        names.push(name);
        if ('uri' in draft) {
          copies.push(name);
          await photoStore.add(name, draft.uri);
        }
      }
      const { record, previousPhotos } = await commit(names);
      await removePhotos(previousPhotos.filter((name) => !names.includes(name)));
      return record;
    } catch (error) {
      // A commit can report a failure after it has taken effect, so the database decides.
      await sweep(copies).catch(() => undefined);
      throw error;
    }
  });
