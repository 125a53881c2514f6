import type { Byline } from "@wayflag/contract/members";
import { offerChoices } from "@/lib/ask";
import { backToTabs } from "@/lib/navigation";
import type { MemberSpace } from "@/lib/space/member-space";
import { blockChoice } from "./block";
import { reportChoice } from "./report";

/** For a screen that is about one member, and so has nothing to show after a block. */
export function offerMemberChoices(space: MemberSpace, member: Byline): void {
  offerChoices({ title: member.displayName }, [
    reportChoice({ kind: "member", id: member.id }),
    blockChoice(space, member, backToTabs),
  ]);
}
