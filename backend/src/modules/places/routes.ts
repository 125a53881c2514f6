import { reversePlace, searchPlaces } from "@wayflag/contract/places";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { searchByName } from "./search/service";
import { nameThePosition } from "./service";

export function placeRoutes(api: Api, { db }: Context): void {
  api.serve(reversePlace, (at) => nameThePosition(db, at));
  api.serve(searchPlaces, ({ q, ...near }) => searchByName(db, q, near));
}
