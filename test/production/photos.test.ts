import { spawnSync } from "node:child_process";
import { setTimeout as pause } from "node:timers/promises";
import sharp from "sharp";
import { expect, it } from "vitest";
import { deployment } from "../support/deployment";
import { download, makePhoto } from "../support/photos";

const site = await deployment();
const PATIENT = { timeout: 60_000, interval: 5 };

function darkroomsOf({ pid }) {
  const { stdout } = spawnSync("pgrep", ["-P", pid, "-f", "darkroom"], { encoding: "utf8" });
  return stdout.split("\n").filter(Boolean).map(Number);
}

it("makes the copies of many photos at once, and says why a bad one is refused", async () => {
  const member = await (await site.startServer()).signUp();
  const widths = [100, 200, 300, 400, 500, 600, 700, 800, 900];
  const photos = await Promise.all(widths.map((width) => makePhoto({ width, height: 100 })));
  const [half, text, ...media] = await Promise.all([
    member.upload(photos[8].subarray(0, photos[8].length / 2)),
    member.upload(Buffer.from("Dear diary")),
    ...photos.map((bytes) => member.photoItem({ bytes })),
  ]);
  expect([half, text]).toMatchObject([
    { status: 422, error: { message: "This picture is damaged or cut short." } },
    { status: 415, error: { code: "unsupported_file" } },
  ]);

  const served = [];
  for (const { url, width } of (await member.publish({ media })).media)
    served.push([width, (await sharp(await download(url)).metadata()).width]);
  expect(served).toEqual(widths.map((width) => [width, width]));
});

it("outlives the process that was decoding a photo, and takes the photo at the next try", async () => {
  const server = await site.startServer();
  const [member, photo] = [await server.signUp(), await makePhoto()];
  await member.photoItem();
  const [before, [darkroom]] = [await site.storedFiles(), darkroomsOf(server)];
  process.kill(darkroom, "SIGSTOP");
  const upload = member.upload(photo);
  await expect.poll(site.storedFiles, PATIENT).not.toEqual(before);
  expect(await Promise.race([upload, pause(1000, "waiting")])).toBe("waiting");
  process.kill(darkroom, "SIGKILL");

  expect((await upload).error.code).toBe("internal");
  expect(await site.storedFiles()).toEqual(before);
  expect((await member.upload(photo)).status).toBe(200);
});

it("leaves no process behind when it is killed", async () => {
  const server = await site.startServer();
  await (await server.signUp()).photoItem();
  const [darkroom] = darkroomsOf(server);
  const state = () => spawnSync("ps", ["-o", "state=", darkroom], { encoding: "utf8" }).stdout;
  expect(state()).toMatch(/^[RSD]/);
  await server.kill();
  await expect.poll(state, PATIENT).toMatch(/^(Z|$)/);
});
