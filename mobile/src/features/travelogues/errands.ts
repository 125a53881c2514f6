import { z } from "zod";
import { errand } from "@/lib/outbox/errand";
import { travelogueDraft } from "./lib/travelogue-draft";

const laneOf = (travelogueId: string): string => `travelogue ${travelogueId}`;

export const sendTravelogue = errand({
  kind: "send-travelogue",
  payload: z.object({ draft: travelogueDraft, editId: z.string() }),
  lane: ({ draft }) => laneOf(draft.id),
  subject: ({ draft }) => draft.id,
});

/** Turns a travelogue private, on whatever version it has. */
export const hideTravelogue = errand({
  kind: "hide-travelogue",
  payload: z.object({ id: z.string(), editId: z.string() }),
  lane: ({ id }) => laneOf(id),
});

export const removeTravelogue = errand({
  kind: "remove-travelogue",
  payload: z.object({ id: z.string() }),
  lane: ({ id }) => laneOf(id),
});

export const sendFlag = errand({
  kind: "send-flag",
  payload: z.object({ travelogueId: z.string(), id: z.string(), placeId: z.string() }),
  lane: ({ travelogueId }) => laneOf(travelogueId),
});
