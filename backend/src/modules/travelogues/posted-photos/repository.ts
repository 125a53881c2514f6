import { and, desc, eq, isNotNull } from "drizzle-orm";
import type { Database } from "@/core/database";
import { pack } from "@/core/packing";
import { beforeCursor, type TimeCursor } from "@/core/paging";
import { mediaItems } from "@/modules/media/models";
import { shownItem, type ShownItem } from "@/modules/media/repository";
import { places } from "@/modules/places/models";
import { placeColumns, type ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import type { PostRow } from "@/modules/posts/repository";

interface PostedPhotoRow {
  post: Pick<PostRow, "id" | "visibility">;
  item: ShownItem;
  takenAt: Date;
  place: ShownPlace | null;
}

export function findPostedPhotos(
  db: Database,
  ownerId: string,
  before: TimeCursor,
  most: number,
): Promise<PostedPhotoRow[]> {
  return db
    .select({
      post: { id: posts.id, visibility: posts.visibility },
      item: shownItem(ownerId).column,
      takenAt: mediaItems.takenAt,
      place: pack(placeColumns).nullUnless(isNotNull(places.id)).column,
    })
    .from(mediaItems)
    .innerJoin(posts, eq(posts.id, mediaItems.holderId))
    .leftJoin(places, eq(places.id, posts.placeId))
    .where(
      and(
        eq(mediaItems.ownerId, ownerId),
        eq(mediaItems.type, "photo"),
        eq(posts.status, "published"),
        beforeCursor({ createdAt: mediaItems.takenAt, id: mediaItems.id }),
      ),
    )
    .orderBy(desc(mediaItems.takenAt), desc(mediaItems.id))
    .limit(most)
    .execute(before);
}
