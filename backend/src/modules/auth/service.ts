import { randomUUID } from "node:crypto";
import { hash } from "@node-rs/argon2";
import type { Account, SignedIn } from "@wayflag/contract/auth";
import { notFound, Refusal } from "@wayflag/contract/errors";
import type { Caller, Context, Reader } from "@/core/context";
import { inTransaction, type Queries } from "@/core/database";
import { insertMember } from "@/modules/members/repository";
import { profileView } from "@/modules/members/views";
import { redeemCode } from "./codes";
import { checkPassword, wrongPassword, type PasswordTry } from "./passwords";
import {
  deleteMemberSessions,
  findAccount,
  insertCredentials,
  updateCredentials,
  type AccountRow,
} from "./repository";
import { openSession } from "./sessions";

function accountView({ members, credentials }: AccountRow, origin: string): Account {
  return {
    ...profileView(members, origin),
    email: credentials.email,
    emailConfirmed: credentials.emailConfirmedAt !== null,
    hasPassword: credentials.passwordHash !== null,
    needsName: members.displayName === null,
    isModerator: members.isModerator,
  };
}

async function requireAccount(db: Queries, memberId: string): Promise<AccountRow> {
  const account = await findAccount(db, { memberId });
  if (!account) throw notFound("account");
  return account;
}

async function createAccount(
  tx: Queries,
  {
    displayName,
    ...login
  }: { email: string; displayName?: string; passwordHash?: string; emailConfirmedAt?: Date },
): Promise<string> {
  const memberId = randomUUID();
  await insertMember(tx, { id: memberId, displayName });
  if (!(await insertCredentials(tx, { memberId, ...login }))) {
    const message = "This email already has an account. Sign in instead.";
    throw new Refusal("email_taken", message, { email: message });
  }
  return memberId;
}

async function admit(
  tx: Queries,
  { settings }: Context,
  memberId: string,
  origin: string,
): Promise<SignedIn> {
  const account = await requireAccount(tx, memberId);
  if (account.members.suspendedAt) {
    throw new Refusal("suspended", "This account is suspended for breaking the community rules.");
  }
  return {
    ...(await openSession(tx, settings, memberId)),
    user: accountView(account, origin),
    earlierAccessEnded: false,
  };
}

export async function signUpWithPassword(
  context: Context,
  { password, ...member }: { email: string; password: string; displayName: string },
  origin: string,
): Promise<SignedIn> {
  const passwordHash = await hash(password);
  return inTransaction(context.db, async (tx) =>
    admit(tx, context, await createAccount(tx, { ...member, passwordHash }), origin),
  );
}

export async function signInWithPassword(
  context: Context,
  attempt: PasswordTry,
  origin: string,
): Promise<SignedIn> {
  const { memberId, passwordHash } = (await checkPassword(context, attempt)).credentials;
  return inTransaction(context.db, async (tx) => {
    // The password may have been ended while it was being checked.
    if ((await requireAccount(tx, memberId)).credentials.passwordHash !== passwordHash)
      throw wrongPassword();
    return admit(tx, context, memberId, origin);
  });
}

export async function signInWithCode(
  context: Context,
  { email, code }: { email: string; code: string },
  { viewer, origin }: Reader,
): Promise<SignedIn> {
  await redeemCode(context, email, code, viewer);
  const emailConfirmedAt = new Date();
  let ended: string[] = [];
  const signedIn = await inTransaction(context.db, async (tx) => {
    const known = (await findAccount(tx, { email }))?.credentials;
    const memberId = known?.memberId ?? (await createAccount(tx, { email, emailConfirmedAt }));
    const isFirstProof = known?.emailConfirmedAt === null;
    if (isFirstProof) await updateCredentials(tx, memberId, { emailConfirmedAt });

    // Whoever made the account never proved the address, and may be someone else.
    const earlierAccessEnded = isFirstProof && viewer?.memberId !== memberId;
    if (earlierAccessEnded) {
      await updateCredentials(tx, memberId, { passwordHash: null });
      ended = await deleteMemberSessions(tx, memberId);
    }
    return { ...(await admit(tx, context, memberId, origin)), earlierAccessEnded };
  });
  context.sockets.closeSessions(ended);
  return signedIn;
}

export async function readAccount({ db }: Context, { viewer, origin }: Caller): Promise<Account> {
  return accountView(await requireAccount(db, viewer.memberId), origin);
}
