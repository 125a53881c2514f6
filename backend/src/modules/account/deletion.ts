import { setTimeout as pause } from "node:timers/promises";
import type { Context, Viewer } from "@/core/context";
import { inTransaction } from "@/core/database";
import { disownIds } from "@/core/repeatable-writes";
import { checkProof, type ProofFrom } from "@/modules/auth/credentials";
import { deleteMemberCodes, deleteMemberSessions } from "@/modules/auth/repository";
import { releaseAllMedia } from "@/modules/media/departure";
import { sweepUploads } from "@/modules/media/uploads";
import { deleteMember, lockMember } from "@/modules/members/repository";
import { uncountReactions } from "@/modules/posts/departure";

const WAIT_FOR_FILES_MS = 3000;

export async function eraseAccount(
  context: Context,
  proof: ProofFrom,
  viewer: Viewer,
): Promise<void> {
  await checkProof(context, proof, viewer);
  const { memberId } = viewer;
  const ended = await inTransaction(context.db, async (tx) => {
    // From here on, nothing new can refer to the member.
    await lockMember(tx, memberId, "update");
    const sessionIds = await deleteMemberSessions(tx, memberId);
    await deleteMemberCodes(tx, memberId);
    await uncountReactions(tx, memberId);
    await deleteMember(tx, memberId);
    await releaseAllMedia(tx, memberId);
    await disownIds(tx, memberId);
    return sessionIds;
  });
  context.sockets.closeSessions(ended);

  // Thousands of files take longer than the app waits. They are out of reach already, and the
  // scheduled sweep finishes whatever this one doesn't.
  const sweep = sweepUploads(context).catch((err: unknown) =>
    context.log.warn({ err }, "sweep failed"),
  );
  await Promise.race([sweep, pause(WAIT_FOR_FILES_MS, null, { ref: false })]);
}
