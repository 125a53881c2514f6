import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import {
  anotherDevice,
  mailedCode,
  newMessage,
  openSocket,
  say,
  signUpModerator,
  textsBetween,
} from "@wayflag/test/people";
import { fewPlaces } from "@wayflag/test/server";
import { suiteServer } from "@wayflag/test/suite";
import { startServer } from "@/server";

const server = await suiteServer({ env: { LOG_LEVEL: "silent", DATABASE_POOL_SIZE: "4" } });
const { settings, mailer, renderPhoto } = server.context;
const second = await startServer({ settings, mailer, renderPhoto, places: await fewPlaces() });
const secondUrl = `http://127.0.0.1:${second.port}`;
afterAll(() => second.close());
afterEach(() => vi.useRealTimers());

const soon = (check) => vi.waitFor(check, { timeout: 60_000 });
const texts = (socket) => socket.messages.map(({ text }) => text);

describe("live messages, across two servers", () => {
  it("reach both members' devices and no one else", async () => {
    const [ana, ben, cai] = [await server.signUp(), await server.signUp(), await server.signUp()];
    const anas = await openSocket(server.url, ana.accessToken);
    const [bens, cais] = [
      await openSocket(secondUrl, ben.accessToken),
      await openSocket(secondUrl, cai.accessToken),
    ];
    // Too long for one PostgreSQL notification.
    const long = "👨‍👩‍👧‍👦".repeat(1000);
    const { data: sent } = await anas.emitWithAck("message:send", newMessage(ben, long));

    await soon(() => expect([anas.messages, bens.messages]).toEqual([[sent], [sent]]));
    await soon(() =>
      expect(bens.updates).toMatchObject([{ id: sent.conversationId, unreadCount: 1 }]),
    );
    await say(ben, cai, "for Cai");
    await soon(() => expect(texts(cais)).toEqual(["for Cai"]));
  });

  it('make one "hi" of one sent by socket and again by REST', async () => {
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    const [anas, bens] = [
      await openSocket(server.url, ana.accessToken),
      await openSocket(secondUrl, ben.accessToken),
    ];
    const hi = newMessage(ben, "hi");
    const bySocket = await anas.emitWithAck("message:send", hi);
    expect((await ana.post("/messages", hi)).data).toEqual(bySocket.data);
    await say(ana, ben, "bye");
    await soon(() => expect(texts(bens)).toEqual(["hi", "bye"]));
    expect(await textsBetween(ben, ana)).toEqual(["hi", "bye"]);
  });

  it("refuse malformed events and stay open", async () => {
    const socket = await openSocket(server.url, (await server.signUp()).accessToken);
    socket.emit("message:send");
    socket.emit("message:send", {}, "not a callback");
    for (const sent of [null, "hi", [], { id: 1 }])
      expect((await socket.emitWithAck("message:send", sent)).error.code).toBe("invalid_input");
  });
});

describe("a socket closes", () => {
  it.each(
    Object.entries({
      "sign-out": (member) => member.post("/auth/logout", { refreshToken: member.refreshToken }),
      "sign-out from another device": async (member) =>
        (await anotherDevice(server, member)).delete("/me/other-sessions"),
      "a password change": async (member) =>
        (await anotherDevice(server, member)).put("/me/password", {
          password: member.password,
          newPassword: "a newer password",
        }),
      "the address's first proof": async ({ email }) =>
        server.guest.post("/auth/code/verify", { email, code: await mailedCode(server, email) }),
      deletion: (member) => member.post("/me/deletion", { password: member.password }),
      async suspension({ id }) {
        const moderator = await signUpModerator(server);
        await moderator.post("/reports", { kind: "member", targetId: id, reason: "spam" });
        const [report] = await moderator.getAll("/reports");
        await moderator.post(`/reports/${report.id}/decision`, { action: "suspend" });
      },
    }),
  )("on %s, though another server holds it", async (_, endAccess) => {
    const [member, bystander] = [await server.signUp(), await server.signUp()];
    const [socket, others] = [
      await openSocket(secondUrl, member.accessToken),
      await openSocket(secondUrl, bystander.accessToken),
    ];
    await bystander.delete("/me/other-sessions");
    await endAccess(member);
    await soon(() => expect(socket.connected).toBe(false));
    await expect(openSocket(secondUrl, member.accessToken)).rejects.toThrow("session_ended");
    expect(others.connected).toBe(true);
  });

  it("when its token expires, and opens again with the next", async () => {
    vi.useFakeTimers({ toFake: ["Date"], now: Math.floor(Date.now() / 1000) * 1000 });
    const { accessToken, refreshToken } = await server.signUp();
    vi.setSystemTime(Date.now() + 15 * 60_000 - 200);
    const socket = await openSocket(server.url, accessToken);
    await soon(() => expect(socket.connected).toBe(false));

    vi.setSystemTime(Date.now() + 1000);
    await expect(openSocket(server.url, accessToken)).rejects.toThrow("token_expired");
    const { data } = await server.guest.post("/auth/refresh", { refreshToken });
    expect((await openSocket(server.url, data.accessToken)).connected).toBe(true);
  });

  it("when the database drops, and messages flow again each time that it returns", async () => {
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    let socket = await openSocket(secondUrl, ben.accessToken);
    for (const text of ["after one drop", "after two"]) {
      await server.sql(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()",
      );
      await soon(() => expect(socket.connected).toBe(false));
      socket = await soon(() => openSocket(secondUrl, ben.accessToken));
      await say(ana, ben, text);
      await soon(() => expect(texts(socket)).toEqual([text]));
    }
  });
});
