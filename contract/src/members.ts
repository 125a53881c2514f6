import { z } from "zod";
import { byId, cursor, endpoint, noData } from "./endpoint";
import { LIMITS } from "./limits";
import { storageKey } from "./media";
import { typedText } from "./text";

export const displayName = typedText({
  max: LIMITS.displayName,
  required: "Enter a name.",
  singleLine: true,
});

/** A member as shown beside what they wrote. */
export const byline = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Byline = z.infer<typeof byline>;

export const profile = byline.extend({ bio: z.string(), createdAt: z.string() });
export type Profile = z.infer<typeof profile>;

export const editProfile = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change your profile. `avatarKey` is an upload's key, or null for no avatar",
  input: z
    .object({ displayName, bio: typedText({ max: LIMITS.bio }), avatarKey: storageKey.nullable() })
    .partial(),
  data: profile,
});

const sharedProfile = profile.extend({ url: z.string() });
export type SharedProfile = z.infer<typeof sharedProfile>;

export const getProfile = endpoint({
  method: "GET",
  path: "/users/:id",
  summary: "A member's profile, with the link to it",
  input: byId,
  data: sharedProfile,
});

export const blockMember = endpoint({
  method: "PUT",
  path: "/users/:id/block",
  summary: "Block a member. Neither of you then sees the other",
  input: byId,
  data: noData,
});

export const unblockMember = endpoint({
  ...blockMember,
  method: "DELETE",
  summary: "Take your block back",
});

export const getBlocked = endpoint({
  method: "GET",
  path: "/me/blocks",
  summary: "The members that you have blocked, latest first",
  input: z.object({ cursor }),
  data: z.array(byline),
});
