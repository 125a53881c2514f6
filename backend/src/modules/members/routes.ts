import { notFound } from "@wayflag/contract/errors";
import { editProfile } from "@wayflag/contract/members";
import type { Context } from "@/core/context";
import type { Api } from "@/http/api";
import { updateMember } from "./repository";
import { profileView } from "./views";

export function memberRoutes(api: Api, { db }: Context): void {
  api.serve(editProfile, async (changes, { viewer, origin }) => {
    const row = await updateMember(db, viewer.memberId, changes);
    if (!row) throw notFound("member");
    return profileView(row, origin);
  });
}
