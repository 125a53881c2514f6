import { formatCaptureTime } from "@wayflag/contract/capture-time";
import { API_BASE } from "@wayflag/contract/endpoint";
import type { PostedPhoto } from "@wayflag/contract/travelogues";
import type { Caller, Context } from "@/core/context";
import { pageOf, timeCursor, type Page } from "@/core/paging";
import { issueFilePass } from "@/modules/auth/file-passes";
import { itemView } from "@/modules/media/views";
import { placeView } from "@/modules/places/views";
import { findPostedPhotos } from "./repository";

/** The builder needs all of a member's photos before it can propose trips. */
const PAGE_SIZE = 500;

export async function readPostedPhotos(
  context: Context,
  cursor: string | undefined,
  { viewer, origin }: Caller,
): Promise<Page<PostedPhoto[]>> {
  const rows = await findPostedPhotos(
    context.db,
    viewer.memberId,
    timeCursor(cursor),
    PAGE_SIZE + 1,
  );
  return pageOf(rows, ({ takenAt, item }) => [takenAt.getTime(), item.id], PAGE_SIZE).with(
    (shown) =>
      shown.map(({ post, item, takenAt, place }) => {
        const pass =
          post.visibility === "private" ? issueFilePass(context, viewer, post.id) : undefined;
        return {
          media: {
            ...itemView(item, `${origin}${API_BASE}/posts/${post.id}`, pass),
            takenAt: formatCaptureTime(takenAt.getTime(), item.capture?.utcOffsetMinutes ?? 0),
          },
          place: place && placeView(place),
          visibility: post.visibility,
        };
      }),
  );
}
