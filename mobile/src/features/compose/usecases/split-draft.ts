import { z } from "zod";
import { DRAFTS, draft, type Draft, type DraftItem } from "@/features/drafts/lib/draft";
import { newId } from "@/lib/ids";
import type { MemberSpace } from "@/lib/space/member-space";

const offshoot = draft.extend({ fromId: z.string() });
type Offshoot = z.infer<typeof offshoot>;

/**
 * Drafts on their way out of another. Discarding a draft removes its items' files, so an item must
 * never be in two drafts, nor in none; and the device can write only one record at a time.
 */
const OFFSHOOTS = { name: "offshoots", schema: offshoot };

/** An offshoot becomes a draft if its items have left the first one, and is dropped if they haven't. */
async function settle(space: MemberSpace, { fromId, ...part }: Offshoot): Promise<void> {
  const drafts = space.collection(DRAFTS);
  const from = await drafts.readStored(fromId);
  const hasLeft = !from?.items.some(({ id }) => id === part.items[0]?.id);
  if (hasLeft && !(await drafts.readStored(part.id))) await drafts.put(part);
  await space.collection(OFFSHOOTS).remove(part.id);
}

/** Leaves the first group of items in the draft, and gives each other group a draft of its own. */
export async function splitDraft(
  space: MemberSpace,
  whole: Draft,
  [, ...leaving]: DraftItem[][],
): Promise<Draft[]> {
  const drafts = space.collection(DRAFTS);
  const parts = leaving.map((items): Draft => ({
    ...whole,
    id: newId(),
    postId: newId(),
    items,
    place: { by: "position" },
    mayBeOnServer: false,
  }));
  const offshoots = parts.map((part) => ({ ...part, fromId: whole.id }));

  for (const part of offshoots) await space.collection(OFFSHOOTS).put(part);
  await drafts.update(whole.id, ({ items }) => ({
    items: items.filter(({ id }) => !leaving.flat().some((left) => left.id === id)),
  }));
  for (const part of offshoots) await settle(space, part);
  return [whole, ...parts].flatMap(({ id }) => drafts.get(id) ?? []);
}

/** Completes or undoes a split that the app was killed in the middle of. */
export async function finishSplits(space: MemberSpace): Promise<void> {
  const offshoots = space.collection(OFFSHOOTS);
  await offshoots.loaded;
  for (const part of offshoots.all()) await settle(space, part);
}
