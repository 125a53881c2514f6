import { randomBytes } from "node:crypto";
import { notFound } from "@wayflag/contract/errors";
import type { Rendition } from "@wayflag/contract/media";
import type { SecretLink, Travelogue } from "@wayflag/contract/travelogues";
import type { Context, Viewer } from "@/core/context";
import { inTransaction } from "@/core/database";
import type { LinkPreview } from "@/http/web-app";
import { itemFile } from "@/modules/media/items";
import { bylineView } from "@/modules/members/views";
import { findBlocks, findLinkedFile } from "./blocks/repository";
import { findLinkedTravelogue, updateTravelogue } from "./repository";
import { linkView, showByLink, travelogueView } from "./views";
import { lockOwnTravelogue } from "./writing";

export function ensureLink(
  context: Context,
  id: string,
  { memberId }: Viewer,
): Promise<SecretLink> {
  return inTransaction(context.db, async (tx) => {
    const linkToken =
      (await lockOwnTravelogue(tx, id, memberId)).linkToken ?? randomBytes(16).toString("hex");
    await updateTravelogue(tx, id, { linkToken });
    return linkView(context, linkToken);
  });
}

export function endLink({ db }: Context, id: string, { memberId }: Viewer): Promise<void> {
  return inTransaction(db, async (tx) => {
    await lockOwnTravelogue(tx, id, memberId);
    await updateTravelogue(tx, id, { linkToken: null });
  });
}

export async function readLinked(
  { db }: Context,
  token: string,
  origin: string,
): Promise<Travelogue> {
  const [row] = await findLinkedTravelogue(db, { token });
  if (!row) throw notFound("travelogue");
  const blocks = await findBlocks(db, { id: row.id, viewerId: null });
  return travelogueView(row, blocks, showByLink(token, origin), origin);
}

export async function previewLinked(
  { db, settings: { PUBLIC_URL } }: Context,
  token: string,
): Promise<LinkPreview | undefined> {
  const [row] = await findLinkedTravelogue(db, { token });
  return (
    row && {
      title: row.title,
      description: `A travelogue by ${bylineView(row.author, PUBLIC_URL).displayName}`,
      image: row.cover ? showByLink(token, PUBLIC_URL)(row.cover).url : undefined,
    }
  );
}

export async function locateLinkedFile(
  context: Context,
  { name, ...item }: { token: string; mediaId: string; name: Rendition },
): Promise<string> {
  return itemFile(context, await findLinkedFile(context.db, item), name);
}
