import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

export interface ListPage<Item> {
  data: Item[];
  nextCursor: string | null;
}

export type Pages<Item> = InfiniteData<ListPage<Item>>;

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

export function firstPages<Page>(
  { pages, pageParams }: InfiniteData<Page>,
  count: number,
): InfiniteData<Page> {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

/** Rewrites each page of every cached list under `queryKey`. */
export function changeLists<Item>(
  cache: QueryClient,
  queryKey: QueryKey,
  change: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of cache.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    cache.setQueryData<Pages<Item>>(
      query.queryKey,
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page, index) => ({ ...page, data: change(page.data, index) })),
        },
      // One changed item makes the rest of the list no fresher.
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) query.invalidate();
  }
}

/** Reloads the first page alone. Plain invalidation would fetch every loaded page again, in turn. */
export function reloadLists(cache: QueryClient, queryKey: QueryKey): Promise<void> {
  cache.setQueriesData<Pages<unknown>>({ queryKey }, (list) => list && firstPages(list, 1));
  return reload(cache, queryKey);
}

/** A first load that is already under way may predate the change, and invalidation alone keeps it. */
export function reload(cache: QueryClient, queryKey: QueryKey): Promise<void> {
  void cache.cancelQueries({ queryKey });
  return cache.invalidateQueries({ queryKey });
}
