import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { connection } from "@/lib/connection";
import { reloadLists, type ListPage } from "./pages";

export interface PagedOptions<Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page>;
  meta?: QueryMeta;
  enabled?: boolean;
  staleTime?: number;
}

export interface Paged<Item, Page = ListPage<Item>> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  items: Item[];
  /** Starts again from the newest page. */
  refresh: () => Promise<void>;
}

/** A list that the API gives a page at a time. */
export function usePaged<Page extends ListPage<unknown>>({
  fetchPage,
  ...options
}: PagedOptions<Page>): Paged<Page["data"][number], Page> {
  const cache = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.data) ?? [], [query.data]);
  async function refresh(): Promise<void> {
    if (connection.isOnline() || (await connection.check()))
      await reloadLists(cache, options.queryKey);
  }
  return { query, items, refresh };
}
