import { z } from "zod";
import { byId, cursor, endpoint, noData, recordId, revision } from "./endpoint";
import { LIMITS } from "./limits";
import { mediaItem, newPhoto } from "./media";
import { byline } from "./members";
import { place, placeChoice, placeId } from "./places";
import { post, visibility } from "./posts";
import { typedText } from "./text";
import { travelRoute } from "./travel-route";

const travelogueStatus = z.enum(["draft", "published"]);
export type TravelogueStatus = z.infer<typeof travelogueStatus>;

export const travelogueTitle = typedText({
  max: LIMITS.travelogueTitle,
  required: "Give it a title.",
  singleLine: true,
});
export const travelogueText = typedText({ max: LIMITS.travelogueText });

const newBlock = z.discriminatedUnion("kind", [
  placeChoice.extend({ kind: z.literal("photo"), mediaId: recordId }),
  z.object({ kind: z.literal("text"), text: travelogueText }),
]);
export type NewBlock = z.infer<typeof newBlock>;

export const TOO_MANY_BLOCKS = `A travelogue takes at most ${LIMITS.travelogueBlocks} photos and texts.`;

const content = z.object({
  title: travelogueTitle,
  visibility,
  status: travelogueStatus,
  blocks: z.array(newBlock).min(1, "Add a photo.").max(LIMITS.travelogueBlocks, TOO_MANY_BLOCKS),
  /** The photos in `blocks` that are not on the server yet. */
  media: z.array(newPhoto).max(LIMITS.travelogueBlocks, TOO_MANY_BLOCKS).optional(),
  /** False leaves out the route of a travelogue that stays within one place. */
  showsWalk: z.boolean().optional(),
});
export type TravelogueContent = z.infer<typeof content>;

const photoBlock = z.object({
  kind: z.literal("photo"),
  mediaId: z.string(),
  media: mediaItem,
  placeId: z.string().nullable(),
  place: place.nullable(),
  /** The local day where it was taken. */
  day: z.string(),
  /** Only the author gets this. */
  fromPrivatePost: z.boolean().optional(),
});
export type PhotoBlock = z.infer<typeof photoBlock>;

const block = z.discriminatedUnion("kind", [
  photoBlock,
  z.object({ kind: z.literal("text"), text: z.string() }),
]);
export type Block = z.infer<typeof block>;

const travelogueSummary = z.object({
  id: z.string(),
  title: z.string(),
  visibility,
  status: travelogueStatus,
  /** These three are null once all of its photos have been deleted with their posts. */
  cover: mediaItem.nullable(),
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  placeCount: z.number(),
  updatedAt: z.string(),
});
export type TravelogueSummary = z.infer<typeof travelogueSummary>;

const link = z.object({ token: z.string(), url: z.string() });
export type SecretLink = z.infer<typeof link>;

const travelogue = travelogueSummary.extend({
  author: byline,
  blocks: z.array(block),
  route: travelRoute,
  showsWalk: z.boolean(),
  version: z.number(),
  /** Only the author gets these two. */
  link: link.nullish(),
  unflaggedPlaceIds: z.array(z.string()).optional(),
});
export type Travelogue = z.infer<typeof travelogue>;

export const createTravelogue = endpoint({
  method: "POST",
  path: "/travelogues",
  summary: "Make a travelogue",
  input: content.extend({ id: recordId }),
  data: travelogue,
});

export const getTravelogue = endpoint({
  method: "GET",
  path: "/travelogues/:id",
  summary: "One travelogue",
  input: byId,
  data: travelogue,
});

export const editTravelogue = endpoint({
  method: "PATCH",
  path: "/travelogues/:id",
  summary: "Change a travelogue. `blocks` is the whole new list",
  input: content.partial().extend({ id: recordId, ...revision.shape }),
  data: travelogue,
});

export const deleteTravelogue = endpoint({
  method: "DELETE",
  path: "/travelogues/:id",
  summary: "Delete a travelogue and its own photos. Posts keep theirs",
  input: byId,
  data: noData,
});

export const getMemberTravelogues = endpoint({
  method: "GET",
  path: "/users/:id/travelogues",
  summary: "A member's travelogues, newest first",
  input: byId.extend({ cursor }),
  data: z.array(travelogueSummary),
});

export const makeLink = endpoint({
  method: "POST",
  path: "/travelogues/:id/link",
  summary: "Get the travelogue's secret link, making one if it has none",
  input: byId,
  data: link,
});

export const revokeLink = endpoint({
  method: "DELETE",
  path: "/travelogues/:id/link",
  summary: "End the secret link",
  input: byId,
  data: noData,
});

export const byToken = z.object({
  token: z.string().regex(/^[\w-]+$/, "This isn't a link's token."),
});

export const openLink = endpoint({
  method: "GET",
  path: "/links/:token",
  summary: "The travelogue behind a secret link",
  input: byToken,
  data: travelogue,
});

export const plantFlag = endpoint({
  method: "POST",
  path: "/travelogues/:travelogueId/flags",
  summary: "Make a private post from the travelogue's first photo at a place",
  input: z.object({ travelogueId: recordId, id: recordId, placeId }),
  data: post,
});

const postedPhoto = z.object({
  media: mediaItem.required({ takenAt: true }),
  place: place.nullable(),
  visibility,
});
export type PostedPhoto = z.infer<typeof postedPhoto>;

export const getPostedPhotos = endpoint({
  method: "GET",
  path: "/me/photos",
  summary: "The photos of your posts, 500 a page, latest capture first",
  input: z.object({ cursor }),
  data: z.array(postedPhoto),
});

const photoUse = z.object({
  id: z.string(),
  title: z.string(),
  /** True when it is public or has a secret link. */
  shared: z.boolean(),
  mediaIds: z.array(z.string()),
});
export type PhotoUse = z.infer<typeof photoUse>;

export const getPhotoUses = endpoint({
  method: "GET",
  path: "/posts/:id/travelogues",
  summary: "Your travelogues that show photos of this post",
  input: byId,
  data: z.array(photoUse),
});
