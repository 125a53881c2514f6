import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getMediaSupport } from "@wayflag/contract/media";
import { keptPieces } from "@wayflag/contract/video";
import type { FileStore } from "@/lib/device/types";
import { useMember } from "@/lib/space/hooks";
import { grabStills, type Still } from "./device/stills";
import type { Segment } from "./lib/draft";

const STILL_SIDE = 360;

/** Made from a file that is on the device and never changes. */
export const FROM_STORED_FILE = {
  networkMode: "always",
  staleTime: "static",
  gcTime: 60_000,
  meta: { fleeting: true },
} as const;

async function stillsAt(
  files: FileStore,
  segments: Segment[],
  timesMs: number[],
): Promise<Still[]> {
  const stills: Still[] = [];
  for (const { segment, offsetMs } of keptPieces(segments, { startMs: 0, endMs: Infinity })) {
    const seconds = timesMs
      .filter((ms) => ms >= offsetMs && ms < offsetMs + segment.lengthMs)
      .map((ms) => (ms - offsetMs) / 1000);
    if (seconds.length > 0)
      stills.push(...(await grabStills(await files.uriOf(segment.fileKey), seconds, STILL_SIDE)));
  }
  return stills;
}

/** A video's frames at these times. There are none if this device can't decode it. */
export function useStills(segments: Segment[], timesMs: number[]): Still[] | undefined {
  const { files } = useMember().space;
  return useQuery({
    ...FROM_STORED_FILE,
    queryKey: ["stills", segments, timesMs],
    queryFn: () => stillsAt(files, segments, timesMs).catch((): Still[] => []),
    placeholderData: keepPreviousData,
  }).data;
}

/** True until the server says otherwise, so that a member who is offline can record. */
export function useVideoSupport(): boolean {
  const { api } = useMember().space;
  const { data } = useQuery({
    queryKey: ["media-support"],
    queryFn: () => api.call(getMediaSupport, {}),
  });
  return data?.video ?? true;
}
