import { z } from "zod";
import { Refusal } from "@wayflag/contract/errors";
import { LIMITS } from "@wayflag/contract/limits";
import type { Size } from "@wayflag/contract/media";
import { spanOfFrames, type FrameSpan } from "@wayflag/contract/video";
import { flags, undecodable, untrustedInput, type VideoTools } from "./tools";

const STREAM_ENTRIES = [
  "stream=index,codec_type,codec_name,width,height,sample_aspect_ratio,color_space,color_transfer",
  "stream_disposition=attached_pic",
  "stream_side_data=rotation",
];
const PACKET_ENTRIES = "packet=stream_index,pts_time,flags";

const HDR_TRANSFERS = ["smpte2084", "arib-std-b67"];

/** ffprobe succeeds on a file that is cut short, and only complains. */
const CUT_SHORT = /partial file|ended prematurely/;

const report = z.object({
  streams: z.array(
    z.object({
      index: z.number(),
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      width: z.number().default(0),
      height: z.number().default(0),
      sample_aspect_ratio: z.string().default("1:1"),
      color_space: z.string().optional(),
      color_transfer: z.string().optional(),
      disposition: z.object({ attached_pic: z.number() }),
      side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
    }),
  ),
  packets: z
    .array(
      z.object({ stream_index: z.number(), pts_time: z.string().optional(), flags: z.string() }),
    )
    .default([]),
});
type Report = z.infer<typeof report>;

/** Its size is that of the upright picture, in square pixels. */
interface Tracks extends Size {
  pictureStream: number;
  soundStream: number | undefined;
  hdrTransfer: string | undefined;
  statesColourSpace: boolean;
}

export interface Clip extends Tracks, FrameSpan {
  path: string;
  frames: number;
}

async function ask(tools: VideoTools, path: string, entries: string[]): Promise<Report> {
  const { stdout, stderr } = await tools.ffprobe(
    ...flags({ show_entries: entries.join(":"), of: "json=compact=1" }),
    ...untrustedInput(path),
  );
  if (CUT_SHORT.test(stderr)) throw undecodable();
  return report.parse(JSON.parse(stdout));
}

function tracksOf({ streams }: Report): Tracks {
  const known = streams.filter((stream) => stream.codec_name && !stream.disposition.attached_pic);
  const picture = known.find((stream) => stream.codec_type === "video");
  if (!picture?.width || !picture.height) throw undecodable();
  if (Math.max(picture.width, picture.height) > LIMITS.videoSide)
    throw new Refusal("too_large", `A video can be at most ${LIMITS.videoSide} px a side.`);

  const [across, down] = picture.sample_aspect_ratio.split(":").map(Number);
  const width = Math.ceil(picture.width * (across && down ? across / down : 1));
  const sideways = picture.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return {
    width: sideways ? picture.height : width,
    height: sideways ? width : picture.height,
    pictureStream: picture.index,
    soundStream: known.find((stream) => stream.codec_type === "audio")?.index,
    hdrTransfer: HDR_TRANSFERS.find((transfer) => transfer === picture.color_transfer),
    statesColourSpace: picture.color_space !== undefined,
  };
}

/** Reads only the file's header. */
export async function probeSize(tools: VideoTools, path: string): Promise<Size> {
  return tracksOf(await ask(tools, path, STREAM_ENTRIES));
}

/** Takes the length from the packets, since a header can leave it out or lie. */
export async function probeClip(tools: VideoTools, path: string): Promise<Clip> {
  const found = await ask(tools, path, [...STREAM_ENTRIES, PACKET_ENTRIES]);
  const tracks = tracksOf(found);
  const times = found.packets
    // "D" marks a frame that the file's own edit list hides.
    .filter((packet) => packet.stream_index === tracks.pictureStream && !packet.flags.includes("D"))
    .map((packet) => Number(packet.pts_time))
    .filter(Number.isFinite);
  return { ...tracks, ...spanOfFrames(times), path, frames: times.length };
}
