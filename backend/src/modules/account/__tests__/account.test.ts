import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Readable } from "node:stream";
import { strFromU8, unzipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { mailedCode, say, signUpModerator } from "@wayflag/test/people";
import { download, KYOTO, LISBON } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";
import { writeTravelogue } from "@wayflag/test/travelogues";
import { streamZip } from "../zip";

const server = await suiteServer();
const comment = (member, post, text) =>
  member.post(`/posts/${post.id}/comments`, { id: randomUUID(), text });

/** Ana has done one of everything, some of it with Ben. */
async function busyMember() {
  const [ana, ben] = [await server.signUp("Ana"), await server.signUp("Ben")];
  const bensPost = await ben.publish({ caption: "By Ben" });
  const bensFiles = await server.storedFiles();
  const post = await ana.publish({
    caption: "Mine",
    visibility: "private",
    placeAt: KYOTO,
    media: [await ana.photoItem(KYOTO)],
  });
  await writeTravelogue(ana, [LISBON]);
  await ana.patch("/me", { avatarKey: (await ana.photoItem()).storageKey });
  await ana.photoItem();
  for (const member of [ana, ana, ben]) {
    await member.put(`/posts/${bensPost.id}/like`);
    await comment(member, bensPost, `From ${member.displayName}`);
  }
  await say(ana, ben, "hi");
  await say(ben, ana, "hello");
  await ana.put(`/users/${(await server.signUp()).id}/block`);
  await ana.post("/reports", { kind: "post", targetId: bensPost.id, reason: "spam" });
  await ben.post("/reports", { kind: "member", targetId: ana.id, reason: "other" });
  return { ana, ben, post, bensPost, bensFiles };
}

async function exportOf(member) {
  const files = unzipSync(await download((await member.post("/me/export")).data.url));
  return { files, json: (name) => JSON.parse(strFromU8(files[name])) };
}

describe("the export", () => {
  it("holds the member's files, records and footprints, and no secret", async () => {
    const { ana, post, bensPost } = await busyMember();
    const { files, json } = await exportOf(ana);

    expect(json("account.json")).toEqual({
      id: ana.id,
      email: ana.email,
      displayName: "Ana",
      bio: "",
      createdAt: ana.user.createdAt,
    });
    expect(json("posts.json")).toMatchObject([
      { caption: "Mine", place: { name: post.place.name }, mediaIds: [post.media[0].id] },
    ]);
    expect(json("travelogues.json")).toMatchObject([
      { title: "A trip", blocks: [{ place: { countryCode: "PT" } }] },
    ]);
    expect(json("comments.json")).toMatchObject([{ text: "From Ana" }, { text: "From Ana" }]);
    expect(json("likes.json")).toMatchObject([{ postId: bensPost.id }]);
    expect(json("messages.json")).toMatchObject([
      { text: "hello", senderName: "Ben" },
      { text: "hi" },
    ]);
    expect(json("reports.json")).toMatchObject([{ targetId: bensPost.id }]);
    expect(json("footprints.geojson")).toMatchObject({
      type: "FeatureCollection",
      features: [
        {
          geometry: {
            type: "Point",
            coordinates: [expect.closeTo(post.place.lng), expect.closeTo(post.place.lat)],
          },
        },
      ],
    });

    const item = json("media.json").find(({ id }) => id === post.media[0].id);
    expect(item).toMatchObject({ ...KYOTO, takenAt: "2026-04-03T10:00:00.000+09:00" });
    expect(Buffer.from(files[item.file])).toEqual(await download(post.media[0].url));
    expect(Object.keys(files).filter((name) => name.endsWith(".jpg"))).toHaveLength(3);
  });

  it("has each of 1,200 records that share one time, once", async () => {
    const member = await server.signUp();
    await server.sql(
      "insert into comments (id, post_id, author_id, text) select gen_random_uuid(), $1, $2, n from generate_series(1, 1200) n",
      (await member.publish()).id,
      member.id,
    );
    const texts = (await exportOf(member)).json("comments.json").map(({ text }) => text);
    expect([texts.length, new Set(texts).size]).toEqual([1200, 1200]);
  });

  it("opens neither with a photo's pass nor after sign-out", async () => {
    const member = await server.signUp();
    const { url } = (await member.post("/me/export")).data;
    const photo = new URL((await member.publish({ visibility: "private" })).media[0].url);
    expect((await fetch(new URL(photo.search, url))).status).toBe(401);
    await member.post("/auth/logout", { refreshToken: member.refreshToken });
    expect((await fetch(url)).status).toBe(401);
  });

  it("reads no further ahead than its reader, and stops when the reader leaves", async () => {
    let opened = 0;
    let stop;
    const stopped = new Promise((resolve) => (stop = resolve));
    async function* endless() {
      try {
        for (;;)
          yield {
            name: `${opened++}`,
            compress: false,
            content: Readable.from(Array(16).fill(Buffer.alloc(65_536))),
          };
      } finally {
        stop();
      }
    }
    const zip = streamZip(endless());
    for (let read = 0; read < 10 * 2 ** 20; read += zip.read()?.length ?? 0)
      if (zip.readableLength === 0) await once(zip, "readable");
    zip.destroy();
    await stopped;
    expect(opened).toBeLessThanOrEqual(12);
  });
});

describe("deleting an account", () => {
  it("needs the password or a code", async () => {
    const member = await server.signUp();
    const attempt = async (proof) => (await member.post("/me/deletion", proof)).status;
    expect([
      await attempt({}),
      await attempt({ password: "guess" }),
      await attempt({ code: "123456" }),
    ]).toEqual([400, 401, 401]);
    expect(await attempt({ code: await mailedCode(server, member.email) })).toBe(200);
    expect((await member.get("/me")).status).toBe(401);
  });

  it("leaves no row or file of theirs, and corrects other posts' counts", async () => {
    const { ana, ben, post, bensPost, bensFiles } = await busyMember();
    const moderator = await signUpModerator(server);
    const [aboutAna] = await moderator.getAll("/reports");
    await moderator.post(`/reports/${aboutAna.id}/decision`, { action: "dismiss" });
    await mailedCode(server, ana.email);
    expect((await ana.post("/me/deletion", { password: ana.password })).status).toBe(200);

    for (const { tablename } of await server.sql(
      "select tablename from pg_tables where schemaname = 'public'",
    )) {
      const traces = await server.sql(
        `select * from ${tablename} line where line::text ~ $1`,
        `${ana.id}|${ana.email}`,
      );
      expect(traces, tablename).toEqual([]);
    }
    await expect.poll(server.storedFiles, { timeout: 30_000 }).toEqual(bensFiles);
    expect((await ben.get(`/posts/${bensPost.id}`)).data).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    });
    expect((await ben.post("/posts", await ben.newPost({ id: post.id }))).error.code).toBe(
      "id_taken",
    );
  });
});
