import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { download, quarterColours, quarterPixels, quarters, UPRIGHT } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";
import {
  describeVideo,
  frameAt,
  frameNumbers,
  loudestSound,
  makeVideo,
  numberedVideo,
  numbersFrom,
  publishVideo,
  undecodableVideo,
} from "@wayflag/test/videos";
import { probeClip } from "../video/probe";
import { quickTools } from "../video/tools";

const server = await suiteServer();
const member = await server.signUp();

async function served(segments, fields) {
  const { status, failureReason, media } = await publishVideo(member, segments, fields);
  expect({ status, failureReason }).toEqual({ status: "published", failureReason: null });
  const bytes = await download(media[0].url);
  return { item: media[0], bytes, ...(await describeVideo(bytes)) };
}

async function colourError(picture) {
  const [found, wanted] = await Promise.all(
    [picture, await quarters().png().toBuffer()].map(quarterPixels),
  );
  return Math.max(...found.flat().map((level, index) => Math.abs(level - wanted.flat()[index])));
}

describe.concurrent("a published video", () => {
  it("holds exactly the frames of its cut, and no sound from outside it", async () => {
    const segments = await Promise.all([
      numberedVideo({ seconds: 20, toneWhen: "lt(t,10.05)" }),
      numberedVideo({ seconds: 20, firstNumber: 600, toneWhen: "gt(t,5.15)" }),
    ]);
    const video = await served(segments, { trimStartMs: 10_100, trimEndMs: 25_100 });
    expect(await frameNumbers(video.bytes)).toEqual(numbersFrom(303, 450));
    expect(await loudestSound(segments[0])).toBeGreaterThan(0.5);
    expect(await loudestSound(video.bytes)).toBeLessThan(0.02);
    expect(video.item.durationMs).toBe(15_000);
    expect(video.seconds).toBeCloseTo(15, 1);
  });

  it("is H.264 and AAC with a fast start, a poster and ranges, and tells nothing of its origin", async () => {
    const tags =
      "-metadata location=+35.0116+135.7680/ -metadata creation_time=2026-03-31T07:12:00Z -metadata title=Testphone";
    const original = await makeVideo({ tags });
    expect((await describeVideo(original)).tags).toHaveProperty("location");
    const { item, bytes, ...video } = await served([original]);

    expect(video.streams.map((stream) => stream.codec_name)).toEqual(["h264", "aac"]);
    expect(bytes.indexOf("moov")).toBeLessThan(bytes.indexOf("mdat"));
    expect(await colourError(await frameAt(bytes, 1))).toBeLessThan(10);
    expect(await colourError(await download(item.thumbnailUrl))).toBeLessThan(10);

    const part = await fetch(item.url, { headers: { range: "bytes=100-199" } });
    expect([part.status, part.headers.get("content-type")]).toEqual([206, "video/mp4"]);
    expect(Buffer.from(await part.arrayBuffer())).toEqual(bytes.subarray(100, 200));
    expect(
      JSON.stringify([video, item.url, [...part.headers], bytes.toString("latin1")]),
    ).not.toMatch(/\blocation|loci|creation_time|Testphone|IMG_|20260331|Mar 2026/);
  });

  it.each(["arib-std-b67", "smpte2084"])(
    "is upright and keeps its colours when made from portrait 10-bit HEVC in %s",
    async (transfer) => {
      const toHdr = `zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le`;
      const labels = `-color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`;
      const lying = await makeVideo({
        orientation: 6,
        seconds: 1.5,
        as: `-vf format=gbrp,${toHdr} ${labels} -c:v libx265 -preset ultrafast -f mov`,
      });
      const quarterTurn = Buffer.from("000000000001000000000000ffff000000000000", "hex");
      quarterTurn.copy(lying, lying.indexOf("tkhd") + 44);

      const video = await served([lying]);
      expect(video).toMatchObject({ width: 90, height: 160, item: { durationMs: 1500 } });
      expect(video.streams[0]).toMatchObject({ pix_fmt: "yuv420p", color_transfer: "bt709" });
      expect(await colourError(await frameAt(video.bytes, 1))).toBeLessThan(25);
    },
  );

  it("gets its length from the frames of a silent WebM that states none", async () => {
    const webm = await makeVideo({ seconds: 2.5, sound: false, as: "-c:v libvpx -live 1 -f webm" });
    expect((await describeVideo(webm)).seconds).toBeNaN();
    expect(await served([webm], { trimStartMs: 1000 })).toMatchObject({
      seconds: 1.5,
      streams: { length: 1 },
    });
  });

  it("joins segments of different shapes, rates and sound, in step", async () => {
    const video = await served([
      await makeVideo({ seconds: 2, sound: false }),
      await makeVideo({ seconds: 1.2, width: 60, height: 180, as: "-r 25 -c:v libvpx -f webm" }),
    ]);
    expect(video).toMatchObject({ width: 160, height: 90, item: { durationMs: 3200 } });
    expect(await quarterColours(await frameAt(video.bytes, 1.9))).toEqual(UPRIGHT);
    // The narrow picture stands between black bars.
    expect(await quarterColours(await frameAt(video.bytes, 2.1))).toEqual(Array(4).fill("black"));
    expect(await loudestSound(video.bytes, "-t 1.9")).toBe(0);
    expect(await loudestSound(video.bytes, "-ss 2.1 -t 0.1")).toBeGreaterThan(0.05);
  });

  it("is at most 1080p", async () => {
    const as = "-r 4 -c:v libx264 -preset ultrafast -vf scale=1440:2560 -f mp4";
    expect(
      await served([await makeVideo({ seconds: 1, width: 90, height: 160, as })]),
    ).toMatchObject({
      width: 1080,
      height: 1920,
      item: { width: 1080, height: 1920, ratio: "16:9" },
    });
  });
});

