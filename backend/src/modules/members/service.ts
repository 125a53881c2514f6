import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Profile, SharedProfile } from "@wayflag/contract/members";
import type { Caller, Context } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { itemFile } from "@/modules/media/items";
import { markClaimed, releaseUploads } from "@/modules/media/repository";
import { sweepUploads } from "@/modules/media/uploads";
import { findVisibleMember, lockMember, updateMember, type MemberRow } from "./repository";
import { profileView } from "./views";

type ProfileChanges = Partial<Pick<MemberRow, "displayName" | "bio" | "avatarKey">>;

export async function readProfile(
  { db, settings }: Context,
  id: string,
  { viewer, origin }: Caller,
): Promise<SharedProfile> {
  const member = await findVisibleMember(db, id, viewer.memberId);
  if (!member) throw notFound("member");
  return { ...profileView(member, origin), url: `${settings.PUBLIC_URL}/members/${id}` };
}

/** The caller runs `sweepUploads` after the transaction. */
export async function writeProfile(
  tx: Queries,
  id: string,
  changes: ProfileChanges,
): Promise<MemberRow> {
  const before = await lockMember(tx, id);
  const { avatarKey = before.avatarKey } = changes;
  if (avatarKey && avatarKey !== before.avatarKey) {
    const [upload] = await markClaimed(tx, id, [avatarKey]);
    if (upload?.type !== "photo")
      throw new Refusal("upload_missing", "This photo isn't among your unused uploads.");
  }
  if (before.avatarKey && before.avatarKey !== avatarKey)
    await releaseUploads(tx, [before.avatarKey]);
  return (await updateMember(tx, id, changes)) ?? before;
}

export async function changeProfile(
  context: Context,
  changes: ProfileChanges,
  { viewer, origin }: Caller,
): Promise<Profile> {
  const member = await inTransaction(context.db, (tx) =>
    writeProfile(tx, viewer.memberId, changes),
  );
  if (changes.avatarKey !== undefined) await sweepUploads(context);
  return profileView(member, origin);
}

export async function locateAvatar(context: Context, id: string, key: string): Promise<string> {
  const member = await findVisibleMember(context.db, id, null);
  if (member?.avatarKey !== key) throw notFound("file");
  return itemFile(context, { type: "photo", storageKey: key }, "thumbnail.webp");
}
