import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { recordsRevision } from '@/services/libraryService';

import { useLatest, type Answer } from './useLatest';

/** Changes with `inputs` and with the records. Null while the screen is out of sight. */
export const useQueryKey = (inputs: unknown): string | null => {
  const isFocused = useIsFocused();
  const revision = useStore(recordsRevision, (current) => (isFocused ? current : null));
  return revision === null ? null : JSON.stringify([revision, inputs]);
};

/** The answer of a service's query, asked again when its arguments or the records change. */
export const useQuery = <Args extends unknown[], T>(
  query: (...args: Args) => Promise<T>,
  ...args: Args
): Answer<T> => useLatest(useQueryKey(args), () => query(...args));
