import { hash } from "@node-rs/argon2";
import type { Proof } from "@wayflag/contract/auth";
import { Refusal } from "@wayflag/contract/errors";
import type { Context, Viewer } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { redeemCode } from "./codes";
import { checkPassword } from "./passwords";
import {
  deleteMemberSessions,
  findAccount,
  markEmailConfirmed,
  sessionExists,
  updateCredentials,
  type AccountRow,
} from "./repository";
import { sessionEnded } from "./sessions";

export type ProofFrom = Proof & { ip: string };

/** In a transaction it holds the account, so a sign-in that has just ended can change nothing. */
async function holdAccount(db: Queries, { memberId, sessionId }: Viewer): Promise<AccountRow> {
  const account = await findAccount(db, { memberId });
  if (!account || !(await sessionExists(db, sessionId))) throw sessionEnded();
  return account;
}

/** Refuses unless the password or the mailed code is right. A code also confirms the address. */
export async function checkProof(
  context: Context,
  { password, code, ip }: ProofFrom,
  viewer: Viewer,
): Promise<void> {
  const { email } = (await holdAccount(context.db, viewer)).credentials;
  if (code) {
    await redeemCode(context, email, code, viewer);
    await markEmailConfirmed(context.db, viewer.memberId, email);
  } else if (password) {
    await checkPassword(context, { email, password, ip }, "Wrong password.");
  } else {
    throw new Refusal("invalid_input", "Give your password, or a code from your email.");
  }
}

export async function replacePassword(
  context: Context,
  { newPassword, ...proof }: ProofFrom & { newPassword: string },
  viewer: Viewer,
): Promise<void> {
  await checkProof(context, proof, viewer);
  const passwordHash = await hash(newPassword);
  const ended = await inTransaction(context.db, async (tx) => {
    await holdAccount(tx, viewer);
    await updateCredentials(tx, viewer.memberId, { passwordHash });
    return deleteMemberSessions(tx, viewer.memberId, viewer.sessionId);
  });
  context.sockets.closeSessions(ended);
}

export async function replaceEmail(
  context: Context,
  { email, ...proof }: ProofFrom & { email: string },
  viewer: Viewer,
): Promise<void> {
  await checkProof(context, proof, viewer);
  await inTransaction(context.db, async (tx) => {
    const { credentials } = await holdAccount(tx, viewer);
    if (credentials.email === email) return;
    if (credentials.emailConfirmedAt)
      throw new Refusal("forbidden", "A confirmed address can't be changed.");
    if (await findAccount(tx, { email })) {
      const message = "This email already has an account.";
      throw new Refusal("email_taken", message, { email: message });
    }
    await updateCredentials(tx, viewer.memberId, { email });
  });
}
