import { useEffect } from "react";
import { usePlaceAt } from "@/features/places/queries";
import { useMember } from "@/lib/space/hooks";
import { toastFailure } from "@/lib/toast";
import {
  photosOf,
  TRAVELOGUE_DRAFTS,
  type DraftBlock,
  type TravelogueDraft,
} from "../lib/travelogue-draft";

/** Names the ticked photos' positions one after another. What is left at Publish, the server names. */
export function usePlaceNames({ id, blocks }: TravelogueDraft): void {
  const drafts = useMember().space.collection(TRAVELOGUE_DRAFTS);
  const position =
    photosOf(blocks).find((photo) => photo.place === undefined)?.position ?? undefined;
  const place = usePlaceAt(position).data?.place;

  useEffect(() => {
    if (!place || !position) return;
    const named = (block: DraftBlock): DraftBlock =>
      block.kind === "photo" &&
      block.place === undefined &&
      block.position?.lat === position.lat &&
      block.position.lng === position.lng
        ? { ...block, place }
        : block;
    toastFailure(drafts.update(id, (draft) => ({ blocks: draft.blocks.map(named) })));
  }, [drafts, id, place, position]);
}
