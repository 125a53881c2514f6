import { sql } from "drizzle-orm";
import { ALONE, givenViewer, listQuery } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { beforeCursor, newestPage, type TimeCursor } from "@/core/paging";
import { mediaItems } from "@/modules/media/models";
import { shownItem, type ShownItem } from "@/modules/media/repository";
import { shownPlaceOf, type ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import type { PostRow } from "@/modules/posts/repository";

/** The builder needs all of a member's photos before it can propose trips. */
export const PHOTOS_PER_PAGE = 500;

interface PostedPhotoRow extends Pick<PostRow, "visibility"> {
  postId: string;
  item: ShownItem;
  place: ShownPlace | null;
}

const byCapture = { createdAt: mediaItems.takenAt, id: mediaItems.id };

export const findPostedPhotos = listQuery<TimeCursor & { viewerId: string }, PostedPhotoRow>(
  "posted_photos",
  pack({
    postId: posts.id,
    visibility: posts.visibility,
    item: shownItem(givenViewer),
    place: shownPlaceOf(posts.placeId),
  }).allFrom(sql`
    ${mediaItems} join ${posts} on ${posts.id} = ${mediaItems.holderId}
    where ${mediaItems.ownerId} = ${givenViewer} and ${mediaItems.type} = 'photo'
      and ${posts.status} = 'published' and ${beforeCursor(byCapture)}
    order by ${newestPage(byCapture, sql.raw(`limit (select ${PHOTOS_PER_PAGE + 1})`))}`),
  ALONE,
);
