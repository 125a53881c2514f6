import { and, eq, sql } from "drizzle-orm";
import type { LockStrength } from "drizzle-orm/pg-core";
import { notFound } from "@wayflag/contract/errors";
import { perDatabase, type Database, type Queries } from "@/core/database";
import { members } from "./models";
import { memberVisibleTo } from "./visibility";

export type MemberRow = typeof members.$inferSelect;

export const bylineColumns = {
  id: members.id,
  displayName: members.displayName,
  avatarKey: members.avatarKey,
};
export type BylineRow = Pick<MemberRow, keyof typeof bylineColumns>;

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

const visibleMember = perDatabase((db) =>
  db
    .select()
    .from(members)
    .where(
      and(
        eq(members.id, sql.placeholder("id")),
        memberVisibleTo(sql.placeholder("viewerId"), members.id),
      ),
    )
    .prepare("visible_member"),
);

export async function findVisibleMember(
  db: Database,
  id: string,
  viewerId: string | null,
): Promise<MemberRow | undefined> {
  const [row] = await visibleMember(db).execute({ id, viewerId });
  return row;
}

/** True if the viewer may see the member, who then can't be deleted until the transaction ends. */
export async function holdVisibleMember(
  tx: Queries,
  id: string,
  viewerId: string,
): Promise<boolean> {
  const rows = await tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.id, id), memberVisibleTo(viewerId, members.id)))
    .for("key share");
  return rows.length > 0;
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

/** Comes before a member's write locks a post: their deletion takes the two in that order too. */
export async function holdWriter(tx: Queries, id: string): Promise<void> {
  await lockMember(tx, id, "key share");
}

/** Every row with a `memberReference` goes too. */
export async function deleteMember(tx: Queries, id: string): Promise<void> {
  await tx.delete(members).where(eq(members.id, id));
}
