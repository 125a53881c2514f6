import type { Context } from "@wayflag/backend/core/context";
import { markEmailConfirmed } from "@wayflag/backend/modules/auth/repository";
import { deliver, markReadThrough } from "@wayflag/backend/modules/messages/writing";
import { setModerator } from "@wayflag/backend/modules/moderation/moderators";
import { fileReport } from "@wayflag/backend/modules/moderation/reports";
import { writeComment } from "@wayflag/backend/modules/posts/comments/service";
import { readFeed } from "@wayflag/backend/modules/posts/reading";
import { demoId, type Cast } from "./cast";
import { DEMO_MEMBERS, DEMO_MODERATOR } from "./members";

/** By the members' numbers. A reply shows that what came before it was read. */
const MESSAGES: { from: number; to: number; text: string; card?: boolean; reply?: boolean }[] = [
  { from: 0, to: 3, text: "Do you carry a tripod for your night shots?" },
  { from: 3, to: 0, text: "Never. A railing and the 3 s timer do the job.", reply: true },
  { from: 0, to: 3, text: "Good trick, thank you.", reply: true },
  { from: 2, to: 0, text: "We leave on Friday. Anything we shouldn't miss?" },
  { from: 0, to: 1, text: "This is the spot I told you about.", card: true },
  { from: 1, to: 0, text: "Oh, that is lovely. Was it crowded?", reply: true },
  {
    from: 0,
    to: 1,
    text: "Not before eight. Take the first bus and bring a warm layer.",
    reply: true,
  },
  { from: 1, to: 0, text: "First bus it is!", reply: true },
];

/** Conversations, the moderator, and one report for their queue. */
export async function seedPeople(context: Context, cast: Cast): Promise<void> {
  for (const [number, { email }] of DEMO_MEMBERS.entries())
    await markEmailConfirmed(context.db, cast(number).viewer.memberId, email);
  await setModerator(context.db, DEMO_MODERATOR.email, true);

  const feed = (await readFeed(context, undefined, cast(0))).data;
  for (const [number, { from, to, text, card, reply }] of MESSAGES.entries()) {
    const { viewer } = cast(from);
    const { id, conversationId } = await deliver(
      context,
      {
        id: demoId("message", number),
        recipientId: cast(to).viewer.memberId,
        text,
        postId: card ? feed[0]?.id : null,
      },
      viewer,
    );
    if (reply) await markReadThrough(context, { id: conversationId, messageId: id }, viewer);
  }

  const postId = feed.at(-1)?.id;
  if (!postId) return;
  const text = "Cheap flights and hotels! Message me today for 80% off.";
  const spam = await writeComment(context, { id: demoId("spam"), postId, text }, cast(3));
  await fileReport(context, { kind: "comment", targetId: spam.id, reason: "spam" }, cast(1).viewer);
}
