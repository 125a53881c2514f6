import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const [author, ...readers] = await Promise.all(Array.from({ length: 7 }, () => server.signUp()));
const [writer, stranger] = readers;
const comment = (member, postId, text = "Lovely", id = randomUUID()) =>
  member.post(`/posts/${postId}/comments`, { id, text });
const thrice = (send) => [send(), send(), send()];

it("keeps counts exact under repeated and concurrent calls", async () => {
  const { id } = await author.publish();
  const commentIds = readers.map(() => randomUUID());
  await Promise.all(
    readers.flatMap((reader, index) => [
      ...thrice(() => reader.put(`/posts/${id}/like`)),
      ...thrice(() => comment(reader, id, "Lovely", commentIds[index])),
    ]),
  );
  expect((await writer.get(`/posts/${id}`)).data).toMatchObject({
    likeCount: 6,
    commentCount: 6,
    liked: true,
  });

  await Promise.all([
    ...thrice(() => writer.delete(`/posts/${id}/like`)),
    ...thrice(() => writer.delete(`/posts/${id}/comments/${commentIds[0]}`)),
  ]);
  expect((await writer.get(`/posts/${id}`)).data).toMatchObject({
    likeCount: 5,
    commentCount: 5,
    liked: false,
  });
});

it("takes back a like that was still waiting for the post when the unlike came", async () => {
  const { id } = await author.publish();
  const waiting = () =>
    server.sql(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  const holder = await server.context.db.$client.connect();
  await holder.query(`begin; select from posts where id = '${id}' for update`);
  const calls = [];
  for (const send of [writer.put, writer.delete]) {
    calls.push(send(`/posts/${id}/like`));
    await expect.poll(waiting, { timeout: 20_000 }).toHaveLength(calls.length);
  }
  await holder.query("commit").finally(() => holder.release());

  expect((await Promise.all(calls)).map(({ data }) => data.likeCount)).toEqual([1, 0]);
  expect((await writer.get(`/posts/${id}`)).data).toMatchObject({ liked: false, likeCount: 0 });
});

it("pages comments, newest first", async () => {
  const { id } = await author.publish();
  const texts = Array.from({ length: 23 }, (_, index) => `Comment ${index}`);
  for (const text of texts) await comment(writer, id, text);
  expect((await author.get(`/posts/${id}/comments`)).data).toHaveLength(20);
  expect((await author.getAll(`/posts/${id}/comments`)).map(({ text }) => text)).toEqual(
    texts.toReversed(),
  );
});

it("lets the post's author but no stranger delete a comment, which then stays deleted", async () => {
  const post = await author.publish();
  const { id } = (await comment(writer, post.id)).data;
  expect((await stranger.delete(`/posts/${post.id}/comments/${id}`)).status).toBe(403);
  await stranger.delete(`/posts/${(await stranger.publish()).id}/comments/${id}`);
  expect(await author.getAll(`/posts/${post.id}/comments`)).toHaveLength(1);

  expect((await author.delete(`/posts/${post.id}/comments/${id}`)).data).toEqual({
    commentCount: 0,
  });
  expect((await comment(writer, post.id, "Lovely", id)).status).toBe(410);
});

it("shows no one a comment that a block hides from the post's author", async () => {
  const [post, heckler] = [await author.publish(), await server.signUp()];
  await comment(heckler, post.id);
  await heckler.put(`/users/${author.id}/block`);
  expect(await stranger.getAll(`/posts/${post.id}/comments`)).toEqual([]);
  await heckler.delete(`/users/${author.id}/block`);
  expect(await stranger.getAll(`/posts/${post.id}/comments`)).toHaveLength(1);
});

it("answers 404 for likes and comments on a private or deleted post", async () => {
  const [hidden, gone] = [await author.publish({ visibility: "private" }), await author.publish()];
  await author.delete(`/posts/${gone.id}`);
  for (const { id } of [hidden, gone]) {
    const answers = [
      await stranger.put(`/posts/${id}/like`),
      await comment(stranger, id),
      await stranger.get(`/posts/${id}/comments`),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
  }
});

it.each([
  ["é".repeat(300), 200],
  ["é".repeat(301), 400],
  [" \n\u200b", 400],
])("takes 1 to 300 characters (case %#)", async (text, status) => {
  expect((await comment(writer, (await author.publish()).id, text)).status).toBe(status);
});
