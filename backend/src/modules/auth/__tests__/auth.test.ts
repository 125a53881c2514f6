import { afterEach, describe, expect, it, vi } from "vitest";
import { apiClient } from "@wayflag/test/members";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const { guest } = server;
const password = "correct horse battery";

afterEach(() => vi.useRealTimers());
const skipMinutes = (minutes) =>
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + minutes * 60_000 });

async function mailedCode(email) {
  await guest.post("/auth/code/request", { email });
  return server.codeFor(email.trim().toLowerCase());
}
const verify = (email, code, client = guest) => client.post("/auth/code/verify", { email, code });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

describe("passwords", () => {
  it("takes an address in any case and with spaces as one account, by password and by code", async () => {
    const made = await guest.post("/auth/signup", {
      email: "Demo@Example.com ",
      password,
      displayName: "A",
    });
    const byPassword = await guest.post("/auth/login", { email: "demo@example.com", password });
    const again = await guest.post("/auth/signup", {
      email: "DEMO@example.com",
      password,
      displayName: "B",
    });
    const byCode = await verify("demo@example.com", await mailedCode(" DEMO@example.com"));

    expect(byPassword.data.user.id).toBe(made.data.user.id);
    expect(byCode.data.user.id).toBe(made.data.user.id);
    expect(again).toMatchObject({ status: 409, error: { code: "email_taken" } });
  });

  it("answers a wrong password and an unknown address alike", async () => {
    const { email } = await server.signUp();
    const wrong = await guest.post("/auth/login", { email, password });
    const unknown = await guest.post("/auth/login", { email: "nobody@example.com", password });
    expect(wrong.status).toBe(401);
    expect(unknown.error).toEqual(wrong.error);
  });

  it("names each field that is wrong", async () => {
    const { status, error } = await guest.post("/auth/signup", {
      email: "nope",
      password: "short",
      displayName: " ",
    });
    expect(status).toBe(400);
    expect(Object.keys(error.fields).sort()).toEqual(["displayName", "email", "password"]);
  });

  it("stops guessing at one address without touching others", async () => {
    const [target, other] = [await server.signUp(), await server.signUp()];
    for (let guess = 0; guess < 10; guess++)
      await guest.post("/auth/login", { email: target.email, password });
    const refused = await guest.post("/auth/login", { email: target.email, password });
    expect(refused).toMatchObject({
      status: 429,
      error: { message: expect.stringContaining("10 wrong passwords") },
    });
    expect(
      (await guest.post("/auth/login", { email: other.email, password: other.password })).status,
    ).toBe(200);
  });

  it("stores no password, refresh token or code in the clear", async () => {
    const member = await server.signUp();
    const code = await mailedCode(member.email);
    const [stored] = await server.sql(
      "select password_hash, refresh_hash, code_hash from credentials join sessions using (member_id) join sign_in_codes using (email) where member_id = $1",
      member.id,
    );
    expect(stored.password_hash).toMatch(/^\$argon2id\$/);
    expect(stored.refresh_hash).not.toBe(member.refreshToken);
    expect(stored.code_hash).not.toContain(code);
  });
});

describe("codes", () => {
  it("makes an account for a new address, takes a pasted code, and works once", async () => {
    const code = await mailedCode("new@example.com");
    const first = await verify("new@example.com", `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(first.data).toMatchObject({
      earlierAccessEnded: false,
      user: { needsName: true, emailConfirmed: true },
    });
    expect(await verify("new@example.com", code)).toMatchObject({
      status: 401,
      error: { code: "wrong_code" },
    });
  });

  it("ends after five wrong tries, even ones sent together", async () => {
    const code = await mailedCode("tries@example.com");
    await Promise.all(
      Array.from({ length: 5 }, () => verify("tries@example.com", otherThan(code))),
    );
    expect((await verify("tries@example.com", code)).status).toBe(401);
  });

  it("ends after ten minutes", async () => {
    const code = await mailedCode("late@example.com");
    skipMinutes(10.1);
    expect((await verify("late@example.com", code)).status).toBe(401);
  });

  it("sends an address five codes an hour", async () => {
    for (let sent = 0; sent < 5; sent++) await mailedCode("many@example.com");
    expect((await guest.post("/auth/code/request", { email: "many@example.com" })).status).toBe(
      429,
    );
    expect(server.mails.filter(({ to }) => to === "many@example.com")).toHaveLength(5);
  });

  it("caps wrong tries at twenty a day, which blocks neither the password nor devices", async () => {
    const member = await server.signUp();
    for (let guess = 0; guess < 20; guess++) await verify(member.email, "123456");
    expect((await verify(member.email, await mailedCode(member.email))).status).toBe(429);
    expect(
      (await guest.post("/auth/login", { email: member.email, password: member.password })).status,
    ).toBe(200);
    expect((await member.get("/me")).status).toBe(200);
  });

  it("ends the earlier password and sign-ins when a signed-out device first proves the address", async () => {
    const squatter = await server.signUp();
    const owner = await verify(squatter.email, await mailedCode(squatter.email));
    expect(owner.data).toMatchObject({ earlierAccessEnded: true, user: { hasPassword: false } });
    expect((await squatter.get("/me")).status).toBe(401);
    expect(
      (await guest.post("/auth/login", { email: squatter.email, password: squatter.password }))
        .status,
    ).toBe(401);
  });

  it("keeps them when the member's own device proves it", async () => {
    const member = await server.signUp();
    await verify(member.email, await mailedCode(member.email), member);
    expect((await member.get("/me")).data).toMatchObject({
      emailConfirmed: true,
      hasPassword: true,
    });
  });
});

describe("sign-ins", () => {
  it("expires access after 15 minutes, and renews it as often as asked", async () => {
    const member = await server.signUp();
    skipMinutes(16);
    expect((await member.get("/me")).error.code).toBe("token_expired");
    await guest.post("/auth/refresh", { refreshToken: member.refreshToken });
    const renewed = await member.post("/auth/refresh", { refreshToken: member.refreshToken });
    expect((await apiClient(server.url, renewed.data.accessToken).get("/me")).data.id).toBe(
      member.id,
    );
  });

  it("ends access at once on sign-out", async () => {
    const member = await server.signUp();
    await guest.post("/auth/logout", { refreshToken: member.refreshToken });
    expect((await member.get("/me")).error.code).toBe("session_ended");
    expect((await guest.post("/auth/refresh", { refreshToken: member.refreshToken })).status).toBe(
      401,
    );
  });

  it.each([
    [89, 200],
    [91, 401],
  ])("answers a refresh after %i idle days with %i", async (days, status) => {
    const { id, refreshToken } = await server.signUp();
    await server.sql(
      "update sessions set last_used_at = now() - $2 * interval '1 day' where member_id = $1",
      id,
      days,
    );
    expect((await guest.post("/auth/refresh", { refreshToken })).status).toBe(status);
  });
});
