import { getNearby, getPlace, getPlacePosts } from "@wayflag/contract/nearby";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { readPlace, readPlacePosts } from "./place-page/service";
import { readNearby } from "./service";

export function nearbyRoutes(api: Api, context: Context): void {
  api.serve(getNearby, (input, caller) => readNearby(context, input, caller));
  api.serve(getPlace, ({ id }, { viewer }) => readPlace(context, id, viewer));
  api.serve(getPlacePosts, (input, caller) => readPlacePosts(context, input, caller));
}
