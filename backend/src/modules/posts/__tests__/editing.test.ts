import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { KYOTO, LISBON } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const [author, stranger] = [await server.signUp(), await server.signUp()];
const isStored = async ({ storageKey }) =>
  (await server.storedFiles()).some((file) => file.includes(storageKey));

it("changes only the fields that an edit names, and marks the post edited", async () => {
  const { id, editedAt } = await author.publish({ caption: "Temples", placeAt: KYOTO });
  const edit = async (changes) => (await author.patch(`/posts/${id}`, changes)).data;
  expect(editedAt).toBeNull();
  expect(await edit({ caption: "Gardens" })).toMatchObject({
    place: { name: "Kyoto" },
    editedAt: expect.any(String),
  });
  expect(await edit({ placeAt: LISBON })).toMatchObject({
    caption: "Gardens",
    place: { name: "Lisbon" },
  });
  expect(await edit({ placeId: null })).toMatchObject({ place: null, version: 4 });
});

it("adds, reorders and removes media, and removes the dropped files", async () => {
  const [kept, dropped, added] = [
    await author.photoItem(),
    await author.photoItem(),
    await author.photoItem(),
  ];
  const post = await author.publish({ media: [kept, dropped] });
  const { data } = await author.patch(`/posts/${post.id}`, { media: [added, { id: kept.id }] });
  expect(data.media.map(({ id }) => id)).toEqual([added.id, kept.id]);
  expect([await isStored(kept), await isStored(dropped)]).toEqual([true, false]);
});

it("leaves the post whole when an edit is refused", async () => {
  const [post, other] = [await author.publish(), await author.publish()];
  for (const media of [[], [{ id: other.media[0].id }], [await stranger.photoItem()]]) {
    expect(
      (await author.patch(`/posts/${post.id}`, { caption: "changed", media })).error,
    ).toBeDefined();
  }
  expect((await author.get(`/posts/${post.id}`)).data).toEqual(post);
  expect((await fetch(post.media[0].url)).status).toBe(200);
});

it("accepts a repeated edit without applying it again, and refuses a stale one", async () => {
  const { id } = await author.publish();
  const edit = (body) => author.patch(`/posts/${id}`, body);
  const first = { editId: randomUUID(), baseVersion: 1, caption: "one" };
  expect((await Promise.all([edit(first), edit(first)])).map(({ data }) => data.version)).toEqual([
    2, 2,
  ]);
  await edit({ editId: randomUUID(), baseVersion: 2, caption: "two" });
  expect((await edit(first)).data.caption).toBe("two");

  const stale = { editId: randomUUID(), baseVersion: 2, caption: "three" };
  expect([(await edit(stale)).status, (await edit(stale)).status]).toEqual([409, 409]);
});

it("lets only the author edit or delete, and deletes the files", async () => {
  const item = await author.photoItem();
  const { id } = await author.publish({ media: [item] });
  expect((await stranger.patch(`/posts/${id}`, { caption: "mine now" })).status).toBe(403);
  expect((await stranger.delete(`/posts/${id}`)).status).toBe(403);
  expect((await author.delete(`/posts/${id}`)).status).toBe(200);
  expect((await author.get(`/posts/${id}`)).status).toBe(404);
  expect(await isStored(item)).toBe(false);
});
