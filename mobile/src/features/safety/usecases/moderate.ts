import type { Byline } from "@wayflag/contract/members";
import {
  decideReport,
  liftSuspension,
  type Report,
  type Verdict,
} from "@wayflag/contract/moderation";
import { askToConfirm } from "@/lib/ask";
import type { MemberSpace } from "@/lib/space/member-space";
import { showToast, toastFailure } from "@/lib/toast";
import { nounFor } from "../lib/wording";

async function act({ cache }: MemberSpace, call: Promise<unknown>, outcome: string): Promise<void> {
  // Also after a refusal: another moderator may have been quicker.
  await call.finally(() => cache.invalidateQueries());
  showToast(outcome);
}

export function decide(space: MemberSpace, { id, kind, author }: Report, action: Verdict): void {
  const send = (outcome: string): Promise<void> =>
    act(space, space.api.call(decideReport, { id, action }), outcome);

  if (action === "remove") {
    const loss =
      kind === "member" ? "Its name, bio and photo are cleared." : "It is deleted for everyone.";
    askToConfirm(
      { title: `Remove this ${nounFor(kind)}?`, message: `${loss} This can't be undone.` },
      { label: "Remove", run: () => send("Removed.") },
    );
  } else if (action === "suspend") {
    askToConfirm(
      {
        title: `Suspend ${author.displayName}?`,
        message:
          "They are signed out, and all that they shared is hidden. You can lift this under Decisions.",
      },
      { label: "Suspend", run: () => send(`${author.displayName} is suspended.`) },
    );
  } else {
    toastFailure(send("Report dismissed."));
  }
}

export function reinstate(space: MemberSpace, { id, displayName }: Byline): void {
  askToConfirm(
    {
      title: `Let ${displayName} back in?`,
      message: "They can sign in, and what they shared shows again.",
    },
    {
      label: "Lift suspension",
      run: () => act(space, space.api.call(liftSuspension, { id }), "Suspension lifted."),
    },
  );
}
