import { open } from "node:fs/promises";
import { Readable } from "node:stream";
import { formatCaptureTime, localDay } from "@wayflag/contract/capture-time";
import type { Context } from "@/core/context";
import type { AccountRow } from "@/modules/auth/repository";
import { itemFile } from "@/modules/media/items";
import { findFootprintFeatures, findOwnItems, findRecords, type OwnItem } from "./repository";
import { streamZip, type ZipEntry } from "./zip";

const README = `Your Wayflag data

account.json        Your profile and email address
media/              Your photos and videos, named by the day they were taken
media.json          When and where each was taken. The files themselves don't say
footprints.geojson  Your flags. Most map programs open it

The other files hold your posts, travelogues, comments, likes, messages, blocks and reports,
newest first. A mediaId in them is an id in media.json.
`;

const takenAtOf = (item: OwnItem): string =>
  formatCaptureTime(item.takenAtMs, item.utcOffsetMinutes);

const fileNameOf = (item: OwnItem): string =>
  `media/${localDay(takenAtOf(item))}_${item.id}.${item.type === "photo" ? "jpg" : "mp4"}`;

function textEntry(name: string, text: string | AsyncIterable<string>): ZipEntry {
  return { name, content: Readable.from(text, { objectMode: false }), compress: true };
}

async function* jsonList(
  records: AsyncIterable<unknown>,
  before = "",
  after = "",
): AsyncIterable<string> {
  let separator = "";
  yield `${before}[`;
  for await (const record of records) {
    yield `${separator}\n${JSON.stringify(record)}`;
    separator = ",";
  }
  yield `\n]${after}\n`;
}

async function* describeItems(items: AsyncIterable<OwnItem>): AsyncIterable<object> {
  for await (const item of items) {
    const { storageKey, takenAtMs, utcOffsetMinutes, ...facts } = item;
    yield { ...facts, takenAt: takenAtOf(item), file: storageKey && fileNameOf(item) };
  }
}

/** Gives nothing for a video that is still being made, or a file deleted during the download. */
async function* fileEntry(
  context: Context,
  item: Pick<OwnItem, "type" | "storageKey">,
  entry: Pick<ZipEntry, "name" | "mtime">,
): AsyncIterable<ZipEntry> {
  if (!item.storageKey) return;
  const path = itemFile(context, item, item.type === "photo" ? "full.jpg" : "video.mp4");
  const file = await open(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "ENOENT") throw error;
  });
  if (file) yield { ...entry, content: file.createReadStream(), compress: false };
}

async function* entriesOf(
  context: Context,
  { members, credentials }: AccountRow,
): AsyncIterable<ZipEntry> {
  const { db } = context;
  const { id, displayName, bio, createdAt, avatarKey } = members;
  const account = { id, displayName, bio, email: credentials.email, createdAt };

  yield textEntry("README.txt", README);
  yield textEntry("account.json", JSON.stringify(account, null, 2));
  for (const [name, records] of Object.entries(findRecords(db, id)))
    yield textEntry(`${name}.json`, jsonList(records));
  yield textEntry(
    "footprints.geojson",
    jsonList(findFootprintFeatures(db, id), '{"type":"FeatureCollection","features":', "}"),
  );
  yield textEntry("media.json", jsonList(describeItems(findOwnItems(db, id))));

  yield* fileEntry(context, { type: "photo", storageKey: avatarKey }, { name: "avatar.jpg" });
  for await (const item of findOwnItems(db, id))
    yield* fileEntry(context, item, { name: fileNameOf(item), mtime: new Date(item.takenAtMs) });
}

export function streamArchive(context: Context, account: AccountRow): Readable {
  return streamZip(entriesOf(context, account));
}
