import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Visibility } from "@wayflag/contract/posts";
import type { PhotoUse } from "@wayflag/contract/travelogues";
import { perDatabase, type Queries } from "@/core/database";
import { given, givenViewer, listQuery, rowQuery, type HotRead } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { mediaItems } from "@/modules/media/models";
import {
  shownItem,
  storedFile,
  type ItemRow,
  type ShownItem,
  type StoredFile,
} from "@/modules/media/repository";
import { shownPlaceOf, type ShownPlace } from "@/modules/places/repository";
import { posts } from "@/modules/posts/models";
import { travelogueBlocks, travelogues } from "../models";
import { travelogueIsShared, travelogueOpenedBy, travelogueVisibleTo } from "../visibility";

export type StoredBlock = Pick<
  typeof travelogueBlocks.$inferInsert,
  "mediaId" | "placeId" | "text"
>;

interface ShownPhoto extends Pick<ItemRow, "lat" | "lng"> {
  item: ShownItem;
  day: string;
  /** Of the post that the photo is in. Only its owner gets it. */
  postVisibility: Visibility | null;
}

export interface ShownBlock {
  text: string | null;
  photo: ShownPhoto | null;
  place: ShownPlace | null;
}

export const localDayTaken = sql<string>`(media_items.taken_at at time zone 'UTC' + make_interval(mins => media_items.utc_offset_minutes))::date`;

export const findBlocks = listQuery<{ id: string; viewerId: string | null }, ShownBlock>(
  "travelogue_blocks",
  pack({
    text: travelogueBlocks.text,
    photo: pack({
      item: shownItem(givenViewer),
      day: localDayTaken,
      lat: mediaItems.lat,
      lng: mediaItems.lng,
      postVisibility: sql<Visibility | null>`(
        select ${posts.visibility} from ${posts}
        where ${posts.id} = ${mediaItems.holderId} and ${mediaItems.ownerId} = ${givenViewer}
      )`,
    }).from(sql`${mediaItems} where ${mediaItems.id} = ${travelogueBlocks.mediaId}`),
    place: shownPlaceOf(travelogueBlocks.placeId),
  }).allFrom(sql`
    ${travelogueBlocks} where ${travelogueBlocks.travelogueId} = ${given("id", "uuid")}
    order by ${travelogueBlocks.position}`),
);

const blocksInsert = perDatabase((tx: Queries) =>
  tx
    .insert(travelogueBlocks)
    // In the order of the table's columns.
    .select(
      sql`select ${sql.placeholder("travelogueId")}, ordinality - 1, "mediaId", "placeId", text
        from rows from (
          json_to_recordset(${sql.placeholder("blocks")}) as ("mediaId" uuid, "placeId" text, text text)
        ) with ordinality`,
    )
    .prepare("insert_blocks"),
);

export async function replaceBlocks(
  tx: Queries,
  travelogueId: string,
  blocks: StoredBlock[],
): Promise<void> {
  await tx.delete(travelogueBlocks).where(eq(travelogueBlocks.travelogueId, travelogueId));
  await blocksInsert(tx).execute({ travelogueId, blocks: JSON.stringify(blocks) });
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
      and(
        sql`${mediaItems.id} = any (${sql.param(ids)})`,
        eq(posts.authorId, ownerId),
        eq(mediaItems.type, "photo"),
      ),
    )
    .for("key share", { of: mediaItems });
  return rows.map(({ id }) => id);
}

function fileQuery<Values extends object>(
  name: string,
  ...conditions: SQL[]
): HotRead<Values & { mediaId: string }, StoredFile | undefined> {
  return rowQuery(
    name,
    storedFile.from(sql`
      ${travelogueBlocks}
      join ${mediaItems} on ${mediaItems.id} = ${travelogueBlocks.mediaId}
      join ${travelogues} on ${travelogues.id} = ${travelogueBlocks.travelogueId}
      where ${travelogueBlocks.mediaId} = ${given("mediaId", "uuid")} and ${and(...conditions)}
      limit 1`),
  );
}

export const findVisibleFile = fileQuery<{ id: string; viewerId: string | null }>(
  "travelogue_file",
  eq(travelogues.id, given("id", "uuid")),
  travelogueVisibleTo(givenViewer),
);

export const findLinkedFile = fileQuery<{ token: string }>(
  "linked_file",
  travelogueOpenedBy(given("token", "text")),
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

/** The travelogue's places where the viewer has no post. */
export const findUnflaggedPlaces = listQuery<{ id: string; viewerId: string }, { id: string }>(
  "unflagged_places",
  pack({ id: sql<string>`${travelogueBlocks.placeId}` }).allFrom(sql`
    ${travelogueBlocks} where travelogue_id = ${given("id", "uuid")} and place_id is not null
    group by place_id having not exists (
      select from ${posts} where ${posts.authorId} = ${givenViewer} and ${posts.placeId} = ${travelogueBlocks.placeId}
    )`),
);
