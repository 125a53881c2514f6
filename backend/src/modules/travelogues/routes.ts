import { z } from "zod";
import { byId, recordId } from "@wayflag/contract/endpoint";
import { getOwnItem, rendition } from "@wayflag/contract/media";
import {
  byToken,
  createTravelogue,
  deleteTravelogue,
  editTravelogue,
  getMemberTravelogues,
  getPhotoUses,
  getPostedPhotos,
  getTravelogue,
  makeLink,
  openLink,
  plantFlag,
  revokeLink,
} from "@wayflag/contract/travelogues";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { findPhotoUses } from "./blocks/repository";
import { flagPlace } from "./flags";
import { endLink, ensureLink, locateLinkedFile, previewLinked, readLinked } from "./links";
import { readOwnItem } from "./own-item/service";
import { readPostedPhotos } from "./posted-photos/service";
import { locateTravelogueFile, readMemberTravelogues, requireTravelogue } from "./reading";
import { changeTravelogue, makeTravelogue, removeOwnTravelogue } from "./writing";

const oneCopy = { mediaId: recordId, name: rendition };

export function travelogueRoutes(api: Api, context: Context): void {
  api.serve(createTravelogue, (input, caller) => makeTravelogue(context, input, caller));
  api.serve(getTravelogue, ({ id }, caller) => requireTravelogue(context, id, caller));
  api.serve(editTravelogue, (input, caller) => changeTravelogue(context, input, caller));
  api.serve(deleteTravelogue, ({ id }, { viewer }) => removeOwnTravelogue(context, id, viewer));
  api.serve(getMemberTravelogues, (input, caller) => readMemberTravelogues(context, input, caller));
  api.serveFile(
    {
      path: "/travelogues/:id/media/:mediaId/:name",
      summary: "One copy of a travelogue's photo",
      input: byId.extend({ ...oneCopy, pass: z.string().optional() }),
    },
    (input) => locateTravelogueFile(context, input),
  );

  api.serve(getPostedPhotos, ({ cursor }, caller) => readPostedPhotos(context, cursor, caller));
  api.serve(getOwnItem, ({ id }, caller) => readOwnItem(context, id, caller));
  api.serve(getPhotoUses, ({ id }, { viewer }) => findPhotoUses(context.db, id, viewer.memberId));
  api.serve(plantFlag, (input, caller) => flagPlace(context, input, caller));

  api.serve(makeLink, ({ id }, { viewer }) => ensureLink(context, id, viewer));
  api.serve(revokeLink, ({ id }, { viewer }) => endLink(context, id, viewer));
  api.serveOpen(openLink, ({ token }, { origin }) => readLinked(context, token, origin));
  api.servePage("/t/:token", byToken, ({ token }) => previewLinked(context, token));
  api.serveFile(
    {
      path: "/links/:token/media/:mediaId/:name",
      summary: "One copy of a photo behind a secret link",
      input: byToken.extend(oneCopy),
    },
    (input) => locateLinkedFile(context, input),
  );
}
