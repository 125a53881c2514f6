import { useQuery } from "@tanstack/react-query";
import { getMemberCounts } from "@wayflag/contract/footprints";
import type { Counts } from "@/components/CounterTiles";
import { FROM_POSTS } from "@/features/posts/lib/cache";
import { currentApi } from "@/lib/space/current-space";

export function useMemberCounts(id: string): Counts | undefined {
  return useQuery({
    queryKey: [...FROM_POSTS, "counts", id],
    queryFn: () => currentApi().call(getMemberCounts, { id }),
  }).data;
}
