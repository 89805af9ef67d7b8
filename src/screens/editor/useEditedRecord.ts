import { useLatest, type Answer } from '@/hooks/useLatest';

interface Edited<T> {
  stored: T | null;
  start: Partial<T>;
}

/** What an editor starts from: the stored record, read once, or a new one's prefilled fields. */
export const useEditedRecord = <T>(
  read: (id: string) => Promise<T | null>,
  { id, prefill = {} }: { id?: string; prefill?: Partial<T> },
): Answer<Edited<T> | null> =>
  useLatest(id ?? '', async () => {
    if (id === undefined) return { stored: null, start: prefill };
    const stored = await read(id);
    return stored && { stored, start: stored };
  });
