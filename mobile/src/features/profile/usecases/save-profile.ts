import type { z } from "zod";
import { editProfile } from "@wayflag/contract/members";
import { pickFiles } from "@/features/library/usecases/pick-files";
import { scalePicture } from "@/lib/device/pictures";
import { updateAccount } from "@/lib/sign-in";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast } from "@/lib/toast";

const AVATAR_SIDE = 720;

/** Gives the URI of a small copy without metadata, or nothing if no usable photo was picked. */
export async function pickAvatar(): Promise<string | undefined> {
  const [file] = await pickFiles(1);
  try {
    return file && (await scalePicture(file.uri, AVATAR_SIDE)).uri;
  } catch {
    showToast("That file can't be opened as a photo. Try another.");
    return undefined;
  }
}

/** `avatarUri` is a picked photo, null to remove the avatar, or undefined to keep it. */
export async function saveProfile(
  { api, cache, signal }: MemberSpace,
  words: z.output<typeof editProfile.input>,
  avatarUri: string | null | undefined,
): Promise<void> {
  const avatarKey =
    avatarUri && (await api.upload({ uri: avatarUri, signal, onProgress: () => undefined }));
  updateAccount({ ...(await api.call(editProfile, { ...words, avatarKey })), needsName: false });
  // The name and the avatar stand beside every post and comment.
  void cache.invalidateQueries();
}
