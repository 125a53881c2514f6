import { byId } from "@wayflag/contract/endpoint";
import { storageKey } from "@wayflag/contract/media";
import {
  blockMember,
  editProfile,
  getBlocked,
  getProfile,
  unblockMember,
} from "@wayflag/contract/members";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { deleteBlock } from "./blocks/repository";
import { block, readBlocked } from "./blocks/service";
import { changeProfile, locateAvatar, readProfile } from "./service";

export function memberRoutes(api: Api, context: Context): void {
  api.serve(getProfile, ({ id }, caller) => readProfile(context, id, caller));
  api.serve(editProfile, (changes, caller) => changeProfile(context, changes, caller));
  api.serveFile(
    {
      path: "/users/:id/avatar/:key",
      summary: "A member's avatar",
      input: byId.extend({ key: storageKey }),
    },
    ({ id, key }) => locateAvatar(context, id, key),
  );

  api.serve(getBlocked, ({ cursor }, caller) => readBlocked(context, cursor, caller));
  api.serve(blockMember, ({ id }, { viewer }) => block(context, id, viewer));
  api.serve(unblockMember, ({ id }, { viewer }) => deleteBlock(context.db, viewer.memberId, id));
}
