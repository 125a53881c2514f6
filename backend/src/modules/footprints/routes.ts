import { getFootprints, getMemberCounts, getPostsAtFlags } from "@wayflag/contract/footprints";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { readFootprints, readMemberCounts, readPostsAtFlags } from "./service";

export function footprintRoutes(api: Api, context: Context): void {
  api.serve(getFootprints, (_, { viewer }) => readFootprints(context, viewer));
  api.serve(getPostsAtFlags, (input, caller) => readPostsAtFlags(context, input, caller));
  api.serve(getMemberCounts, ({ id }, { viewer }) => readMemberCounts(context, id, viewer));
}
