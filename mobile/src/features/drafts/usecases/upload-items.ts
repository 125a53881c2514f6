import type { NewOrKeptItem } from "@wayflag/contract/media";
import { isRefusal } from "@/lib/api/failures";
import type { FileStore } from "@/lib/device/types";
import { stopIfAborted, type Attempt } from "@/lib/outbox/errand";
import type { MemberSpace } from "@/lib/space/member-space";
import { sourceKeysOf, type DevicePhoto, type DraftItem } from "../lib/draft";
import { PARCELS, type Parcel } from "./item-files";

/** Stores the photo as it is to be posted, filtered and resized, under `targetKey`. */
export type ExportPhoto = (
  files: FileStore,
  photo: DevicePhoto,
  targetKey: string,
) => Promise<void>;

export interface Shipment extends Attempt {
  space: MemberSpace;
  exportPhoto: ExportPhoto;
  items: DraftItem[];
}

async function pack(
  { space, exportPhoto, signal }: Shipment,
  item: DraftItem,
  sourceKey: string,
): Promise<Parcel> {
  stopIfAborted(signal);
  const parcels = space.collection(PARCELS);
  const filterId = item.type === "photo" ? item.filterId : null;
  const packed = await parcels.readStored(sourceKey);
  if (packed?.filterId === filterId) return packed;

  const fileKey = item.type === "photo" ? `${sourceKey}.export.jpg` : sourceKey;
  // The earlier filter's parcel must not outlive its file, which this export replaces.
  if (packed) await parcels.remove(sourceKey);
  if (item.type === "photo") await exportPhoto(space.files, item, fileKey);
  stopIfAborted(signal);
  const parcel = { id: sourceKey, filterId, fileKey };
  await parcels.put(parcel);
  return parcel;
}

/** What a photo counts for in the progress, which starts before the last one is exported. */
const USUAL_PHOTO_BYTES = 700_000;

async function upload(
  { space, signal, madeHeadway }: Shipment,
  parcel: Parcel,
  onProgress: (sent: number, total: number) => void,
): Promise<string> {
  if (parcel.storageKey) return parcel.storageKey;
  onProgress(0, 1);
  const uri = await space.files.uriOf(parcel.fileKey);
  const storageKey = await space.api.upload({ uri, signal, onProgress });
  await space.collection(PARCELS).put({ ...parcel, storageKey });
  madeHeadway();
  return storageKey;
}

/** Gives the storage key of each source file. While one goes up, the next is packed. */
async function uploadFiles(shipment: Shipment): Promise<Map<string, string>> {
  const { space, items, signal, report } = shipment;
  report({ stage: "preparing" });
  const sources = await Promise.all(
    items.flatMap((item) =>
      sourceKeysOf(item).map(async (key) => ({
        pack: () => pack(shipment, item, key),
        bytes: item.type === "photo" ? USUAL_PHOTO_BYTES : await space.files.sizeOf(key),
      })),
    ),
  );

  const totalBytes = sources.reduce((sum, { bytes }) => sum + bytes, 0);
  const storageKeys = new Map<string, string>();
  let bytesBefore = 0;
  for (const [index, source] of sources.entries()) {
    const parcel = await source.pack();
    const uploading = upload(shipment, parcel, (sent, total) => {
      const share = (bytesBefore + (source.bytes * sent) / total) / totalBytes;
      report({ stage: "uploading", file: index + 1, files: sources.length, share });
    });
    // Both end before the attempt does. A failure to pack comes up again in its own turn.
    await Promise.allSettled([uploading, sources[index + 1]?.pack()]);
    storageKeys.set(parcel.id, await uploading);
    bytesBefore += source.bytes;
  }
  stopIfAborted(signal);
  report({ stage: "finishing" });
  return storageKeys;
}

function describeItem(item: DraftItem, storageKeys: string[]): NewOrKeptItem {
  if (item.type === "posted") return { id: item.id };
  const captured = { id: item.id, takenAt: item.takenAt, ...item.position };
  if (item.type === "photo")
    return {
      ...captured,
      type: "photo",
      storageKey: storageKeys[0] ?? "",
      filterId: item.filterId,
    };
  const { startMs: trimStartMs, endMs: trimEndMs } = item.trim;
  return { ...captured, type: "video", segmentKeys: storageKeys, trimStartMs, trimEndMs };
}

/** Uploads what isn't up yet, then calls `send` with the items as the API takes them. */
export async function sendWithItems<Result>(
  shipment: Shipment,
  send: (media: NewOrKeptItem[]) => Promise<Result>,
): Promise<Result> {
  async function attempt(): Promise<Result> {
    const storageKeys = await uploadFiles(shipment);
    return send(
      shipment.items.map((item) =>
        describeItem(
          item,
          sourceKeysOf(item).flatMap((key) => storageKeys.get(key) ?? []),
        ),
      ),
    );
  }

  try {
    return await attempt();
  } catch (error) {
    if (!isRefusal(error, "upload_missing")) throw error;
    // The server sweeps uploads that wait for a week, and names those that it no longer has.
    const parcels = shipment.space.collection(PARCELS);
    for (const sourceKey of shipment.items.flatMap(sourceKeysOf)) {
      const parcel = await parcels.readStored(sourceKey);
      if (parcel?.storageKey && error.fields?.[parcel.storageKey])
        await parcels.put({ ...parcel, storageKey: undefined });
    }
    return attempt();
  }
}
