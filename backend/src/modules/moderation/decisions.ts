import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Decision, Verdict } from "@wayflag/contract/moderation";
import type { Caller, Context, Viewer } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { timeCursor, timePageOf, type Page } from "@/core/paging";
import { deleteMemberSessions } from "@/modules/auth/repository";
import { sweepUploads } from "@/modules/media/uploads";
import { lockMember, updateMember } from "@/modules/members/repository";
import { bylineView } from "@/modules/members/views";
import { requireModerator } from "./moderators";
import { REPORTABLES, type AfterCommit } from "./reportables";
import { closeReports, findDecisionPage, insertDecision } from "./repository";

async function suspend(tx: Queries, id: string): Promise<AfterCommit> {
  const { isModerator, suspendedAt } = await lockMember(tx, id);
  if (isModerator)
    throw new Refusal("forbidden", "A moderator can't be suspended. Tell the operator.");
  await updateMember(tx, id, { suspendedAt: suspendedAt ?? new Date() });
  const ended = await deleteMemberSessions(tx, id);
  return ({ sockets }) => sockets.closeSessions(ended);
}

export async function decide(
  context: Context,
  { id: reportId, action }: { id: string; action: Verdict },
  viewer: Viewer,
): Promise<void> {
  await requireModerator(context.db, viewer);
  const moderatorId = viewer.memberId;
  const afterCommit = await inTransaction(context.db, async (tx) => {
    const report = await closeReports(tx, reportId, moderatorId);
    if (!report) throw notFound("report");
    const { kind, reason, authorId, targetId } = report;
    await insertDecision(tx, { moderatorId, reportId, action, kind, reason, authorId });
    if (action === "remove") return REPORTABLES[kind].remove(tx, { id: targetId, authorId });
    if (action === "suspend") return suspend(tx, authorId);
  });
  afterCommit?.(context);
  if (action === "remove") await sweepUploads(context);
}

export async function reinstate({ db }: Context, id: string, viewer: Viewer): Promise<void> {
  await requireModerator(db, viewer);
  await inTransaction(db, async (tx) => {
    if (!(await lockMember(tx, id)).suspendedAt) return;
    await updateMember(tx, id, { suspendedAt: null });
    await insertDecision(tx, {
      moderatorId: viewer.memberId,
      authorId: id,
      action: "reinstate",
      kind: "member",
    });
  });
}

export async function readDecisions(
  { db }: Context,
  cursor: string | undefined,
  { viewer, origin }: Caller,
): Promise<Page<Decision[]>> {
  await requireModerator(db, viewer);
  return timePageOf(await findDecisionPage(db, timeCursor(cursor))).with((shown) =>
    shown.map(({ moderator, author, ...row }) => ({
      ...row,
      moderator: moderator && bylineView(moderator, origin),
      author: author && { ...bylineView(author, origin), suspended: author.suspendedAt !== null },
      createdAt: row.createdAt.toISOString(),
    })),
  );
}
