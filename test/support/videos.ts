import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { dataOf } from "./members";
import { quarters } from "./photos";

/** Runs a command line in a folder where `input` is the file "in". Gives the file "out". */
async function runOn(input, commandLine) {
  const cwd = await mkdtemp(join(tmpdir(), "wayflag-video-"));
  try {
    if (input) await writeFile(join(cwd, "in"), input);
    const [program, ...args] = commandLine.trim().split(/\s+/);
    const { stdout } = await promisify(execFile)(program, ["-v", "error", ...args], { cwd });
    return stdout || (await readFile(join(cwd, "out")));
  } finally {
    await rm(cwd, { recursive: true });
  }
}

export const ffmpeg = (args, input) => runOn(input, `ffmpeg ${args} out`);

const MP4 = "-c:v libx264 -preset ultrafast -pix_fmt yuv420p -f mp4";

/** The four coloured quarters of a test photo, filmed. `as` is ffmpeg's output options. */
export async function makeVideo({ seconds = 2, sound = true, as = MP4, tags = "", ...size } = {}) {
  const still = await quarters({ width: 160, height: 90, ...size })
    .png()
    .toBuffer();
  const tone = sound ? "-f lavfi -i sine=r=8000" : "";
  return ffmpeg(`-framerate 30 -loop 1 -i in ${tone} -t ${seconds} ${tags} ${as}`, still);
}

const BITS = 12;

/**
 * Thirty frames a second, each showing its number as a row of bars. It is silent but for a tone
 * while `toneWhen`, an ffmpeg expression of the time t, holds.
 */
export function numberedVideo({ seconds, firstNumber = 0, toneWhen = "0" }) {
  const bars = `geq=lum='16+219*mod(floor((N+${firstNumber})/pow(2,X)),2)'`;
  const picture = `nullsrc=s=${BITS}x2:r=30,format=gray,${bars},scale=192:108:flags=neighbor`;
  const sound = `aevalsrc='0.8*sin(2765*t)*(${toneWhen})':s=16000`;
  return ffmpeg(`-f lavfi -i ${picture} -f lavfi -i ${sound} -t ${seconds} -bf 2 ${MP4}`);
}

/** The number of every frame in the file, even of those that an edit list hides from players. */
export async function frameNumbers(video) {
  const pixels = await ffmpeg(
    `-ignore_editlist 1 -i in -fps_mode passthrough -vf scale=${BITS}:1:flags=area -pix_fmt gray -f rawvideo`,
    video,
  );
  return Array.from({ length: pixels.length / BITS }, (_, frame) =>
    pixels
      .subarray(frame * BITS, (frame + 1) * BITS)
      .reduce((number, level, bit) => number + (level > 128 ? 2 ** bit : 0), 0),
  );
}

export const numbersFrom = (first, count) => Array.from({ length: count }, (_, n) => first + n);

/** From 0 to 1, over the whole file or over the part that ffmpeg's `-ss` and `-t` name. */
export async function loudestSound(video, part = "") {
  const samples = await ffmpeg(`-ignore_editlist 1 -i in ${part} -ac 1 -f u8`, video);
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample - 128)), 0) / 128;
}

export const frameAt = (video, seconds) =>
  ffmpeg(`-ss ${seconds} -i in -frames:v 1 -c:v png -f image2`, video);

export async function describeVideo(video) {
  const { streams, format } = JSON.parse(
    await runOn(video, "ffprobe -show_streams -show_format -of json in"),
  );
  const { width, height } = streams.find((stream) => stream.codec_type === "video");
  return { width, height, seconds: Number(format.duration), streams, tags: format.tags };
}

/** An MP4 whose header is sound and whose frames are noise. */
export async function undecodableVideo() {
  const video = await makeVideo({ sound: false });
  return video.fill(0x5a, video.indexOf("mdat") + 4, video.lastIndexOf("moov") - 4);
}

/** Uploads the segments, and gives the item that a post would carry. */
export async function videoItem(member, segments, fields = {}) {
  const segmentKeys = [];
  for (const bytes of segments)
    segmentKeys.push(dataOf(await member.upload(bytes, "IMG_20260331_0712.mp4")).storageKey);
  return {
    id: randomUUID(),
    type: "video",
    takenAt: "2026-04-03T10:00:00+09:00",
    segmentKeys,
    ...fields,
  };
}

/** The post once the server has finished with its videos, one way or the other. */
export async function processed(member, { id }) {
  for (;;) {
    const post = dataOf(await member.get(`/posts/${id}`));
    if (post.status !== "uploading") return post;
    await new Promise((resume) => setTimeout(resume, 50));
  }
}

export async function publishVideo(member, segments, fields) {
  const media = [await videoItem(member, segments, fields)];
  return processed(member, await member.publish({ media }));
}
