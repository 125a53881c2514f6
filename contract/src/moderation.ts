import { z } from "zod";
import { byId, cursor, endpoint, noData, noInput, recordId } from "./endpoint";
import { mediaItem } from "./media";
import { byline } from "./members";
import { byToken } from "./travelogues";

const reportKind = z.enum(["post", "comment", "message", "travelogue", "member"]);
export type ReportKind = z.infer<typeof reportKind>;

export const reportReason = z.enum([
  "spam",
  "harassment",
  "sexual",
  "violence",
  "privacy",
  "stolen",
  "other",
]);
export type ReportReason = z.infer<typeof reportReason>;

const verdict = z.enum(["dismiss", "remove", "suspend"]);
export type Verdict = z.infer<typeof verdict>;

/** What its reporter saw. It never says who they are. */
const report = z.object({
  id: z.string(),
  kind: reportKind,
  reason: reportReason,
  author: byline,
  text: z.string(),
  media: z.array(mediaItem),
  createdAt: z.string(),
});
export type Report = z.infer<typeof report>;

/** A member is null here once their account is deleted. */
const decision = z.object({
  id: z.string(),
  action: z.enum([...verdict.options, "reinstate"]),
  kind: reportKind,
  reason: reportReason.nullable(),
  moderator: byline.nullable(),
  author: byline.extend({ suspended: z.boolean() }).nullable(),
  createdAt: z.string(),
});
export type Decision = z.infer<typeof decision>;

const communityRules = z.object({
  rules: z.array(z.object({ title: z.string(), text: z.string() })),
  contactEmail: z.string(),
});
export type CommunityRules = z.infer<typeof communityRules>;

export const getRules = endpoint({
  method: "GET",
  path: "/rules",
  summary: "The community rules, and the operator's contact address",
  input: noInput,
  data: communityRules,
});

export const sendReport = endpoint({
  method: "POST",
  path: "/reports",
  summary: "Report something to the moderators",
  input: z.object({
    kind: reportKind,
    targetId: recordId,
    reason: reportReason,
    /** For a travelogue that the reporter reached by its secret link. */
    linkToken: byToken.shape.token.optional(),
  }),
  data: noData,
});

export const getReports = endpoint({
  method: "GET",
  path: "/reports",
  summary: "For moderators: the open reports, newest first",
  input: z.object({ cursor }),
  data: z.array(report),
});

export const decideReport = endpoint({
  method: "POST",
  path: "/reports/:id/decision",
  summary: "For moderators: dismiss a report, remove the content or suspend its author",
  input: byId.extend({ action: verdict }),
  data: noData,
});

export const getDecisions = endpoint({
  method: "GET",
  path: "/decisions",
  summary: "For moderators: what moderators have done, newest first",
  input: z.object({ cursor }),
  data: z.array(decision),
});

export const liftSuspension = endpoint({
  method: "DELETE",
  path: "/users/:id/suspension",
  summary: "For moderators: let a suspended member back in",
  input: byId,
  data: noData,
});
