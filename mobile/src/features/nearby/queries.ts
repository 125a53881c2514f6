import {
  hashKey,
  notifyManager,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import type { Position } from "@wayflag/contract/geo";
import {
  getNearby,
  getPlace,
  getPlacePosts,
  type Nearby,
  type PlaceDetail,
  type RadiusKm,
} from "@wayflag/contract/nearby";
import type { Post } from "@wayflag/contract/posts";
import { FROM_POSTS, POST_LISTS } from "@/features/posts/lib/cache";
import { usePostList } from "@/features/posts/queries";
import type { ListPage } from "@/lib/cache/pages";
import type { Paged } from "@/lib/cache/use-paged";
import { currentApi } from "@/lib/space/current-space";

/** The device's position, or that of a place chosen by search. */
export interface Centre extends Position {
  placeId?: string;
}

interface NearbyPage extends ListPage<Nearby["posts"][number]>, Omit<Nearby, "posts"> {
  centre: Centre;
  radiusKm: RadiusKm;
}

const NEARBY_LISTS = [...POST_LISTS, "nearby"];

export const isSameCentre = (a: unknown, b: unknown): boolean => hashKey([a]) === hashKey([b]);

export function useNearby(centre: Centre, radiusKm: RadiusKm): Paged<Post, NearbyPage> {
  const cache = useQueryClient();
  return usePostList({
    queryKey: ["nearby", radiusKm, centre],
    async fetchPage(cursor): Promise<NearbyPage> {
      const reply = await currentApi().callPage(getNearby, { ...centre, radiusKm, cursor });
      // Only the last centre's results are kept, so the device holds no trail of where it has been.
      cache.removeQueries({
        queryKey: NEARBY_LISTS,
        type: "inactive",
        predicate: ({ queryKey }) => !isSameCentre(queryKey.at(-1), centre),
      });
      const { posts, ...rest } = reply.data;
      return { ...rest, centre, radiusKm, data: posts, nextCursor: reply.nextCursor };
    },
    meta: { home: true },
  });
}

function lastAnswerIn(cache: QueryClient): NearbyPage | undefined {
  const [newest] = cache
    .getQueryCache()
    .findAll({ queryKey: NEARBY_LISTS })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return newest && cache.getQueryData<InfiniteData<NearbyPage>>(newest.queryKey)?.pages[0];
}

/** The first page of the newest results on the device, wherever they were for. */
export function useLastAnswer(): NearbyPage | undefined {
  const cache = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) => cache.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => lastAnswerIn(cache));
}

export function usePlace(id: string): UseQueryResult<PlaceDetail> {
  return useQuery({
    queryKey: [...FROM_POSTS, "place", id],
    queryFn: () => currentApi().call(getPlace, { id }),
  });
}

export function usePlacePosts(id: string): Paged<Post> {
  return usePostList({
    queryKey: ["place", id],
    fetchPage: (cursor) => currentApi().callPage(getPlacePosts, { id, cursor }),
  });
}
