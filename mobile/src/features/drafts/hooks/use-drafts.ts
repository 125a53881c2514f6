import type { Entry } from "@/lib/outbox/errand";
import { useCollection, useQueued } from "@/lib/space/hooks";
import { sendDraft } from "../errands";
import { DRAFTS, holdsWork, type Draft } from "../lib/draft";

export interface ListedDraft {
  draft: Draft;
  /** Absent for a draft that was only saved. */
  entry: Entry | undefined;
}

/** The member's drafts, newest first. */
export function useDrafts(): { loaded: boolean; drafts: ListedDraft[] } {
  const { loaded, items } = useCollection(DRAFTS);
  const entries = useQueued(sendDraft);
  const drafts = [...items.values()]
    .filter(holdsWork)
    .sort((a, b) => (b.changedAt ?? 0) - (a.changedAt ?? 0))
    .map((draft) => ({ draft, entry: entries.find(({ subject }) => subject === draft.id) }));
  return { loaded, drafts };
}
