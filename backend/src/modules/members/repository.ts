import { eq } from "drizzle-orm";
import type { Queries } from "@/core/database";
import { members } from "./models";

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
