import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { newMessage } from "@wayflag/test/people";
import { KYOTO } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();

it("deletes two accounts at once while each likes, comments on and writes to the other", async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const posts = [await ana.publish({ placeAt: KYOTO }), await ben.publish({ placeAt: KYOTO })];
  const react = (member, { id, author }) => [
    member.put(`/posts/${id}/like`),
    member.post(`/posts/${id}/comments`, { id: randomUUID(), text: "Nice" }),
    member.post("/messages", newMessage(author, "hi", { postId: id })),
  ];
  const reactToEachOther = () => Promise.all([...react(ana, posts[1]), ...react(ben, posts[0])]);
  const answers = await reactToEachOther();

  let deletions;
  const leaving = [ana, ben].map(({ post, password }) => post("/me/deletion", { password }));
  void Promise.all(leaving).then((done) => (deletions = done));
  while (!deletions) answers.push(...(await reactToEachOther()));

  expect(deletions.map(({ status }) => status)).toEqual([200, 200]);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
});