describe("a bad video", () => {
  async function cutShort() {
    const whole = await makeVideo({ seconds: 6, tags: "-movflags +faststart" });
    return whole.subarray(0, whole.length * 0.7);
  }
  const headless = async () => (await makeVideo()).subarray(0, 2000);

  it.concurrent.each([
    ["frames of noise", undecodableVideo, "can't be decoded"],
    ["its end missing", cutShort, "cut short"],
    ["its header missing", headless, "can't be decoded"],
    ["half a second", () => makeVideo({ seconds: 0.5 }), "too short"],
    ["61 s", () => makeVideo({ seconds: 61, sound: false, width: 16, height: 16 }), "60 s"],
  ])("with %s fails its post, with the reason", async (_, make, reason) => {
    expect(await publishVideo(member, [await make()])).toMatchObject({
      status: "failed",
      failureReason: expect.stringContaining(reason),
    });
  });

  /** sharp writes no HEVC, so this is an AVIF relabelled, which is all that anything reads of it. */
  async function heic() {
    const avif = await quarters({ width: 64, height: 64 }).avif({ effort: 0 }).toBuffer();
    return Buffer.from(avif.toString("latin1").replaceAll("avif", "heic"), "latin1");
  }

  it.each([
    ["4100 px wide", () => makeVideo({ width: 4100, height: 16, seconds: 1 }), 413, "4096 px"],
    ["a playlist", () => "ffconcat version 1.0\nfile other.mp4\n", 415, "isn't a"],
    ["a HEIC photo", heic, 415, "HEIC"],
  ])("that is %s is refused at once, and leaves no file", async (_, make, status, cause) => {
    await expect.poll(() => server.sql("select id from graphile_worker.jobs")).toEqual([]);
    const before = await server.storedFiles();
    for (const name of ["a.mp4", "a.jpg"]) {
      expect(await member.upload(await make(), name)).toMatchObject({
        status,
        error: { message: expect.stringContaining(cause) },
      });
    }
    expect(await server.storedFiles()).toEqual(before);
  });

  it("that is a playlist opens no other file, should it ever reach ffmpeg", async () => {
    const { storage, settings } = server.context;
    await storage.inWorkshop(async (folder) => {
      const probe = (name) => probeClip(quickTools(settings), join(folder, name));
      await writeFile(join(folder, "other.mp4"), await makeVideo());
      await writeFile(join(folder, "list.mp4"), "ffconcat version 1.0\nfile other.mp4\n");
      expect((await probe("other.mp4")).lengthMs).toBe(2000);
      await expect(probe("list.mp4")).rejects.toThrow("can't be decoded");
    });
  });
});
