import type { Page } from '@zagaye/contract';
import { useMemo } from 'react';
import { itemsOf } from '@/store/pages';

/** The result of a paged endpoint's hook. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isLoading: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

/** The rows loaded so far, never those of an earlier filter, and the way to load more. */
export function usePagedItems<Item>(query: PagedQuery<Item>) {
  const items = useMemo(() => itemsOf(query.currentData), [query.currentData]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return { items, loadMore };
}
