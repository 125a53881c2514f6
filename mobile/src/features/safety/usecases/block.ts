import Ban from "lucide-react-native/icons/ban";
import { blockMember, unblockMember, type Byline } from "@wayflag/contract/members";
import { askToConfirm, type Choice } from "@/lib/ask";
import { forgetCacheOf } from "@/lib/cache/persistence";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast } from "@/lib/toast";
import { memberLane } from "../lib/lane";

async function block({ api, cache, outbox, memberId }: MemberSpace, id: string): Promise<void> {
  await api.call(blockMember, { id });
  const unsent = outbox.entries.all().filter(({ lane }) => lane === memberLane(id));
  await Promise.all(unsent.map((entry) => outbox.withdraw(entry.id)));

  // Any cached answer may hold something of theirs, so none is kept.
  forgetCacheOf(memberId);
  cache.removeQueries({ type: "inactive" });
  void cache.resetQueries();
}

/** The Block line of a sheet of choices. */
export function blockChoice(
  space: MemberSpace,
  { id, displayName }: Byline,
  afterwards?: () => void,
): Choice {
  const question = {
    title: `Block ${displayName}?`,
    message:
      "You won't see each other's profiles, posts, comments or messages, and they won't be told. You can unblock them in Settings.",
  };
  async function run(): Promise<void> {
    await block(space, id);
    afterwards?.();
    showToast(`${displayName} is blocked.`);
  }
  return {
    label: `Block ${displayName}`,
    icon: Ban,
    destructive: true,
    run: () => askToConfirm(question, { label: "Block", run }),
  };
}

export async function unblock(
  { api, cache }: MemberSpace,
  { id, displayName }: Byline,
): Promise<void> {
  await api.call(unblockMember, { id });
  await cache.invalidateQueries();
  showToast(`${displayName} is unblocked.`);
}
