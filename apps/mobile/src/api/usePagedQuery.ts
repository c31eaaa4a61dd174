import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import { persistedQueryOptions } from './queryPersistence';

interface Page<Item> {
  readonly items: readonly Item[];
  readonly next_cursor?: string | null;
}

interface PagedQueryOptions<Item> {
  readonly queryKey: QueryKey;
  readonly fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  /** Keeps the first page for offline use. Pass false for search results. */
  readonly isPersisted?: boolean;
  readonly isEnabled?: boolean;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Queries a keyset-paginated list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted = false,
  isEnabled = true,
}: PagedQueryOptions<Item>) {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    ...(isPersisted && persistedQueryOptions),
  });
}
