import { useRef, useState } from 'react';

import type { Page } from '@/interfaces/queryInterfaces';

import { useLatest } from './useLatest';
import { useQueryKey } from './useQuery';

const PAGE_SIZE = 48;

export interface PagedRows<T> {
  /** Undefined until the first page arrives. */
  rows?: T[];
  error?: unknown;
  /** False while the rows are still those of an earlier query. */
  isCurrent: boolean;
  /** The `listKey` that the rows belong to. */
  listKey?: string;
  /** Whether the rows started part of the way down, so that earlier ones can arrive. */
  growsUpward: boolean;
  loadEarlier(): void;
  loadLater(): void;
}

interface Options {
  /** Names the list as the user sees it. A new name starts again from `startAt`. */
  listKey: string;
  startAt?: number;
}

/** A window on a long result that grows a page at a time, at either end. */
export const usePagedQuery = <Query, T>(
  loadPage: (query: Query, page: Page) => Promise<T[]>,
  query: Query,
  { listKey, startAt = 0 }: Options,
): PagedRows<T> => {
  const [grown, setGrown] = useState({ listKey, first: 0, last: 0 });
  if (grown.listKey !== listKey) setGrown({ listKey, first: 0, last: 0 });
  const { first, last } = grown;

  const queryKey = useQueryKey([query, listKey, startAt]);
  const cache = useRef({ queryKey, pages: new Map<number, T[]>() });

  const { data, error, isCurrent } = useLatest(
    queryKey && `${queryKey}${first}:${last}`,
    async () => {
      if (cache.current.queryKey !== queryKey) cache.current = { queryKey, pages: new Map() };
      const { pages } = cache.current;
      const rows: T[] = [];
      for (let index = first; index <= last; index++) {
        const start = startAt + index * PAGE_SIZE;
        const page = { offset: Math.max(start, 0), limit: PAGE_SIZE + Math.min(start, 0) };
        const pageRows = pages.get(index) ?? (await loadPage(query, page));
        pages.set(index, pageRows);
        rows.push(...pageRows);
      }
      const hasLater = pages.get(last)?.length === PAGE_SIZE;
      return { listKey, startAt, first, last, rows, hasLater };
    },
  );

  // A list reports each end once, so a report that comes during a read must still count.
  const shown = data?.listKey === listKey ? data : undefined;
  const grow = (end: { first: number } | { last: number }): void =>
    setGrown((current) => ({ ...current, ...end }));

  return {
    rows: data?.rows,
    listKey: data?.listKey,
    growsUpward: !!data?.startAt,
    error,
    isCurrent,
    loadEarlier() {
      if (shown && startAt + shown.first * PAGE_SIZE > 0) grow({ first: shown.first - 1 });
    },
    loadLater() {
      if (shown?.hasLater) grow({ last: shown.last + 1 });
    },
  };
};
