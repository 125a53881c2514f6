import { z } from "zod";
import { byline, type Byline } from "@wayflag/contract/members";
import { memberLane } from "@/features/safety/lib/lane";
import { newId } from "@/lib/ids";
import { errand } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";

const letter = z.object({
  id: z.string(),
  /** Whole, so that a first message can be listed before the server has it. */
  recipient: byline,
  text: z.string().nullable(),
  postId: z.string().nullable(),
});
export type Letter = z.infer<typeof letter>;

export const deliverMessage = errand({
  kind: "send-message",
  payload: letter,
  lane: ({ recipient }) => memberLane(recipient.id),
});

export function queueMessage(
  { outbox }: MemberSpace,
  recipient: Byline,
  { text = null, postId = null }: Partial<Pick<Letter, "text" | "postId">>,
): Promise<void> {
  return outbox.add(deliverMessage, { id: newId(), recipient, text, postId });
}
