import { randomUUID } from "node:crypto";
import { afterEach, describe, expect, it, vi } from "vitest";
import { KYOTO } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";
import { sweepUploads } from "@/modules/media/uploads";

const server = await suiteServer();
const [author, stranger] = [await server.signUp(), await server.signUp()];
afterEach(() => vi.useRealTimers());

describe("publishing", () => {
  it("names the place of a draft made offline, and shows others only that place", async () => {
    const post = await author.publish({ placeAt: KYOTO, media: [await author.photoItem(KYOTO)] });
    expect(post.place).toMatchObject({
      name: "Kyoto",
      countryCode: "JP",
      countryName: "Japan",
      lat: 35.021,
      lng: 135.754,
    });
    expect(post.media[0]).toMatchObject({ ...KYOTO, takenAt: "2026-04-03T10:00:00.000+09:00" });

    for (const answer of [
      await stranger.get(`/posts/${post.id}`),
      await server.guest.get("/feed"),
    ]) {
      expect(JSON.stringify(answer.data)).toContain(post.id);
      expect(JSON.stringify(answer.data)).not.toMatch(/35\.01163|135\.76802|takenAt/);
    }
  });

  it("makes one post of a request sent four times, two at once", async () => {
    const member = await server.signUp();
    const body = await member.newPost();
    const send = () => member.post("/posts", body);
    const answers = [...(await Promise.all([send(), send()])), await send(), await send()];
    expect(answers.map(({ data }) => data)).toEqual(Array(4).fill(answers[0].data));
    expect(await member.getAll(`/users/${member.id}/posts`)).toHaveLength(1);
  });

  it("lets neither an edit nor a deletion be undone by a late repeat", async () => {
    const body = await author.newPost({ caption: "first" });
    await author.post("/posts", body);
    await author.patch(`/posts/${body.id}`, { caption: "second" });
    expect((await author.post("/posts", body)).data.caption).toBe("second");
    await author.delete(`/posts/${body.id}`);
    expect((await author.post("/posts", body)).status).toBe(410);
  });

  it("stays deleted when the deletion overtakes it", async () => {
    const body = await author.newPost();
    await author.delete(`/posts/${body.id}`);
    expect((await author.post("/posts", body)).status).toBe(410);
  });

  it("refuses someone else's post id, media id or upload", async () => {
    const theirs = await author.publish();
    const attempt = async (fields) =>
      (await stranger.post("/posts", await stranger.newPost(fields))).error.code;
    expect(await attempt({ id: theirs.id })).toBe("id_taken");
    expect(await attempt({ media: [await stranger.photoItem({ id: theirs.media[0].id })] })).toBe(
      "id_taken",
    );
    expect(await attempt({ media: [await author.photoItem()] })).toBe("upload_missing");
  });

  it("lets one upload serve only one item", async () => {
    const item = await author.photoItem();
    const twice = await author.post(
      "/posts",
      await author.newPost({ media: [item, { ...item, id: randomUUID() }] }),
    );
    expect(twice.error.code).toBe("upload_missing");
    expect((await author.publish({ media: [item] })).media).toHaveLength(1);
  });

  it("sweeps uploads that nothing claimed for a week, and names them to a late draft", async () => {
    const [claimed, forgotten] = [await author.photoItem(), await author.photoItem()];
    await author.publish({ media: [claimed] });
    await server.sql("update uploads set expires_at = expires_at - interval '7 days'");
    const fresh = await author.photoItem();
    await sweepUploads(server.context);

    const files = (await server.storedFiles()).join();
    expect([claimed, fresh, forgotten].map(({ storageKey }) => files.includes(storageKey))).toEqual(
      [true, true, false],
    );
    const late = await author.post("/posts", await author.newPost({ media: [fresh, forgotten] }));
    expect(Object.keys(late.error.fields)).toEqual([forgotten.storageKey]);
  });

  it.each([
    ["499 letters and a family emoji", `${"a".repeat(499)}👨‍👩‍👧‍👦`, 200],
    ["501 letters", "a".repeat(501), 400],
    ["a NUL and half a surrogate pair", "a\u0000b\ud83d", 200],
    ["one letter under 10,000 combining marks", `a${"\u0301".repeat(10_000)}`, 400],
  ])("answers a caption of %s", async (_, caption, status) => {
    expect((await author.post("/posts", await author.newPost({ caption }))).status).toBe(status);
  });
});

describe("a private post", () => {
  const statusOf = async (url, headers) => (await fetch(url, { headers })).status;

  it("answers everyone else exactly as a missing one does, and so do its files", async () => {
    const post = await author.publish({ visibility: "private" });
    const [hidden, missing] = [
      await stranger.get(`/posts/${post.id}`),
      await stranger.get(`/posts/${randomUUID()}`),
    ];
    expect([hidden.status, hidden.error]).toEqual([404, missing.error]);
    expect(
      JSON.stringify([
        await stranger.getAll("/feed"),
        await stranger.getAll(`/users/${author.id}/posts`),
      ]),
    ).not.toContain(post.id);

    const [bareUrl] = post.media[0].url.split("?");
    expect(await statusOf(post.media[0].url)).toBe(200);
    expect(await statusOf(bareUrl, { authorization: `Bearer ${stranger.accessToken}` })).toBe(404);
    const strangersOwn = await stranger.publish({ visibility: "private" });
    expect(await statusOf(bareUrl + new URL(strangersOwn.media[0].url).search)).toBe(404);
  });

  it("closes a public post's files at once, also to a cached copy's ETag", async () => {
    const post = await author.publish();
    const { thumbnailUrl } = post.media[0];
    const { headers } = await fetch(thumbnailUrl);
    const cached = { "if-none-match": headers.get("etag"), "cache-control": "max-age=0" };
    expect(headers.get("cache-control")).toBe("private, no-cache");
    expect(await statusOf(thumbnailUrl, cached)).toBe(304);
    await author.patch(`/posts/${post.id}`, { visibility: "private" });
    expect(await statusOf(thumbnailUrl, cached)).toBe(404);
  });

  it("has file URLs that end within the hour, or with their sign-in", async () => {
    const member = await server.signUp();
    const { url } = (await member.publish({ visibility: "private" })).media[0];
    vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 3_600_000 });
    expect(await statusOf(url)).toBe(404);
    vi.useRealTimers();
    expect(await statusOf(url)).toBe(200);
    await member.post("/auth/logout", { refreshToken: member.refreshToken });
    expect(await statusOf(url)).toBe(404);
  });
});

describe("the feed", () => {
  it("pages 45 posts of one timestamp as 20, 20 and 5, whatever arrives meanwhile", async () => {
    await server.sql("delete from posts");
    for (let made = 0; made < 45; made++) await author.publish();
    await server.sql("update posts set created_at = '2026-01-01'");

    const first = await server.guest.get("/feed");
    await author.publish();
    const second = await server.guest.get(`/feed?cursor=${first.meta.nextCursor}`);
    const third = await server.guest.get(`/feed?cursor=${second.meta.nextCursor}`);
    const pages = [first.data, second.data, third.data];
    expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(45);
    expect(third.meta.nextCursor).toBeNull();
  });

  it("refuses a cursor that it didn't make", async () => {
    expect((await server.guest.get("/feed?cursor=nonsense")).status).toBe(400);
  });
});
