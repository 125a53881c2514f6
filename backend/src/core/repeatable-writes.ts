import { eq, sql } from "drizzle-orm";
import type { Revision } from "@wayflag/contract/endpoint";
import { Refusal } from "@wayflag/contract/errors";
import { inTransaction, perDatabase, type Database, type Queries } from "./database";
import { usedIds } from "./models";

type RecordKind = "post" | "comment" | "message" | "travelogue";

interface DeviceId {
  id: string;
  kind: RecordKind | "edit";
  ownerId: string;
}

const idInsert = perDatabase((db: Queries) =>
  db
    .insert(usedIds)
    .values({
      id: sql.placeholder("id"),
      kind: sql.placeholder("kind"),
      ownerId: sql.placeholder("ownerId"),
    })
    .onConflictDoNothing()
    .prepare("spend_id"),
);

/**
 * Marks an id as used, and tells whether this was its first use. A twin request waits here, on
 * the primary key, until the first one ends. A deletion calls it too, in case it overtook the
 * request that makes the record.
 */
export async function spendId(db: Queries, { id, kind, ownerId }: DeviceId): Promise<boolean> {
  const { rowCount } = await idInsert(db).execute({ id, kind, ownerId });
  return rowCount === 1;
}

const NO_ONE = "00000000-0000-0000-0000-000000000000";

/** A deleted member's ids stay used, so that no one can put something else behind an old card or link. */
export async function disownIds(tx: Queries, ownerId: string): Promise<void> {
  await tx.update(usedIds).set({ ownerId: NO_ONE }).where(eq(usedIds.ownerId, ownerId));
}

async function isRepeat(tx: Queries, deviceId: DeviceId): Promise<boolean> {
  if (await spendId(tx, deviceId)) return false;
  const [first] = await tx.select().from(usedIds).where(eq(usedIds.id, deviceId.id));
  if (first?.ownerId === deviceId.ownerId && first.kind === deviceId.kind) return true;
  throw new Refusal("id_taken", "This id is already in use.");
}

interface Creation<Made> extends DeviceId {
  /** Runs only for the first request with this id. It must use `tx` alone, never the pool. */
  create: (tx: Queries) => Promise<void>;
  read: () => Promise<Made | undefined>;
}

/** Makes a record under a device's id. A repeat gets the record as it is now, or 410. */
export async function createOnce<Made>(
  db: Database,
  { create, read, ...deviceId }: Creation<Made>,
): Promise<Made> {
  await inTransaction(db, async (tx) => {
    if (!(await isRepeat(tx, deviceId))) await create(tx);
  });
  const made = await read();
  if (!made) throw new Refusal("deleted", `This ${deviceId.kind} was deleted.`);
  return made;
}

/** False for an edit that is already in. Refuses one made on a stale copy of the locked record. */
export async function admitEdit(
  tx: Queries,
  { editId, baseVersion }: Revision,
  { kind, ownerId, version }: { kind: RecordKind; ownerId: string; version: number },
): Promise<boolean> {
  if (editId && (await isRepeat(tx, { id: editId, kind: "edit", ownerId }))) return false;
  if (baseVersion === undefined || baseVersion === version) return true;
  throw new Refusal("stale_copy", `This ${kind} was changed elsewhere after you began editing.`);
}
