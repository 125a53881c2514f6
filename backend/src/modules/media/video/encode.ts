import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { LIMITS } from "@wayflag/contract/limits";
import { scaledEvenly, type Part, type Plan } from "./plan";
import type { Clip } from "./probe";
import { flags, THREADS, untrustedInput, type Options, type VideoTools } from "./tools";

const SAMPLE_RATE = 48_000;

export const H264: Options = {
  "c:v": "libx264",
  preset: "veryfast",
  crf: 23,
  threads: THREADS,
  // Gives every part the same headers, so that they join without another encode.
  "x264-params": "stitchable=1",
  a53cc: 0,
  color_range: "tv",
  colorspace: "bt709",
  color_primaries: "bt709",
  color_trc: "bt709",
};

const NO_METADATA: Options = { map_metadata: -1, map_chapters: -1, fflags: "+bitexact" };

/** Scales a clip to fit the frame, and brings its colours to BT.709. */
function fitFilters(clip: Clip, frame: Plan): string[] {
  const { width, height } = scaledEvenly(
    clip,
    Math.min(frame.width / clip.width, frame.height / clip.height),
  );
  const scale = `scale=${width}:${height}`;
  if (clip.hdrTransfer) {
    return [
      scale,
      // 203 nits is HDR's paper white. Möbius leaves what is below it and rolls off the rest.
      `zscale=tin=${clip.hdrTransfer}:pin=bt2020:min=bt2020nc:t=linear:p=bt709:m=gbr:npl=203`,
      "format=gbrpf32le",
      "tonemap=mobius:param=0.5:desat=0:peak=5",
      "zscale=t=bt709:m=bt709:r=tv",
    ];
  }
  // Players read unlabelled HD as BT.709, where ffmpeg would take BT.601.
  const unlabelledHd = !clip.statesColourSpace && Math.min(clip.width, clip.height) >= 720;
  const matrix = unlabelledHd ? "bt709" : "auto";
  return [`${scale}:in_color_matrix=${matrix}:out_color_matrix=bt709:out_range=tv`];
}

function pictureChain({ clip, keptSeconds, frames }: Part, plan: Plan): string {
  const keptFrames = Math.ceil(keptSeconds * plan.rate - 1e-6);
  const filters = [
    `fps=${plan.rate}:start_time=0`,
    `trim=end_frame=${keptFrames}`,
    ...fitFilters(clip, plan),
    "format=yuv420p",
    `pad=${plan.width}:${plan.height}:-1:-1`,
    "setsar=1",
    // A part that runs short repeats its last frame; it never borrows one from past the cut.
    `tpad=stop=${frames}:stop_mode=clone`,
    `trim=end_frame=${frames}`,
    "setpts=N",
  ];
  return `[0:${clip.pictureStream}]${filters.join()}`;
}

function soundChain({ clip, keptSeconds, frames }: Part, { rate }: Plan): string {
  const samples = Math.round((frames * SAMPLE_RATE) / rate);
  const filters = [
    `atrim=start=0:end=${keptSeconds.toFixed(6)}`,
    `aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
    "aformat=sample_fmts=s16:channel_layouts=stereo",
    `apad=whole_len=${samples}`,
    `atrim=end_sample=${samples}`,
  ];
  const source = clip.soundStream === undefined ? "anullsrc," : `[0:${clip.soundStream}]`;
  return source + filters.join();
}

function encodePart(tools: VideoTools, part: Part, plan: Plan, target: string): Promise<void> {
  const chains = [pictureChain(part, plan), ...(plan.hasSound ? [soundChain(part, plan)] : [])];
  return tools.ffmpeg(
    ...flags({ max_error_rate: 0.1, abort_on: "empty_output_stream" }),
    // The filters make the cut, so that a frame that is still showing at its start is kept.
    "-noaccurate_seek",
    ...untrustedInput(part.clip.path, {
      threads: THREADS,
      max_pixels: LIMITS.videoSide ** 2,
      // A browser's recorder can change size midway, which must not restart the frame count.
      "reinit_filter:v": 0,
      seek_timestamp: 1,
      ss: part.seekSeconds.toFixed(6),
    }),
    ...flags({
      filter_complex_threads: THREADS,
      filter_complex: chains.join(";"),
      r: plan.rate,
      ...H264,
      // AAC pads each stream that it makes, so the sound is compressed only once it is whole.
      "c:a": "pcm_s16le",
      ...NO_METADATA,
    }),
    "-sn",
    target,
  );
}

/**
 * Writes the planned video to `target`. Each part is encoded alone, in `scratch`: one filter graph
 * over all of them would hold a decoder for each in memory.
 */
export async function encodeVideo(
  tools: VideoTools,
  plan: Plan,
  scratch: string,
  target: string,
): Promise<void> {
  const lines: string[] = [];
  for (const [index, part] of plan.parts.entries()) {
    await encodePart(tools, part, plan, join(scratch, `${index}.mov`));
    lines.push(`file ${index}.mov`, `duration ${(part.frames / plan.rate).toFixed(6)}`);
  }
  const list = join(scratch, "parts.txt");
  await writeFile(list, lines.join("\n"));
  await tools.ffmpeg(
    ...flags({ protocol_whitelist: "file", f: "concat", auto_convert: 0, i: list }),
    ...flags({ "c:v": "copy", "c:a": "aac", "b:a": "128k", movflags: "+faststart" }),
    ...flags(NO_METADATA),
    target,
  );
}

export function extractPoster(tools: VideoTools, video: string, target: string): Promise<void> {
  return tools.ffmpeg(
    ...untrustedInput(video, { threads: 1 }),
    ...flags({ "frames:v": 1, threads: 1, compression_level: 0 }),
    target,
  );
}
