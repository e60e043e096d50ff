import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@tuning/core/api/fields';

/** The first page's fields, such as totals, with the items of every page loaded so far. */
export type PagedQuery<P extends Page<unknown>> = UseInfiniteQueryResult<P> & { loadMore: () => void };

interface PagedQueryOptions<P extends Page<unknown>> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<P>;
  enabled?: boolean;
  refetchInterval?: number;
  /** `{ persist: false }` keeps the list out of the device's storage. */
  meta?: { persist?: boolean };
  /** Shows the previous key's list while the next one loads, as a search does. */
  keepPrevious?: boolean;
}

function joinPages<P extends Page<unknown>>({ pages }: InfiniteData<P, string | undefined>): P {
  return pages.reduce((joined, page) => ({
    ...joined,
    items: [...joined.items, ...page.items],
    nextCursor: page.nextCursor,
  }));
}

/** A list that the server sends as `{items, nextCursor}` pages. */
export function usePagedQuery<P extends Page<unknown>>({
  fetchPage,
  keepPrevious,
  ...options
}: PagedQueryOptions<P>): PagedQuery<P> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<P>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }
  return { ...query, loadMore };
}
