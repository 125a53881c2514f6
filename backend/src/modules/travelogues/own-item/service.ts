import { API_BASE } from "@wayflag/contract/endpoint";
import { notFound } from "@wayflag/contract/errors";
import type { MediaItem } from "@wayflag/contract/media";
import type { Caller, Context } from "@/core/context";
import { issueFilePass } from "@/modules/auth/file-passes";
import { itemView } from "@/modules/media/views";
import { findOwnItem } from "./repository";

/** For a draft or a cache that has outlived the item's URLs. A post or a travelogue serves it. */
export async function readOwnItem(
  context: Context,
  id: string,
  { viewer, origin }: Caller,
): Promise<MediaItem> {
  const row = await findOwnItem(context.db, id, viewer.memberId);
  if (!row) throw notFound("file");
  const holderUrl = `${origin}${API_BASE}/${row.postId ? "posts" : "travelogues"}/${row.holderId}`;
  return itemView(row.item, holderUrl, issueFilePass(context, viewer, row.holderId));
}
