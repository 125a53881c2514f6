import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Replace from "lucide-react-native/icons/replace";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ListedDraft } from "@/features/drafts/hooks/use-drafts";
import { isEdit, type Draft } from "@/features/drafts/lib/draft";
import { discardDraft, rebaseOnLatest, recallDraft } from "@/features/drafts/usecases/drafting";
import { askToConfirm, offerChoices } from "@/lib/ask";
import type { MemberSpace } from "@/lib/space/member-space";

export function confirmDiscard(space: MemberSpace, draft: Draft, before?: () => void): void {
  const question = isEdit(draft)
    ? { title: "Discard your changes?", message: "The post stays as it is." }
    : {
        title: "Discard this draft?",
        message:
          "It won't be published, and what you shot or wrote for it is removed from Wayflag.",
      };
  askToConfirm(question, {
    label: "Discard",
    run() {
      before?.();
      return discardDraft(space, draft);
    },
  });
}

async function reopen(space: MemberSpace, { id }: Draft): Promise<void> {
  await recallDraft(space, id);
  router.push(`/drafts/${id}`);
}

async function reopenOnLatest(space: MemberSpace, draft: Draft): Promise<void> {
  await rebaseOnLatest(space, draft);
  router.push(`/drafts/${draft.id}`);
}

export function offerDraftChoices(space: MemberSpace, { draft, entry }: ListedDraft): void {
  const isStale = entry?.failed?.code === "stale_copy";
  offerChoices(
    { title: isEdit(draft) ? "Changes to your post" : "Draft", message: entry?.failed?.reason },
    [
      entry &&
        !isStale &&
        (entry.failures > 0 || !!entry.failed) && {
          label: "Retry now",
          icon: RotateCw,
          run: () => space.outbox.retry(entry.id),
        },
      isStale
        ? {
            label: "Review and use my version",
            detail: "Saving it replaces the newer caption and place",
            icon: Replace,
            run: () => reopenOnLatest(space, draft),
          }
        : {
            label: "Edit",
            detail: entry && "It waits until you send it again",
            icon: Pencil,
            run: () => reopen(space, draft),
          },
      { label: "Discard", icon: Trash, destructive: true, run: () => confirmDiscard(space, draft) },
    ],
  );
}
