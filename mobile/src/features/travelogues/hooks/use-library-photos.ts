import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { z } from "zod";
import { position } from "@wayflag/contract/geo";
import { phoneLibrary } from "@/features/library/device/phone-library";
import type { LibraryAsset, PhoneLibrary } from "@/features/library/lib/types";
import { captureReader } from "@/features/library/usecases/import-files";
import { newId } from "@/lib/ids";
import { useCollection, useMember } from "@/lib/space/hooks";
import type { MemberSpace } from "@/lib/space/member-space";
import { toastFailure } from "@/lib/toast";
import type { Candidate } from "../lib/candidates";

const [LIST_PAGE, READ_BATCH] = [5000, 250];

/** When and where library photos were taken, by asset id. It never leaves the device. */
const LIBRARY_INDEX = {
  name: "library-index",
  schema: z.object({
    id: z.string(),
    shots: z.record(z.string(), z.object({ takenAt: z.string(), position: position.nullable() })),
  }),
};

async function listAll(library: PhoneLibrary, offset = 0): Promise<LibraryAsset[]> {
  const page = await library.list(offset, LIST_PAGE);
  return page.length < LIST_PAGE ? page : page.concat(await listAll(library, offset + LIST_PAGE));
}

/** A position costs a file read, so each is read once, newest photo first. */
async function indexNewAssets(
  space: MemberSpace,
  library: PhoneLibrary,
  assets: LibraryAsset[],
  signal: AbortSignal,
): Promise<void> {
  const index = space.collection(LIBRARY_INDEX);
  const [{ settleCaptureTimes }] = await Promise.all([captureReader.load(), index.loaded]);
  const known = new Set(index.all().flatMap(({ shots }) => Object.keys(shots)));
  const unread = assets.filter(({ id }) => !known.has(id));

  while (unread.length > 0 && !signal.aborted) {
    const captures = await Promise.all(
      unread.splice(0, READ_BATCH).map(async (asset) => ({
        id: asset.id,
        timeMs: asset.takenAtMs,
        timeIs: "instant" as const,
        offsetMinutes: null,
        position: await library.positionOf(asset).catch(() => null),
      })),
    );
    const shots = settleCaptureTimes(captures).map(
      (shot) => [shot.id, { takenAt: shot.takenAt, position: shot.position }] as const,
    );
    await index.put({ id: newId(), shots: Object.fromEntries(shots) });
  }
}

interface LibraryPhotos {
  /** False in a browser, and on a phone that denies access: there the member chooses files. */
  available: boolean;
  photos: Candidate[];
  unread: number;
}

export function useLibraryPhotos(): LibraryPhotos {
  const { space } = useMember();
  const batches = useCollection(LIBRARY_INDEX).items;
  const { data: assets, isPending } = useQuery({
    queryKey: ["whole-library"],
    queryFn: async () =>
      phoneLibrary && (await phoneLibrary.requestAccess()) !== "none"
        ? listAll(phoneLibrary)
        : null,
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    meta: { fleeting: true },
  });

  useEffect(() => {
    const leaving = new AbortController();
    if (phoneLibrary && assets)
      toastFailure(indexNewAssets(space, phoneLibrary, assets, leaving.signal));
    return () => leaving.abort();
  }, [space, assets]);

  const photos = useMemo(() => {
    const shots = new Map([...batches.values()].flatMap((batch) => Object.entries(batch.shots)));
    return (assets ?? []).flatMap((asset): Candidate[] => {
      const shot = shots.get(asset.id);
      return shot ? [{ ...shot, id: asset.id, from: "library", asset }] : [];
    });
  }, [assets, batches]);

  return {
    available: phoneLibrary !== null && (isPending || !!assets),
    photos,
    unread: (assets?.length ?? 0) - photos.length,
  };
}
