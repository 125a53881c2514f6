import { expect, it } from "vitest";
import { download, KYOTO, makePhoto, metadataIn } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();

it("shows others the name and bio as typed, and nothing of the account", async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const typed = { displayName: '<script>"Ana"', bio: "Slow trains 👨‍👩‍👧‍👦" };
  await ana.patch("/me", { ...typed, isModerator: true });
  expect((await ben.get(`/users/${ana.id}`)).data).toEqual({
    ...typed,
    id: ana.id,
    avatarUrl: null,
    createdAt: ana.user.createdAt,
    url: `https://wayflag.example/members/${ana.id}`,
  });
  expect((await ana.get("/me")).data.isModerator).toBe(false);
});

it("serves an avatar without metadata, and removes its files when it is replaced or removed", async () => {
  const ana = await server.signUp();
  async function setAvatar() {
    const avatarKey = (await ana.upload(await makePhoto({ at: KYOTO }))).data.storageKey;
    await ana.patch("/me", { avatarKey });
    return (await ana.patch("/me", { avatarKey })).data.avatarUrl;
  }
  const [first, second] = [await setAvatar(), await setAvatar()];
  await ana.patch("/me", { bio: "Keeps the avatar" });
  expect((await fetch(first)).status).toBe(404);
  expect(await metadataIn(await download(second))).toEqual([]);

  await ana.patch("/me", { avatarKey: null });
  expect(await server.storedFiles()).toEqual([]);
});

it("refuses as an avatar an upload that a post already holds", async () => {
  const ana = await server.signUp();
  const item = await ana.photoItem();
  await ana.publish({ media: [item], visibility: "private" });
  expect((await ana.patch("/me", { avatarKey: item.storageKey })).status).toBe(422);
});
