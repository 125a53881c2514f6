import { once } from "node:events";
import { io } from "socket.io-client";
import { describe, expect, it } from "vitest";
import { mailedCode, newMessage } from "@wayflag/test/people";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const [member, friend] = [await server.signUp(), await server.signUp()];
const authorization = `Bearer ${member.accessToken}`;
const post = await friend.publish();

describe("a program other than the app", () => {
  it.each(["application/json", "application/x-www-form-urlencoded"])(
    "may name %s and send no body",
    async (type) => {
      for (const method of ["PUT", "DELETE"]) {
        const answer = await fetch(`${server.url}/v1/posts/${post.id}/like`, {
          method,
          headers: { authorization, "content-type": type },
        });
        expect((await answer.json()).data).toMatchObject({ liked: method === "PUT" });
      }
    },
  );

  it.each([
    ["as it is", { auth: { token: member.accessToken } }],
    ["after its scheme", { auth: { token: authorization } }],
    ["in a header", { extraHeaders: { authorization } }],
  ])("may open a socket on the default transports with its token %s", async (_, options) => {
    const socket = io(server.url, { ...options, forceNew: true });
    await once(socket, "connect");
    const answer = await socket.emitWithAck("message:send", newMessage(friend, "hi"));
    socket.close();
    expect(answer.data).toMatchObject({ text: "hi", senderId: member.id });
  });

  it("may send a card with an empty text, but not an empty text alone", async () => {
    const card = await member.post("/messages", newMessage(friend, "", { postId: post.id }));
    expect(card.data).toMatchObject({ text: null, postId: post.id });
    expect((await member.post("/messages", newMessage(friend, ""))).status).toBe(400);
  });
});

describe("text as people type and paste it", () => {
  it("signs in an address with a full-width @ and invisible marks", async () => {
    const email = `\u202a${member.email.replace("@", "＠")}\u202c\u200b`;
    const { data } = await server.guest.post("/auth/login", { email, password: member.password });
    expect(data.user.id).toBe(member.id);
  });

  it.each(["arab", "arabext", "deva", "thai", "fullwide"])(
    "takes a code in %s digits",
    async (numberingSystem) => {
      const email = `${numberingSystem}@example.com`;
      const code = (await mailedCode(server, email)).replace(/\d/g, (digit) =>
        Number(digit).toLocaleString("en", { numberingSystem }),
      );
      expect((await server.guest.post("/auth/code/verify", { email, code })).status).toBe(200);
    },
  );

  it("keeps every kind of line break", async () => {
    const { caption } = await member.publish({ caption: "a\r\nb\vc\u0085d\u2028e" });
    expect(caption).toBe("a\nb\nc\nd\ne");
  });
});
