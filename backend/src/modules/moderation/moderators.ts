import { Refusal } from "@wayflag/contract/errors";
import type { Viewer } from "@/core/context";
import type { Database } from "@/core/database";
import { SetupError } from "@/core/settings";
import { findAccount } from "@/modules/auth/repository";
import { findVisibleMember, updateMember } from "@/modules/members/repository";

export async function isModerator(db: Database, memberId: string): Promise<boolean> {
  return (await findVisibleMember(db, memberId, null))?.isModerator === true;
}

export async function requireModerator(db: Database, { memberId }: Viewer): Promise<void> {
  if (!(await isModerator(db, memberId))) throw new Refusal("forbidden", "This is for moderators.");
}

/** Anyone can sign up with any address, so only a confirmed one says who is being appointed. */
export async function setModerator(db: Database, email: string, appointed: boolean): Promise<void> {
  const account = await findAccount(db, { email });
  if (!account) throw new SetupError(`No account has the address ${email}.`);
  if (appointed && !account.credentials.emailConfirmedAt)
    throw new SetupError(`${email} isn't confirmed. Its owner can confirm it in Settings.`);
  await updateMember(db, account.members.id, { isModerator: appointed });
}
