import type { Rendition } from "@wayflag/contract/media";
import type { Post } from "@wayflag/contract/posts";
import type { Caller, Context, Reader } from "@/core/context";
import { timeCursor, type Page } from "@/core/paging";
import { filePassHolder } from "@/modules/auth/file-passes";
import { itemFile } from "@/modules/media/items";
import { findAuthorPage, findFeedPage, findPost, findVisibleItem } from "./repository";
import { postPage, postView } from "./views";

export async function readPost(
  context: Context,
  id: string,
  caller: Caller,
): Promise<Post | undefined> {
  const [row] = await findPost(context.db, { id, viewerId: caller.viewer.memberId });
  return row && postView(context, row, caller);
}

export async function readFeed(
  context: Context,
  cursor: string | undefined,
  reader: Reader,
): Promise<Page<Post[]>> {
  const rows = await findFeedPage(context.db, {
    viewerId: reader.viewer?.memberId ?? null,
    ...timeCursor(cursor),
  });
  return postPage(context, rows, reader);
}

export async function readMemberPosts(
  context: Context,
  { id, cursor }: { id: string; cursor?: string },
  caller: Caller,
): Promise<Page<Post[]>> {
  const rows = await findAuthorPage(context.db, {
    authorId: id,
    viewerId: caller.viewer.memberId,
    ...timeCursor(cursor),
  });
  return postPage(context, rows, caller);
}

export async function locatePostFile(
  context: Context,
  { id, mediaId, name, pass }: { id: string; mediaId: string; name: Rendition; pass?: string },
): Promise<string> {
  const viewerId = await filePassHolder(context, pass, id);
  return itemFile(context, await findVisibleItem(context.db, { id, mediaId, viewerId }), name);
}
