import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, it } from "vitest";
import { newMessage } from "@wayflag/test/people";
import { makePhoto } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";
import { newTravelogue } from "@wayflag/test/travelogues";
import { makeVideo, processed, videoItem } from "@wayflag/test/videos";

const server = await suiteServer({ env: { WRITES_PER_MINUTE: "150" } });
const friend = await server.signUp();
const { id: postId } = await friend.publish();

/** Each is one character to a reader, and eleven code units. */
const families = (count) => "👨‍👩‍👧‍👦".repeat(count);
const many = (count, make) => Promise.all(Array.from({ length: count }, make));

const signUp = (fields) =>
  server.guest.post("/auth/signup", {
    email: `${randomUUID()}@example.com`,
    password: "long enough",
    displayName: "A",
    ...fields,
  });
const post = async (me, fields) => me.post("/posts", await me.newPost(fields));
const travelogue = async (me, fields) =>
  me.post(
    "/travelogues",
    await newTravelogue(me, [], { blocks: [{ kind: "text", text: "" }], ...fields }),
  );
const plainPicture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } })
    .jpeg({ quality: 1, optimiseCoding: false })
    .toBuffer();

/** A video is judged by its job, so a failed post counts as the refusal. */
async function video(me, seconds, trim) {
  const made = await post(me, {
    media: [
      await videoItem(
        me,
        [await makeVideo({ seconds, width: 32, height: 32, sound: false })],
        trim,
      ),
    ],
  });
  const { failureReason } = made.error
    ? { failureReason: made.error.message }
    : await processed(me, made.data);
  return failureReason ? { error: { message: failureReason } } : made;
}

it.for([
  ["a name", 30, 31, "30", (_, n) => signUp({ displayName: families(n) })],
  ["a short password", 8, 7, "8", (_, n) => signUp({ password: "p".repeat(n) })],
  ["a long password", 200, 201, "200", (_, n) => signUp({ password: "p".repeat(n) })],
  ["a bio", 160, 161, "160", (me, n) => me.patch("/me", { bio: families(n) })],
  ["a caption", 500, 501, "500", (me, n) => post(me, { caption: families(n) })],
  [
    "a comment",
    300,
    301,
    "300",
    (me, n) => me.post(`/posts/${postId}/comments`, { id: randomUUID(), text: families(n) }),
  ],
  [
    "a message",
    1000,
    1001,
    "1000",
    (me, n) => me.post("/messages", newMessage(friend, families(n))),
  ],
  ["a travelogue's title", 80, 81, "80", (me, n) => travelogue(me, { title: families(n) })],
  [
    "a travelogue's text",
    2000,
    2001,
    "2000",
    (me, n) => travelogue(me, { blocks: [{ kind: "text", text: families(n) }] }),
  ],
  [
    "a travelogue's blocks",
    1000,
    1001,
    "1000",
    (me, n) => travelogue(me, { blocks: Array(n).fill({ kind: "text", text: "On." }) }),
  ],
  [
    "a post's items",
    9,
    10,
    "9",
    async (me, n) => post(me, { media: await many(n, () => me.photoItem()) }),
  ],
  [
    "a small file with a huge picture",
    10_000,
    10_001,
    "100 megapixels",
    async (me, n) => me.upload(await plainPicture(n, 10_000)),
  ],
  [
    "a file's bytes",
    200 * 2 ** 20,
    200 * 2 ** 20 + 1,
    "200 MB",
    async (me, n) => me.upload(Buffer.concat([await makePhoto()], n)),
  ],
  [
    "a video's side",
    4096,
    4098,
    "4096",
    async (me, n) => me.upload(await makeVideo({ seconds: 1, width: n, height: 16 })),
  ],
  [
    "a video's length",
    60_000,
    62_000,
    "60 s",
    (me, n) => video(me, 63, { trimStartMs: 0, trimEndMs: n }),
  ],
  [
    "a segment's length",
    1000,
    800,
    "1 s",
    (me, n) => video(me, 2, { trimStartMs: 0, trimEndMs: n }),
  ],
])("takes %s at %i, and refuses %i by naming the limit", async ([, under, over, limit, send]) => {
  const member = await server.signUp();
  expect((await send(member, under)).error).toBeUndefined();
  expect((await send(member, over)).error?.message).toContain(limit);
});

it("takes a video of 60 segments, and refuses 61", async () => {
  const member = await server.signUp();
  const item = await videoItem(
    member,
    Array(61).fill(await makeVideo({ seconds: 1, width: 32, height: 32, sound: false })),
    { trimStartMs: 0, trimEndMs: 2000 },
  );
  expect((await post(member, { media: [item] })).error.message).toContain("60 segments");
  expect(
    (await post(member, { media: [{ ...item, segmentKeys: item.segmentKeys.slice(1) }] })).status,
  ).toBe(200);
});

it("takes as many changes a minute as its setting says, from each member", async () => {
  const member = await server.signUp();
  const answers = await many(151, () => member.put(`/posts/${postId}/like`));
  expect(answers.filter(({ error }) => error)).toMatchObject([
    { status: 429, error: { message: expect.stringContaining("150 changes a minute") } },
  ]);
  expect((await friend.put(`/posts/${postId}/like`)).status).toBe(200);
});
