import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { afterAll, afterEach, describe, expect, it, onTestFinished } from "vitest";
import { dataOf } from "@wayflag/test/members";
import { startTestServer } from "@wayflag/test/server";
import { suiteServer } from "@wayflag/test/suite";
import {
  makeVideo,
  processed,
  publishVideo,
  undecodableVideo,
  videoItem,
} from "@wayflag/test/videos";

// The real ffmpeg behind a gate, so that a test can act while a job is under way.
const folder = await mkdtemp(join(tmpdir(), "wayflag-gate-"));
const [FFMPEG_PATH, gate, waiting] = ["ffmpeg", "gate", "waiting"].map((name) =>
  join(folder, name),
);
await writeFile(
  FFMPEG_PATH,
  `#!/bin/sh
while [ -e "${gate}" ] && [ "$4" != -version ]; do touch "${waiting}"; sleep 0.05; done
exec ffmpeg "$@"`,
  { mode: 0o755 },
);
const eventually = (read) => expect.poll(read, { timeout: 60_000 });
const openGate = () => rm(gate, { force: true });
const closeGate = () => Promise.all([writeFile(gate, ""), rm(waiting, { force: true })]);
const jobAtGate = () => eventually(() => existsSync(waiting)).toBe(true);

const server = await suiteServer({ env: { FFMPEG_PATH, JOB_LEASE_SECONDS: "3" } });
const [author, stranger] = [await server.signUp(), await server.signUp()];
const [clip, badClip] = [await makeVideo({ sound: false }), await undecodableVideo()];

const jobsDone = () => eventually(() => server.sql("select from graphile_worker.jobs")).toEqual([]);
const seenByStranger = async ({ id }) => (await stranger.get(`/posts/${id}`)).data;
const edit = async ({ id }, changes) => dataOf(await author.patch(`/posts/${id}`, changes));
const idsOf = ({ media }) => media.map(({ id }) => id);

async function filesAddedBy(work) {
  const before = await server.storedFiles();
  await work();
  await jobsDone();
  const added = (await server.storedFiles()).filter((file) => !before.includes(file));
  return added.map((file) => basename(file));
}

afterEach(async () => {
  await openGate();
  await jobsDone();
});
afterAll(() => rm(folder, { recursive: true }));

describe("a new post with a video", () => {
  it("is its author's alone until it is ready, then tops the feed without its segments", async () => {
    await closeGate();
    const item = await videoItem(author, [clip, clip]);
    const post = await author.publish({ media: [item, await author.photoItem()] });
    expect(post.status).toBe("uploading");
    expect(await seenByStranger(post)).toBeUndefined();
    expect((await fetch(post.media[0].url)).status).toBe(404);
    await stranger.publish();

    await openGate();
    await jobsDone();
    expect((await server.guest.get("/feed")).data[0]).toMatchObject({
      id: post.id,
      editedAt: null,
      media: [{ type: "video", durationMs: 4000 }, { type: "photo" }],
    });
    expect((await server.storedFiles()).join()).not.toMatch(new RegExp(item.segmentKeys.join("|")));
  });

  it("leaves no file when it is deleted midway", async () => {
    const added = await filesAddedBy(async () => {
      await closeGate();
      const post = await author.publish({ media: [await videoItem(author, [clip])] });
      await jobAtGate();
      await author.delete(`/posts/${post.id}`);
      await openGate();
    });
    expect(added).toEqual([]);
  });

  it("is published once the video that failed it is edited out", async () => {
    const failed = await publishVideo(author, [badClip]);
    expect(await seenByStranger(failed)).toBeUndefined();
    await edit(failed, { media: [await author.photoItem()] });
    expect(await seenByStranger(failed)).toMatchObject({ status: "published" });
  });

  it("is refused when its trim ends before it starts", async () => {
    const media = [await videoItem(author, [clip], { trimStartMs: 1500, trimEndMs: 200 })];
    expect((await author.post("/posts", await author.newPost({ media }))).status).toBe(400);
  });
});

