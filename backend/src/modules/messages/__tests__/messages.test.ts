import { describe, expect, it } from "vitest";
import { newMessage, say, textsBetween } from "@wayflag/test/people";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const unread = async (member) => (await member.get("/me/inbox")).data.unreadCount;

describe("conversations", () => {
  it("gives two people who write first at the same moment one conversation", async () => {
    const [ana, ...others] = await people(7);
    const pairs = await Promise.all(
      others.map((other) => Promise.all([say(ana, other, "hi"), say(other, ana, "hello")])),
    );
    for (const [hi, hello] of pairs) expect(hi.conversationId).toBe(hello.conversationId);
    expect(await ana.getAll("/conversations")).toHaveLength(6);
    expect(await unread(ana)).toBe(6);
  });

  it("lists the latest first, each with its last message and what is unread", async () => {
    const [ana, ben, cai] = await people(3);
    await say(ben, ana, "one");
    await say(ana, cai, "two");
    await say(ben, ana, "three");
    expect(await ana.getAll("/conversations")).toMatchObject([
      { peer: { id: ben.id }, lastMessage: { text: "three" }, unreadCount: 2 },
      { peer: { id: cai.id }, lastMessage: { text: "two" }, unreadCount: 0 },
    ]);
  });

  it("marks as read only what was seen, and a late mark undoes nothing", async () => {
    const [ana, ben] = await people(2);
    const [first, second] = [
      await say(ben, ana, "1"),
      await say(ben, ana, "2"),
      await say(ben, ana, "3"),
    ];
    await ana.put(`/conversations/${first.conversationId}/read`, { messageId: second.id });
    await ana.put(`/conversations/${first.conversationId}/read`, { messageId: first.id });
    expect(await unread(ana)).toBe(1);
  });

  it("pages backwards through 45 sent at once, with a new one added mid-scroll", async () => {
    const [ana, ben] = await people(2);
    const sent = await Promise.all(Array.from({ length: 45 }, (_, n) => say(ben, ana, `${n}`)));
    const pages = [];
    for (let query = ""; query !== null;) {
      const { data, meta } = await ana.get(
        `/conversations/${sent[0].conversationId}/messages${query}`,
      );
      pages.push(data);
      await say(ben, ana, "late");
      query = meta.nextCursor && `?cursor=${meta.nextCursor}`;
    }
    expect(pages.map(({ length }) => length)).toEqual([20, 20, 5]);
    expect(pages.flat()).toEqual(sent.toSorted((a, b) => b.sentAt.localeCompare(a.sentAt)));
  });
});

describe("sending", () => {
  it("makes one message of repeats, and refuses someone else's id", async () => {
    const [ana, ben] = await people(2);
    const hi = newMessage(ben, "hi");
    await Promise.all([ana.post("/messages", hi), ana.post("/messages", hi)]);
    expect((await ana.post("/messages", { ...hi, text: "changed" })).data.text).toBe("hi");
    expect((await ben.post("/messages", { ...hi, recipientId: ana.id })).status).toBe(409);
    expect([await textsBetween(ben, ana), await unread(ben)]).toEqual([["hi"], 1]);
  });

  it.each([
    ["999 letters and a family emoji", `${"a".repeat(999)}👨‍👩‍👧‍👦`, 200],
    ["a NUL character", "a\u0000b", 200],
    ["1,001 letters", "a".repeat(1001), 400],
    ["a tower of marks", `a${"\u0301".repeat(10_000)}`, 400],
    ["only spaces", "  ", 400],
    ["neither text nor post", undefined, 400],
  ])("answers %s", async (_, text, status) => {
    const [ana, ben] = await people(2);
    expect((await ana.post("/messages", newMessage(ben, text))).status).toBe(status);
  });

  it("takes a card only of a post that the sender can see, and the card holds nothing of it", async () => {
    const [ana, ben] = await people(2);
    const { id: postId } = await ana.publish({ visibility: "private", caption: "Secret" });
    expect((await ben.post("/messages", newMessage(ana, null, { postId }))).status).toBe(404);
    await say(ana, ben, null, { postId });
    const thread = await ben.getAll(`/users/${ana.id}/messages`);
    expect(thread).toMatchObject([{ postId }]);
    expect(JSON.stringify(thread)).not.toContain("Secret");
  });

  it("stops both ways on a block, and goes on after it", async () => {
    const [ana, ben] = await people(2);
    await say(ana, ben, "hi");
    await say(ben, ana, "hello");
    await ana.put(`/users/${ben.id}/block`);
    for (const [one, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      expect((await one.post("/messages", newMessage(other, "hey"))).status).toBe(404);
      expect([await one.getAll("/conversations"), await unread(one)]).toEqual([[], 0]);
    }
    await ben.delete(`/users/${ana.id}/block`);
    expect(await ana.getAll("/me/blocks")).toMatchObject([{ id: ben.id }]);
    await ana.delete(`/users/${ben.id}/block`);
    expect(await textsBetween(ben, ana)).toEqual(["hi", "hello"]);
  });
});
