import { and, eq, gt, inArray, isNull, lt, ne, not, sql, type SQL } from "drizzle-orm";
import type { Viewer } from "@/core/context";
import type { Queries } from "@/core/database";
import { given, rowQuery } from "@/core/hot-reads";
import { pack } from "@/core/packing";
import { members } from "@/modules/members/models";
import type { MemberRow } from "@/modules/members/repository";
import { credentials, sessions, signInCodes } from "./models";

type CredentialsRow = typeof credentials.$inferSelect;

export interface AccountRow {
  credentials: CredentialsRow;
  members: MemberRow;
}

/** Inside a transaction it holds the row, so a sign-in can't slip past a change of password. */
export async function findAccount(
  db: Queries,
  by: { email: string } | { memberId: string },
): Promise<AccountRow | undefined> {
  const [row] = await db
    .select()
    .from(credentials)
    .innerJoin(members, eq(members.id, credentials.memberId))
    .where("email" in by ? eq(credentials.email, by.email) : eq(credentials.memberId, by.memberId))
    .for("no key update");
  return row;
}

/** False when the address already has an account. */
export async function insertCredentials(
  db: Queries,
  row: typeof credentials.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await db.insert(credentials).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateCredentials(
  db: Queries,
  memberId: string,
  changes: Partial<CredentialsRow>,
): Promise<void> {
  await db.update(credentials).set(changes).where(eq(credentials.memberId, memberId));
}

/** Does nothing if the member has another address by now. */
export async function markEmailConfirmed(
  db: Queries,
  memberId: string,
  email: string,
): Promise<void> {
  await db
    .update(credentials)
    .set({ emailConfirmedAt: new Date() })
    .where(
      and(
        eq(credentials.memberId, memberId),
        eq(credentials.email, email),
        isNull(credentials.emailConfirmedAt),
      ),
    );
}

const sessionIsFresh: SQL = gt(sessions.lastUsedAt, sql`now() - interval '90 days'`);

export async function insertSession(db: Queries, row: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(row);
}

/** Every signed-in call makes this lookup, and a hundred take PostgreSQL under a millisecond. */
const VIEWERS_AT_ONCE = 100;

export const findViewer = rowQuery<{ sessionId: string }, Viewer>(
  "viewer",
  pack({ memberId: sessions.memberId, sessionId: sessions.id }).from(
    sql`${sessions} where ${sessions.id} = ${given("sessionId", "uuid")}`,
  ),
  VIEWERS_AT_ONCE,
);

/** Starts the sign-in's 90 days again, and gives its id. */
export async function touchSession(db: Queries, refreshHash: string): Promise<string | undefined> {
  const [row] = await db
    .update(sessions)
    .set({ lastUsedAt: sql`now()` })
    .where(and(eq(sessions.refreshHash, refreshHash), sessionIsFresh))
    .returning({ id: sessions.id });
  return row?.id;
}

export async function sessionExists(db: Queries, id: string): Promise<boolean> {
  return (await db.$count(sessions, eq(sessions.id, id))) > 0;
}

/** Gives the ids of the ended sign-ins, whose sockets the caller closes. */
async function deleteSessions(db: Queries, which: SQL | undefined): Promise<string[]> {
  const rows = await db.delete(sessions).where(which).returning({ id: sessions.id });
  return rows.map(({ id }) => id);
}

export function deleteSession(db: Queries, refreshHash: string): Promise<string[]> {
  return deleteSessions(db, eq(sessions.refreshHash, refreshHash));
}

export function deleteMemberSessions(
  db: Queries,
  memberId: string,
  keptSessionId?: string,
): Promise<string[]> {
  return deleteSessions(
    db,
    and(
      eq(sessions.memberId, memberId),
      keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
    ),
  );
}

export async function saveCode(db: Queries, code: typeof signInCodes.$inferInsert): Promise<void> {
  await db
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.email, set: code });
}

/** Uses up one try, and gives the hash to compare with if the code is still good. */
export async function spendCodeTry(db: Queries, email: string): Promise<string | undefined> {
  const [row] = await db
    .update(signInCodes)
    .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.triesLeft, 0),
        gt(signInCodes.expiresAt, new Date()),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  return row?.codeHash;
}

/** False when another request used the code first. */
export async function deleteCode(db: Queries, email: string, codeHash: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteMemberCodes(db: Queries, memberId: string): Promise<void> {
  const address = db
    .select({ email: credentials.email })
    .from(credentials)
    .where(eq(credentials.memberId, memberId));
  await db.delete(signInCodes).where(inArray(signInCodes.email, address));
}

export async function deleteLapsed(db: Queries): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
  await db.delete(sessions).where(not(sessionIsFresh));
}
