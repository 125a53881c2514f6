import { CustomSource, EncodedPacketSink, Input, MATROSKA, MP4, QTFF, WEBM } from "mediabunny";
import type { Size } from "@wayflag/contract/media";
import { spanOfFrames, type Timed } from "@wayflag/contract/video";
import type { OpenFile } from "@/lib/device/types";

/** What a video file says of itself. Its size is the upright picture's. */
export interface Footage extends Size, Timed {
  createdAtMs: number | undefined;
  tags: Record<string, unknown>;
}

/** Reads the container alone, so it works for codecs that this device can't play. */
export async function readFootage({ size, read }: OpenFile): Promise<Footage> {
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new CustomSource({ getSize: () => size, read, prefetchProfile: "fileSystem" }),
  });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error("The file has no picture");
    const times: number[] = [];
    const packets = new EncodedPacketSink(track);
    let packet = await packets.getFirstPacket({ metadataOnly: true });
    while (packet) {
      // An edit list hides the frames before zero.
      if (packet.timestamp >= 0) times.push(packet.timestamp);
      packet = await packets.getNextPacket(packet, { metadataOnly: true });
    }
    const { creationTime, raw = {} } = await input.getMetadataTags();
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      lengthMs: spanOfFrames(times).lengthMs,
      createdAtMs: creationTime?.getTime(),
      tags: raw,
    };
  } finally {
    input.dispose();
  }
}
