import { create } from "zustand";
import { useSignIn } from "@/lib/sign-in";
import { useCurrentSpace } from "@/lib/space/current-space";
import type { MemberSpace } from "@/lib/space/member-space";
import { toastFailure } from "@/lib/toast";

type MemberAction = (space: MemberSpace) => unknown;

export function needsName(): boolean {
  return useSignIn.getState()?.account.needsName === true;
}

/**
 * While the sheet is open, this holds what the guest was about to do. It starts open for a member
 * who closed it before choosing a name.
 */
export const useSignInSheet = create<{ resume: MemberAction } | null>(() =>
  needsName() ? { resume: () => undefined } : null,
);

/** Runs the action now for a member, and for a guest once they have signed in. */
export function asMember(action: MemberAction): void {
  const space = useCurrentSpace.getState();
  if (space) toastFailure(Promise.resolve(action(space)));
  else useSignInSheet.setState({ resume: action }, true);
}

export function openSignInSheet(): void {
  asMember(() => undefined);
}

export function closeSignInSheet(): void {
  const sheet = useSignInSheet.getState();
  useSignInSheet.setState(null, true);
  if (sheet && useCurrentSpace.getState()) asMember(sheet.resume);
}
