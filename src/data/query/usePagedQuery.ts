import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | null>;

type PageFetcher<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<Item>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  };
}

export function usePagedQuery<Item>(queryKey: QueryKey, fetchPage: PageFetcher<Item>): PagedQuery<Item> {
  return useInfiniteQuery(createPagedQueryOptions(queryKey, fetchPage));
}
