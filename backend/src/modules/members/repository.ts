import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { LockStrength } from "drizzle-orm/pg-core";
import { notFound } from "@wayflag/contract/errors";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { given, givenViewer, rowQuery } from "@/core/hot-reads";
import { pack, type Packed } from "@/core/packing";
import { members } from "./models";
import { memberVisibleTo } from "./visibility";

export type MemberRow = typeof members.$inferSelect;

export const bylineColumns = {
  id: members.id,
  displayName: members.displayName,
  avatarKey: members.avatarKey,
};
export type BylineRow = Pick<MemberRow, keyof typeof bylineColumns>;

export function bylineOf(memberId: SQLWrapper): Packed<BylineRow> {
  return pack(bylineColumns).from(sql`${members} where ${members.id} = ${memberId}`);
}

export async function insertMember(
  db: Queries,
  member: typeof members.$inferInsert,
): Promise<void> {
  await db.insert(members).values(member);
}

export async function updateMember(
  db: Queries,
  id: string,
  changes: Partial<MemberRow>,
): Promise<MemberRow | undefined> {
  const [row] = await db
    .update(members)
    .set({ ...changes, id })
    .where(eq(members.id, id))
    .returning();
  return row;
}

const visibleMember = rowQuery<{ id: string; viewerId: string | null }, MemberRow>(
  "visible_member",
  pack(getTableColumns(members)).from(
    sql`${members} where ${members.id} = ${given("id", "uuid")} and ${memberVisibleTo(givenViewer, members.id)}`,
  ),
);

export function findVisibleMember(
  db: Database,
  id: string,
  viewerId: string | null,
): Promise<MemberRow | undefined> {
  return visibleMember(db, { id, viewerId });
}

/**
 * A condition that holds the writer until the transaction ends. PostgreSQL settles it before it
 * locks the statement's own rows, and a deletion takes members and posts in that order too.
 */
export function isHeldWriter(id: SQLWrapper): SQL {
  return sql`exists (select from ${members} writer where writer.id = ${id}::uuid for key share)`;
}

const heldPair = perDatabase((tx: Queries) => {
  const writerId = sql.placeholder("writerId");
  return tx
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        isHeldWriter(writerId),
        eq(members.id, sql.placeholder("id")),
        memberVisibleTo(writerId, members.id),
      ),
    )
    .for("key share")
    .prepare("hold_visible_member");
});

/** True if the writer may see the member. Neither can then be deleted until the transaction ends. */
export async function holdVisibleMember(
  tx: Queries,
  id: string,
  writerId: string,
): Promise<boolean> {
  return (await heldPair(tx).execute({ id, writerId })).length > 0;
}

/** Holds the member until the transaction ends, or refuses if there is none. */
export async function lockMember(
  tx: Queries,
  id: string,
  strength: LockStrength = "no key update",
): Promise<MemberRow> {
  const [row] = await tx.select().from(members).where(eq(members.id, id)).for(strength);
  if (!row) throw notFound("member");
  return row;
}

/** Every row with a `memberReference` goes too. */
export async function deleteMember(tx: Queries, id: string): Promise<void> {
  await tx.delete(members).where(eq(members.id, id));
}
