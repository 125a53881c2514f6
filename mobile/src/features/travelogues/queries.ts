import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  getMemberTravelogues,
  getPostedPhotos,
  getTravelogue,
  openLink,
  type PostedPhoto,
  type Travelogue,
  type TravelogueSummary,
} from "@wayflag/contract/travelogues";
import { FROM_POSTS } from "@/features/posts/lib/cache";
import { guestApi } from "@/lib/api/connect";
import { usePaged, type Paged } from "@/lib/cache/use-paged";
import type { Entry } from "@/lib/outbox/errand";
import { currentApi } from "@/lib/space/current-space";
import { useCollection, useMember, useQueued } from "@/lib/space/hooks";
import { removeTravelogue, sendTravelogue } from "./errands";
import { TRAVELOGUE_LISTS, travelogueKey } from "./lib/keys";
import { TRAVELOGUE_DRAFTS, type TravelogueDraft } from "./lib/travelogue-draft";

export function useTravelogues(memberId: string): Paged<TravelogueSummary> {
  const list = usePaged({
    queryKey: [...TRAVELOGUE_LISTS, memberId],
    fetchPage: (cursor) => currentApi().callPage(getMemberTravelogues, { id: memberId, cursor }),
  });
  const deleted = useQueued(removeTravelogue).flatMap(({ payload, failed }) =>
    failed ? [] : payload.id,
  );
  return { ...list, items: list.items.filter(({ id }) => !deleted.includes(id)) };
}

export function useTravelogue(id: string): UseQueryResult<Travelogue> {
  return useQuery({
    queryKey: travelogueKey(id),
    queryFn: () => currentApi().call(getTravelogue, { id }),
    staleTime: 1000,
  });
}

export function useLinkedTravelogue(token: string): UseQueryResult<Travelogue> {
  // Not kept on the device, since the link can be revoked.
  return useQuery({
    queryKey: ["link", token],
    queryFn: () => guestApi.call(openLink, { token }),
    meta: { fleeting: true },
  });
}

async function fetchPostedPhotos(cursor?: string): Promise<PostedPhoto[]> {
  const { data, nextCursor } = await currentApi().callPage(getPostedPhotos, { cursor });
  return nextCursor ? data.concat(await fetchPostedPhotos(nextCursor)) : data;
}

export function usePostedPhotos(): UseQueryResult<PostedPhoto[]> {
  return useQuery({
    queryKey: [...FROM_POSTS, "posted-photos"],
    queryFn: () => fetchPostedPhotos(),
  });
}

/** The drafts on this device, latest change first. */
function useTravelogueDrafts(): TravelogueDraft[] {
  const drafts = [...useCollection(TRAVELOGUE_DRAFTS).items.values()];
  return drafts
    .filter(({ changedAt }) => changedAt)
    .sort((a, b) => Number(b.changedAt) - Number(a.changedAt));
}

/** The travelogue's entry in the outbox, while it has one. */
export function useSending(id: string): Entry | undefined {
  return useQueued(sendTravelogue).find(({ subject }) => subject === id);
}

/** The member's drafts, then their travelogues. A draft stands in for the travelogue that it changes. */
export function useOwnTravelogues(): Paged<TravelogueDraft | TravelogueSummary, unknown> {
  const list = useTravelogues(useMember().account.id);
  const drafts = useTravelogueDrafts();
  return {
    ...list,
    items: [...drafts, ...list.items.filter(({ id }) => !drafts.some((draft) => draft.id === id))],
  };
}
