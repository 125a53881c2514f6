import type { Post } from "@wayflag/contract/posts";
import type { Draft } from "@/features/drafts/lib/draft";
import { postQuery } from "@/features/posts/queries";
import { travelogueWarning } from "@/features/posts/usecases/travelogue-warnings";
import { askToConfirm } from "@/lib/ask";
import type { MemberSpace } from "@/lib/space/member-space";

/** Saves at once, unless the edit touches a travelogue: then it asks first. */
export async function confirmEdit(
  space: MemberSpace,
  { postId, items, visibility }: Draft,
  save: () => void,
): Promise<void> {
  const post: Post | null = await space.cache
    .ensureQueryData({ ...postQuery(postId), networkMode: "always" })
    .catch(() => null);
  const removedIds = (post?.media ?? [])
    .map(({ id }) => id)
    .filter((id) => !items.some((item) => item.id === id));
  const turnsPrivate = visibility === "private" && post?.visibility !== "private";
  const message = await travelogueWarning(space, { postId, removedIds, turnsPrivate });
  if (message)
    askToConfirm({ title: "Save these changes?", message }, { label: "Save changes", run: save });
  else save();
}
