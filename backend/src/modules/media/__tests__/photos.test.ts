import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import {
  download,
  KYOTO,
  makePhoto,
  metadataIn,
  noisyPhoto,
  quarterColours,
  quarterPixels,
  quarters,
  UPRIGHT,
} from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const member = await server.signUp();

async function published(bytes) {
  const post = await member.publish({ media: [await member.photoItem({ bytes })] });
  return post.media[0];
}

const FORM_START =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
function openUpload(headers = {}) {
  return request(`${server.url}/v1/media/upload`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${member.accessToken}`,
      "content-type": "multipart/form-data; boundary=edge",
      ...headers,
    },
  }).on("error", () => {});
}

describe("an uploaded photo", () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "is served upright from EXIF orientation %i",
    async (orientation) => {
      const item = await published(await makePhoto({ width: 4032, height: 3024, orientation }));
      expect([item.width, item.height]).toEqual(orientation < 5 ? [2048, 1536] : [1536, 2048]);
      expect(await quarterColours(await download(item.url))).toEqual(UPRIGHT);
      expect(await quarterColours(await download(item.thumbnailUrl))).toEqual(UPRIGHT);
    },
  );

  it.each([
    [12000, 2000, 2048, 341],
    [800, 30000, 55, 2048],
    [100, 75, 100, 75],
  ])("of %i×%i becomes %i×%i", async (width, height, ...expected) => {
    const item = await published(await makePhoto({ width, height }));
    const full = await sharp(await download(item.url)).metadata();
    expect([full.width, full.height]).toEqual(expected);
    expect(await quarterColours(await download(item.previewUrl))).toEqual(UPRIGHT);
  });

  it.each([
    ["WebP", () => quarters().webp()],
    ["AVIF", () => quarters().avif({ effort: 0 })],
    ["CMYK", () => quarters().withIccProfile("cmyk").jpeg()],
  ])("in %s keeps its colours", async (_, picture) => {
    const item = await published(await picture().toBuffer());
    expect(await quarterColours(await download(item.url))).toEqual(UPRIGHT);
  });

  it("in Display P3 is converted to sRGB", async () => {
    const item = await published(
      await quarters().withIccProfile("p3").jpeg({ quality: 100 }).toBuffer(),
    );
    const [, green] = await quarterPixels(await download(item.url));
    expect(Math.abs(green[0] - 40)).toBeLessThan(10);
  });

  it("turns transparency white", async () => {
    const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: "#0000" } });
    const item = await published(await clear.png().toBuffer());
    expect(await quarterColours(await download(item.url))).toEqual(Array(4).fill("white"));
  });

  it("leaves its position, time, device and name in no copy, URL or header", async () => {
    const bytes = await makePhoto({ at: KYOTO, taken: "2026:03:31 07:12:00" });
    expect(await metadataIn(bytes)).toContain("exif");
    const { data } = await member.upload(bytes, "IMG_20260331_0712.jpg");
    const { media } = await member.publish({ media: [await member.photoItem(data)] });

    for (const url of [media[0].url, media[0].previewUrl, media[0].thumbnailUrl]) {
      const response = await fetch(url);
      expect(url + JSON.stringify([...response.headers])).not.toMatch(/IMG_|20260331|Mar 2026/);
      expect(await metadataIn(Buffer.from(await response.arrayBuffer()))).toEqual([]);
    }
  });
});

describe("a bad upload", () => {
  const halfOf = (bytes) => bytes.subarray(0, bytes.length / 2);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const huge = () =>
    sharp({ create: { width: 10_001, height: 10_000, channels: 3, background: "teal" } })
      .jpeg({ quality: 1, optimiseCoding: false })
      .toBuffer();

  it.each([
    ["an SVG", () => svg, 415, "isn't a"],
    ["text", () => "Dear diary", 415, "isn't a"],
    ["half a JPEG", async () => halfOf(await noisyPhoto(600, 400)), 422, "cut short"],
    [
      "half a PNG",
      async () =>
        halfOf(
          await sharp(await noisyPhoto(600, 400))
            .png()
            .toBuffer(),
        ),
      422,
      "cut short",
    ],
    ["an empty file", () => "", 422, "empty"],
    ["a small file with a huge picture", huge, 413, "100 megapixels"],
  ])("of %s names the cause and leaves no file", async (_, make, status, cause) => {
    const before = await server.storedFiles();
    expect(await member.upload(await make())).toMatchObject({
      status,
      error: { message: expect.stringContaining(cause) },
    });
    expect(await server.storedFiles()).toEqual(before);
  });

  it("that announces more than 200 MB is refused before its bytes", async () => {
    const upload = openUpload({ "content-length": 201 * 1024 * 1024 });
    upload.write(FORM_START);
    const [response] = await once(upload, "response");
    expect((await json(response)).error).toMatchObject({
      code: "too_large",
      message: expect.stringContaining("200 MB"),
    });
    upload.destroy();
  });

  it("that streams past 200 MB is cut off and leaves no file", async () => {
    const before = await server.storedFiles();
    const upload = openUpload();
    Readable.from([FORM_START, ...Array(201).fill(Buffer.alloc(1024 * 1024))]).pipe(upload, {
      end: false,
    });
    const [response] = await once(upload, "response");
    expect(response.statusCode).toBe(413);
    upload.destroy();
    expect(await server.storedFiles()).toEqual(before);
  });

  it("cut five times and then finished leaves one upload", async () => {
    const before = await server.storedFiles();
    const bytes = await noisyPhoto(600, 400);
    for (let cut = 0; cut < 5; cut++) {
      const upload = openUpload();
      upload.write(Buffer.concat([Buffer.from(FORM_START), halfOf(bytes)]));
      await expect.poll(server.storedFiles).not.toEqual(before);
      upload.destroy();
      await expect.poll(server.storedFiles).toEqual(before);
    }
    const { data } = await member.upload(bytes);
    const added = (await server.storedFiles()).filter((file) => !before.includes(file));
    expect(added).toEqual(Array(3).fill(expect.stringContaining(data.storageKey)));
  });
});
