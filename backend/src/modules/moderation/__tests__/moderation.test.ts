import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { openSocket, say, signUpModerator, textsBetween } from "@wayflag/test/people";
import { KYOTO } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";
import { writeTravelogue } from "@wayflag/test/travelogues";

const server = await suiteServer();
const moderator = await signUpModerator(server);
const pair = () => Promise.all([server.signUp("Author"), server.signUp("Reader")]);

const report = (reader, kind, { id }, fields) =>
  reader.post("/reports", { kind, targetId: id, reason: "spam", ...fields });
const queueAbout = async ({ id }) =>
  (await moderator.getAll("/reports")).filter(({ author }) => author.id === id);
async function decide(author, action) {
  const [open] = await queueAbout(author);
  expect((await moderator.post(`/reports/${open.id}/decision`, { action })).status).toBe(200);
  return open;
}

describe("the queue", () => {
  it("shows a post as it was reported, and its files only until it is decided", async () => {
    const [author, reader] = await pair();
    const post = await author.publish({
      caption: "Buy now",
      media: [await author.photoItem(KYOTO)],
    });
    await Promise.all([report(reader, "post", post), report(reader, "post", post)]);
    const later = await author.photoItem();
    await author.patch(`/posts/${post.id}`, {
      caption: "Diary",
      visibility: "private",
      media: [{ id: post.media[0].id }, later],
    });

    const queue = await queueAbout(author);
    expect(queue).toMatchObject([{ text: "Buy now", media: [{ id: post.media[0].id }] }]);
    expect(JSON.stringify(queue)).not.toMatch(new RegExp(`${reader.id}|"lat"|takenAt`));
    const { url, id } = queue[0].media[0];
    const statuses = (...urls) => Promise.all(urls.map(async (each) => (await fetch(each)).status));
    expect(await statuses(url, url.split("?")[0], url.replace(id, later.id))).toEqual([
      200, 404, 404,
    ]);
    await decide(author, "dismiss");
    expect(await statuses(url)).toEqual([404]);
    expect((await author.get(`/posts/${post.id}`)).status).toBe(200);
  });

  it("closes every report of a thing with one recorded decision", async () => {
    const [author, reader] = await pair();
    await report(reader, "member", author);
    await report(await server.signUp(), "member", author);
    const answers = await Promise.all(
      (await queueAbout(author)).map(({ id }) =>
        moderator.post(`/reports/${id}/decision`, { action: "dismiss" }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect(
      (await moderator.getAll("/decisions")).filter((made) => made.author.id === author.id),
    ).toMatchObject([
      { action: "dismiss", kind: "member", reason: "spam", moderator: { id: moderator.id } },
    ]);
  });

  it("keeps a report about a moderator for the others, who can't suspend them", async () => {
    const accused = await signUpModerator(server);
    await report(await server.signUp(), "member", accused);
    const [{ id }] = await queueAbout(accused);
    expect((await accused.getAll("/reports")).map((open) => open.id)).not.toContain(id);
    expect((await accused.post(`/reports/${id}/decision`, { action: "dismiss" })).status).toBe(404);
    expect((await moderator.post(`/reports/${id}/decision`, { action: "suspend" })).status).toBe(
      403,
    );
    expect(await queueAbout(accused)).toHaveLength(1);
  });
});

describe("removing", () => {
  it("a post takes its files", async () => {
    const [author, reader] = await pair();
    const before = await server.storedFiles();
    const post = await author.publish();
    await report(reader, "post", post);
    await decide(author, "remove");
    expect((await author.get(`/posts/${post.id}`)).status).toBe(404);
    expect(await server.storedFiles()).toEqual(before);
  });

  it("a comment corrects its post's count", async () => {
    const [author, reader] = await pair();
    const { id } = await reader.publish();
    await report(
      reader,
      "comment",
      (await author.post(`/posts/${id}/comments`, { id: randomUUID(), text: "Buy" })).data,
    );
    expect((await decide(author, "remove")).text).toBe("Buy");
    expect((await reader.get(`/posts/${id}`)).data.commentCount).toBe(0);
  });

  it("a message takes that one from the thread and the unread count, live", async () => {
    const [author, reader] = await pair();
    await say(author, reader, "hi");
    const rude = await say(author, reader, "rude");
    const socket = await openSocket(server.url, reader.accessToken);
    expect((await report(moderator, "message", rude)).status).toBe(404);
    await report(reader, "message", rude);
    expect((await decide(author, "remove")).text).toBe("rude");

    expect(await textsBetween(reader, author)).toEqual(["hi"]);
    expect(await reader.getAll("/conversations")).toMatchObject([
      { unreadCount: 1, lastMessage: { text: "hi" } },
    ]);
    await vi.waitFor(() => expect(socket.updates.at(-1).removedMessageId).toBe(rude.id), 30_000);
  });

  it("a travelogue works for one that was reached only by its secret link", async () => {
    const [author, reader] = await pair();
    const travelogue = await writeTravelogue(author, [KYOTO], { visibility: "private" });
    const { token } = (await author.post(`/travelogues/${travelogue.id}/link`)).data;
    expect((await report(reader, "travelogue", travelogue)).status).toBe(404);
    await report(reader, "travelogue", travelogue, { linkToken: token });
    expect(await decide(author, "remove")).toMatchObject({ text: "A trip", media: { length: 1 } });
    expect((await reader.get(`/links/${token}`)).status).toBe(404);
  });

  it("a profile clears it, and its member is asked for a new name", async () => {
    const [author, reader] = await pair();
    await author.patch("/me", { bio: "Buy now" });
    await report(reader, "member", author);
    await decide(author, "remove");
    expect((await author.get("/me")).data).toMatchObject({ bio: "", needsName: true });
  });
});

it("suspension ends access and hides the member, until it is lifted", async () => {
  const [author, reader] = await pair();
  const post = await author.publish();
  const statuses = async () => [
    (await server.guest.post("/auth/login", { email: author.email, password: author.password }))
      .status,
    (await reader.get(`/users/${author.id}`)).status,
    (await reader.get(`/posts/${post.id}`)).status,
    (await fetch(post.media[0].url)).status,
  ];
  await report(reader, "post", post);
  await decide(author, "suspend");
  expect(await statuses()).toEqual([403, 404, 404, 404]);
  await moderator.delete(`/users/${author.id}/suspension`);
  expect(await statuses()).toEqual([200, 200, 200, 200]);
  expect((await moderator.get("/decisions")).data.slice(0, 2)).toMatchObject([
    { action: "reinstate" },
    { action: "suspend" },
  ]);
});
