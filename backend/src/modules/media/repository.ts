import { and, eq, gt, inArray, lte, sql, type SQLWrapper } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { pack, type Packed } from "@/core/packing";
import { mediaItems, uploads } from "./models";

export type UploadRow = typeof uploads.$inferSelect;
export type ItemRow = typeof mediaItems.$inferSelect;
export type NewItemRow = typeof mediaItems.$inferInsert;

export async function insertUpload(
  db: Queries,
  upload: typeof uploads.$inferInsert,
): Promise<void> {
  await db.insert(uploads).values(upload);
}

/** Gives only those that are the owner's, unclaimed and not yet due for the sweep. */
export function markClaimed(db: Queries, ownerId: string, keys: string[]): Promise<UploadRow[]> {
  return db
    .update(uploads)
    .set({ expiresAt: null })
    .where(
      and(
        inArray(uploads.key, keys),
        eq(uploads.ownerId, ownerId),
        gt(uploads.expiresAt, sql`now()`),
      ),
    )
    .returning();
}

/** Hands uploads to the sweep. Their files can't go inside a transaction that may yet fail. */
export async function releaseUploads(db: Queries, keys: string[]): Promise<void> {
  await db
    .update(uploads)
    .set({ expiresAt: new Date(0) })
    .where(inArray(uploads.key, keys));
}

export async function deleteExpiredUploads(tx: Queries, most: number): Promise<string[]> {
  const due = tx
    .select({ key: uploads.key })
    .from(uploads)
    .where(lte(uploads.expiresAt, sql`now()`))
    .limit(most)
    .for("update", { skipLocked: true });
  const rows = await tx
    .delete(uploads)
    .where(inArray(uploads.key, due))
    .returning({ key: uploads.key });
  return rows.map(({ key }) => key);
}

export function findHeldItems(db: Queries, holderId: string): Promise<ItemRow[]> {
  return db
    .select()
    .from(mediaItems)
    .where(eq(mediaItems.holderId, holderId))
    .orderBy(mediaItems.position);
}

/** False when any of the ids is in use. */
export async function insertItems(db: Queries, rows: NewItemRow[]): Promise<boolean> {
  const { rowCount } = await db.insert(mediaItems).values(rows).onConflictDoNothing();
  return rowCount === rows.length;
}

export async function updateItem(
  db: Queries,
  id: string,
  changes: Partial<ItemRow>,
): Promise<void> {
  await db.update(mediaItems).set(changes).where(eq(mediaItems.id, id));
}

export async function moveItems(
  db: Queries,
  fromHolderId: string,
  holderId: string,
): Promise<void> {
  await db.update(mediaItems).set({ holderId }).where(eq(mediaItems.holderId, fromHolderId));
}

export async function deleteItems(db: Queries, ids: string[]): Promise<void> {
  await db.delete(mediaItems).where(inArray(mediaItems.id, ids));
}

export type StoredFile = Pick<ItemRow, "type" | "storageKey">;

export const storedFile: Packed<StoredFile> = pack({
  type: mediaItems.type,
  storageKey: mediaItems.storageKey,
});

export interface ShownItem extends Pick<
  ItemRow,
  "id" | "type" | "width" | "height" | "thumbhash" | "durationMs"
> {
  /** Null for everyone but the owner: the position never leaves the database. */
  capture: {
    takenAtMs: number;
    utcOffsetMinutes: number;
    lat: number | null;
    lng: number | null;
  } | null;
}

/** One row of `media_items` as the viewer may know it. */
export function shownItem(viewerId: SQLWrapper | string | null): Packed<ShownItem> {
  const { id, type, width, height, thumbhash, durationMs, utcOffsetMinutes, lat, lng } = mediaItems;
  const takenAtMs = sql<number>`extract(epoch from ${mediaItems.takenAt}) * 1000`;
  const capture = pack({ takenAtMs, utcOffsetMinutes, lat, lng }).nullUnless(
    sql`${mediaItems.ownerId} = ${viewerId}::uuid`,
  );
  return pack({ id, type, width, height, thumbhash, durationMs, capture });
}

export function shownItemsOf(
  holderId: SQLWrapper,
  viewerId: SQLWrapper | string | null,
): Packed<ShownItem[]> {
  return shownItem(viewerId).allFrom(
    sql`${mediaItems} where ${mediaItems.holderId} = ${holderId} order by ${mediaItems.position}`,
  );
}
