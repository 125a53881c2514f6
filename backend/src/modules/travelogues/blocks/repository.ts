import { and, eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Visibility } from "@wayflag/contract/posts";
import type { PhotoUse } from "@wayflag/contract/travelogues";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { pack } from "@/core/packing";
import { mediaItems } from "@/modules/media/models";
import { shownItem, type ItemRow, type ShownItem } from "@/modules/media/repository";
import { places } from "@/modules/places/models";
import { placeColumns, type ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import { travelogueBlocks, travelogues } from "../models";
import { travelogueIsShared, travelogueOpenedBy, travelogueVisibleTo } from "../visibility";

export type StoredBlock = Pick<
  typeof travelogueBlocks.$inferInsert,
  "mediaId" | "placeId" | "text"
>;

export interface ShownBlock extends Pick<ItemRow, "lat" | "lng"> {
  text: string | null;
  photo: { item: ShownItem; day: string } | null;
  place: ShownPlace | null;
  postVisibility: Visibility | null;
}

export const localDayTaken = sql<string>`(media_items.taken_at at time zone 'UTC' + make_interval(mins => media_items.utc_offset_minutes))::date`;

const blocksInOrder = perDatabase((db) =>
  db
    .select({
      text: travelogueBlocks.text,
      photo: pack({ item: shownItem(sql.placeholder("viewerId")), day: localDayTaken }).nullUnless(
        isNotNull(mediaItems.id),
      ).column,
      place: pack(placeColumns).nullUnless(isNotNull(places.id)).column,
      postVisibility: posts.visibility,
      lat: mediaItems.lat,
      lng: mediaItems.lng,
    })
    .from(travelogueBlocks)
    .leftJoin(mediaItems, eq(mediaItems.id, travelogueBlocks.mediaId))
    .leftJoin(posts, eq(posts.id, mediaItems.holderId))
    .leftJoin(places, eq(places.id, travelogueBlocks.placeId))
    .where(eq(travelogueBlocks.travelogueId, sql.placeholder("id")))
    .orderBy(travelogueBlocks.position)
    .prepare("travelogue_blocks"),
);

export function findBlocks(
  db: Database,
  id: string,
  viewerId: string | null,
): Promise<ShownBlock[]> {
  return blocksInOrder(db).execute({ id, viewerId });
}

export async function replaceBlocks(
  tx: Queries,
  travelogueId: string,
  blocks: StoredBlock[],
): Promise<void> {
  await tx.delete(travelogueBlocks).where(eq(travelogueBlocks.travelogueId, travelogueId));
  await tx
    .insert(travelogueBlocks)
    .values(blocks.map((block, position) => ({ ...block, travelogueId, position })));
}

/** Those of `ids` that are photos in the owner's posts. They can't be deleted until the transaction ends. */
export async function holdPostedPhotos(
  tx: Queries,
  ownerId: string,
  ids: string[],
): Promise<string[]> {
  const rows = await tx
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .innerJoin(posts, eq(posts.id, mediaItems.holderId))
    .where(
      and(inArray(mediaItems.id, ids), eq(posts.authorId, ownerId), eq(mediaItems.type, "photo")),
    )
    .for("key share", { of: mediaItems });
  return rows.map(({ id }) => id);
}

type StoredFile = Pick<ItemRow, "type" | "storageKey">;

function fileQuery<Values extends object>(
  name: string,
  ...conditions: SQL[]
): (db: Database, values: Values & { mediaId: string }) => Promise<StoredFile | undefined> {
  const statement = perDatabase((db) =>
    db
      .select({ type: mediaItems.type, storageKey: mediaItems.storageKey })
      .from(travelogueBlocks)
      .innerJoin(mediaItems, eq(mediaItems.id, travelogueBlocks.mediaId))
      .innerJoin(travelogues, eq(travelogues.id, travelogueBlocks.travelogueId))
      .where(and(eq(travelogueBlocks.mediaId, sql.placeholder("mediaId")), ...conditions))
      .prepare(name),
  );
  return async (db, values) => (await statement(db).execute(values))[0];
}

export const findVisibleFile = fileQuery<{ id: string; viewerId: string | null }>(
  "travelogue_file",
  eq(travelogues.id, sql.placeholder("id")),
  travelogueVisibleTo(sql.placeholder("viewerId")),
);

export const findLinkedFile = fileQuery<{ token: string }>(
  "linked_file",
  travelogueOpenedBy(sql.placeholder("token")),
);

export function findPhotoUses(db: Queries, postId: string, authorId: string): Promise<PhotoUse[]> {
  return db
    .select({
      id: travelogues.id,
      title: travelogues.title,
      shared: travelogueIsShared,
      mediaIds: sql<string[]>`json_agg(${mediaItems.id})`,
    })
    .from(mediaItems)
    .innerJoin(travelogueBlocks, eq(travelogueBlocks.mediaId, mediaItems.id))
    .innerJoin(travelogues, eq(travelogues.id, travelogueBlocks.travelogueId))
    .where(and(eq(mediaItems.holderId, postId), eq(travelogues.authorId, authorId)))
    .groupBy(travelogues.id)
    .orderBy(travelogues.createdAt);
}

/** The travelogue's places where its author has no post. */
export async function findUnflaggedPlaceIds(
  db: Queries,
  id: string,
  authorId: string,
): Promise<string[]> {
  const { rows } = await db.execute<{ place_id: string }>(sql`
    select place_id from travelogue_blocks where travelogue_id = ${id} and place_id is not null
    except select place_id from posts where author_id = ${authorId}`);
  return rows.map((row) => row.place_id);
}
