import { API_BASE } from "@wayflag/contract/endpoint";
import type { PostedPhoto } from "@wayflag/contract/travelogues";
import type { Caller, Context } from "@/core/context";
import { pageOf, timeCursor, type Page } from "@/core/paging";
import { issueFilePass } from "@/modules/auth/file-passes";
import { itemView } from "@/modules/media/views";
import { placeView } from "@/modules/places/views";
import { findPostedPhotos, PHOTOS_PER_PAGE } from "./repository";

export async function readPostedPhotos(
  context: Context,
  cursor: string | undefined,
  { viewer, origin }: Caller,
): Promise<Page<PostedPhoto[]>> {
  const rows = await findPostedPhotos(context.db, {
    viewerId: viewer.memberId,
    ...timeCursor(cursor),
  });
  const page = pageOf(rows, ({ item }) => [item.capture?.takenAtMs ?? 0, item.id], PHOTOS_PER_PAGE);
  return page.with((shown) =>
    shown.map(({ postId, visibility, item, place }) => {
      const pass = visibility === "private" ? issueFilePass(context, viewer, postId) : undefined;
      const media = itemView(item, `${origin}${API_BASE}/posts/${postId}`, pass);
      return {
        media: Object.assign(media, { takenAt: media.takenAt ?? "" }),
        place: place && placeView(place),
        visibility,
      };
    }),
  );
}
