import type { z } from "zod";
import { API_BASE } from "@wayflag/contract/endpoint";
import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Rendition } from "@wayflag/contract/media";
import type { Report, sendReport } from "@wayflag/contract/moderation";
import type { Caller, Context, Viewer } from "@/core/context";
import { timeCursor, timePageOf, type Page } from "@/core/paging";
import { filePassHolder, issueFilePass } from "@/modules/auth/file-passes";
import { itemFile } from "@/modules/media/items";
import { itemView } from "@/modules/media/views";
import { bylineView } from "@/modules/members/views";
import { isModerator, requireModerator } from "./moderators";
import { REPORTABLES } from "./reportables";
import { findReportedItem, findReportPage, insertReport } from "./repository";

export async function fileReport(
  { db }: Context,
  { linkToken, ...report }: z.output<typeof sendReport.input>,
  { memberId }: Viewer,
): Promise<void> {
  const sighting = { id: report.targetId, viewerId: memberId, linkToken };
  const evidence = await REPORTABLES[report.kind].witness(db, sighting);
  if (!evidence) throw notFound(report.kind);
  if (evidence.authorId === memberId)
    throw new Refusal("invalid_input", "You can't report yourself.");
  await insertReport(db, { ...report, ...evidence, reporterId: memberId });
}

export async function readReports(
  context: Context,
  cursor: string | undefined,
  { viewer, origin }: Caller,
): Promise<Page<Report[]>> {
  await requireModerator(context.db, viewer);
  const rows = await findReportPage(context.db, {
    viewerId: viewer.memberId,
    ...timeCursor(cursor),
  });
  return timePageOf(rows).with((shown) =>
    shown.map((row) => {
      const pass = issueFilePass(context, viewer, row.id);
      return {
        ...row,
        author: bylineView(row.author, origin),
        media: row.media.map((item) =>
          itemView(item, `${origin}${API_BASE}/reports/${row.id}`, pass),
        ),
        createdAt: row.createdAt.toISOString(),
      };
    }),
  );
}

export async function locateReportedFile(
  context: Context,
  { name, pass, ...item }: { id: string; mediaId: string; name: Rendition; pass?: string },
): Promise<string> {
  const moderatorId = await filePassHolder(context, pass, item.id);
  if (!moderatorId || !(await isModerator(context.db, moderatorId))) throw notFound("file");
  return itemFile(context, await findReportedItem(context.db, { ...item, moderatorId }), name);
}
