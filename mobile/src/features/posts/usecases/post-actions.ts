import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { Post } from "@wayflag/contract/posts";
import { asMember } from "@/features/auth/stores/sign-in-sheet";
import { removePost } from "@/features/drafts/errands";
import { discardDraft, findDraftOf, startEdit } from "@/features/drafts/usecases/drafting";
import { askToConfirm, offerChoices } from "@/lib/ask";
import { goBack } from "@/lib/navigation";
import type { MemberSpace } from "@/lib/space/member-space";
import { setLike } from "../errands";
import { travelogueWarning } from "./travelogue-warnings";

export function openPost(id: string): void {
  asMember(() => router.push(`/posts/${id}`));
}

export function openProfile(memberId: string): void {
  asMember(() => router.push(`/members/${memberId}`));
}

export function likeAsMember(postId: string, liked: boolean): void {
  asMember((space) => space.outbox.add(setLike, { postId, liked }));
}

async function deleteOwnPost(space: MemberSpace, postId: string): Promise<void> {
  goBack("/me");
  await space.outbox.add(removePost, { postId });
  const unsavedEdit = await findDraftOf(space, postId);
  if (unsavedEdit) await discardDraft(space, unsavedEdit);
}

async function confirmDeletion(space: MemberSpace, { id: postId, media }: Post): Promise<void> {
  const warning = await travelogueWarning(space, {
    postId,
    removedIds: media.map(({ id }) => id),
    turnsPrivate: false,
  });
  askToConfirm(
    {
      title: "Delete this post?",
      message: `Its photos, likes and comments go with it for good. ${warning}`,
    },
    { label: "Delete post", run: () => deleteOwnPost(space, postId) },
  );
}

export function offerAuthorChoices(space: MemberSpace, post: Post): void {
  offerChoices({ title: "Your post" }, [
    {
      label: "Edit",
      icon: Pencil,
      run: async () => router.push(`/drafts/${(await startEdit(space, post)).id}`),
    },
    {
      label: "Delete",
      icon: Trash,
      destructive: true,
      run: () => confirmDeletion(space, post),
    },
  ]);
}