describe("a video added to a published post", () => {
  it("appears when it is ready, and the post stays up meanwhile", async () => {
    const post = await author.publish({
      media: [await author.photoItem(), await author.photoItem()],
    });
    const media = [await videoItem(author, [clip]), { id: post.media[1].id }];
    await closeGate();
    expect((await edit(post, { caption: "Now moving", media })).status).toBe("uploading");
    const meanwhile = await seenByStranger(post);
    expect(meanwhile).toMatchObject({ status: "published", caption: "Now moving" });
    expect(idsOf(meanwhile)).toEqual(idsOf(post));

    await openGate();
    expect(await processed(author, post)).toMatchObject({ createdAt: post.createdAt });
    expect(idsOf(await seenByStranger(post))).toEqual(idsOf({ media }));
  });

  it("costs the post nothing if it is bad, even in place of every other item", async () => {
    const post = await author.publish();
    const added = await filesAddedBy(async () =>
      edit(post, { media: [await videoItem(author, [badClip])] }),
    );
    expect(added).toEqual([]);
    expect(await processed(author, post)).toMatchObject({
      status: "published",
      failureReason: expect.stringContaining("can't be decoded"),
      media: post.media,
    });
    expect(await seenByStranger(post)).toMatchObject({ failureReason: null });
    expect((await fetch(post.media[0].url)).status).toBe(200);
    expect((await edit(post, { caption: "Never mind" })).failureReason).toBeNull();
  });

  it.each([
    ["a later edit leaves it out", (post) => edit(post, { media: [{ id: post.media[0].id }] })],
    ["the post is deleted", (post) => author.delete(`/posts/${post.id}`)],
  ])("leaves no file when %s", async (_, overtake) => {
    const post = await author.publish();
    const added = await filesAddedBy(async () => {
      await closeGate();
      await edit(post, { media: [await videoItem(author, [clip])] });
      await jobAtGate();
      await overtake(post);
      await openGate();
    });
    expect(added).toEqual([]);
  });
});

describe("the video job", () => {
  /** Leaves a post's job as a killed worker does: locked, with nobody running it. */
  async function abandonedPost(attempts) {
    await server.sql(`
      create or replace function die() returns trigger language plpgsql as $$ begin
        new.locked_by = 'a dead worker'; new.locked_at = now() - interval '2 s';
        new.attempts = ${attempts}; return new;
      end $$;
      create trigger die before insert on graphile_worker._private_jobs
        for each row when (new.payload->>'postId' is not null) execute function die()`);
    const body = await author.newPost({ media: [await videoItem(author, [clip])] });
    await author.post("/posts", body);
    await server.sql("drop trigger die on graphile_worker._private_jobs");
    return body;
  }

  it("is taken up again when its worker has died", async () => {
    expect((await processed(author, await abandonedPost(1))).status).toBe("published");
  });

  it("is given up after three deaths, and starts afresh when the post is sent again", async () => {
    const body = await abandonedPost(3);
    expect((await processed(author, body)).status).toBe("failed");
    expect((await author.post("/posts", body)).data.failureReason).toBeNull();
    expect((await processed(author, body)).status).toBe("published");
  });

  async function memberOn(env) {
    const other = await startTestServer({ env });
    onTestFinished(() => other.close());
    return other.signUp();
  }

  it("is stopped at its time limit", async () => {
    const member = await memberOn({ FFMPEG_PATH, VIDEO_TIMEOUT_SECONDS: "1" });
    await closeGate();
    expect((await publishVideo(member, [clip])).failureReason).toContain("took too long");
  });

  it("is never started by a server without ffmpeg, which says so and still takes photos", async () => {
    const member = await memberOn({ FFMPEG_PATH: join(folder, "missing") });
    expect((await author.get("/media/support")).data).toEqual({ video: true });
    expect((await member.get("/media/support")).data).toEqual({ video: false });
    expect((await member.upload(clip)).error.code).toBe("video_unavailable");
    expect((await member.publish()).status).toBe("published");
  });
});
