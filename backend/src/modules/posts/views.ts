import { API_BASE } from "@wayflag/contract/endpoint";
import type { Post } from "@wayflag/contract/posts";
import type { Context, Reader } from "@/core/context";
import { pageOf, type Page } from "@/core/paging";
import { issueFilePass } from "@/modules/auth/file-passes";
import { itemView } from "@/modules/media/views";
import { bylineView } from "@/modules/members/views";
import { placeView } from "@/modules/places/views";
import type { ShownPost } from "./repository";

export function postView(context: Context, row: ShownPost, { viewer, origin }: Reader): Post {
  const isPublic = row.visibility === "public" && row.status === "published";
  const pass = viewer && !isPublic ? issueFilePass(context, viewer, row.id) : undefined;
  const isOwn = row.author.id === viewer?.memberId;
  const url = `${origin}${API_BASE}/posts/${row.id}`;
  return {
    id: row.id,
    // Only the author learns of an edit that waits for its video, or whose video failed.
    status: isOwn && row.nextMedia ? "uploading" : row.status,
    failureReason: isOwn ? row.failureReason : null,
    visibility: row.visibility,
    caption: row.caption,
    author: bylineView(row.author, origin),
    place: row.place && placeView(row.place),
    media: row.media.map((item) => itemView(item, url, pass)),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    liked: row.liked,
    version: row.version,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
}

export function postPage(context: Context, rows: ShownPost[], reader: Reader): Page<Post[]> {
  return pageOf(rows, ({ createdAt, id }) => [Date.parse(createdAt), id]).with((shown) =>
    shown.map((row) => postView(context, row, reader)),
  );
}
