import { z } from "zod";
import { byId, recordId } from "@wayflag/contract/endpoint";
import { rendition } from "@wayflag/contract/media";
import {
  decideReport,
  getDecisions,
  getReports,
  getRules,
  liftSuspension,
  sendReport,
} from "@wayflag/contract/moderation";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { decide, readDecisions, reinstate } from "./decisions";
import { fileReport, locateReportedFile, readReports } from "./reports";
import { communityRules } from "./rules";

export function moderationRoutes(api: Api, context: Context): void {
  api.serveOpen(getRules, async () => communityRules(context.settings));
  api.serve(sendReport, (input, { viewer }) => fileReport(context, input, viewer));

  api.serve(getReports, ({ cursor }, caller) => readReports(context, cursor, caller));
  api.serve(decideReport, (input, { viewer }) => decide(context, input, viewer));
  api.serve(getDecisions, ({ cursor }, caller) => readDecisions(context, cursor, caller));
  api.serve(liftSuspension, ({ id }, { viewer }) => reinstate(context, id, viewer));
  api.serveFile(
    {
      path: "/reports/:id/media/:mediaId/:name",
      summary: "For moderators: one copy of a reported photo or video, while its report is open",
      input: byId.extend({ mediaId: recordId, name: rendition, pass: z.string().optional() }),
    },
    (input) => locateReportedFile(context, input),
  );
}
