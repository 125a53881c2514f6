import { z } from "zod";
import { endpoint } from "./endpoint";
import { LIMITS } from "./limits";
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
  summary: "Change your profile",
  input: z.object({ displayName, bio: typedText({ max: LIMITS.bio }) }).partial(),
  data: profile,
});
