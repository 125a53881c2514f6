import { eq } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { mediaItems, uploads } from "./models";

/** For a member who is being deleted. The caller runs `sweepUploads` after the transaction. */
export async function releaseAllMedia(tx: Queries, ownerId: string): Promise<void> {
  await tx.delete(mediaItems).where(eq(mediaItems.ownerId, ownerId));
  await tx
    .update(uploads)
    .set({ expiresAt: new Date(0) })
    .where(eq(uploads.ownerId, ownerId));
}
