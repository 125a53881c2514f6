import { describe, expect, it } from "vitest";
import { anotherDevice, mailedCode } from "@wayflag/test/people";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const newPassword = "something quite new";
const logIn = async (email, password) =>
  (await server.guest.post("/auth/login", { email, password })).status;

describe("a new password", () => {
  it("needs the present one, ends it, and signs out only the other devices", async () => {
    const member = await server.signUp();
    const other = await anotherDevice(server, member);
    expect((await member.put("/me/password", { newPassword })).status).toBe(400);
    expect((await member.put("/me/password", { newPassword, password: "guess" })).status).toBe(401);
    await member.put("/me/password", { newPassword, password: member.password });

    expect([(await member.get("/me")).status, (await other.get("/me")).status]).toEqual([200, 401]);
    expect([
      await logIn(member.email, newPassword),
      await logIn(member.email, member.password),
    ]).toEqual([200, 401]);
  });

  it("takes a code in place of a forgotten one, but not another address's code", async () => {
    const member = await server.signUp();
    const set = async (email) =>
      member.put("/me/password", { newPassword, code: await mailedCode(server, email) });
    expect((await set("other@example.com")).status).toBe(401);
    expect((await set(member.email)).data).toMatchObject({
      hasPassword: true,
      emailConfirmed: true,
    });
    expect(await logIn(member.email, newPassword)).toBe(200);
  });
});

describe("an unconfirmed address", () => {
  it("is corrected with the password, and a code for the old one doesn't confirm the new", async () => {
    const member = await server.signUp();
    const { password } = member;
    const oldCode = await mailedCode(server, member.email);
    expect(
      (await member.put("/me/email", { email: "right@example.com", password: "guess" })).status,
    ).toBe(401);
    await member.put("/me/email", { email: " Right@Example.com", password });
    expect((await member.post("/me/email/confirmation", { code: oldCode })).status).toBe(401);

    const { data } = await member.post("/me/email/confirmation", {
      code: await mailedCode(server, "right@example.com"),
    });
    expect(data).toMatchObject({ email: "right@example.com", emailConfirmed: true });
    expect(await logIn("right@example.com", password)).toBe(200);
    expect((await member.put("/me/email", { email: "third@example.com", password })).status).toBe(
      403,
    );
  });

  it("can't become another member's", async () => {
    const [member, { email }] = [await server.signUp(), await server.signUp()];
    expect((await member.put("/me/email", { email, password: member.password })).error.code).toBe(
      "email_taken",
    );
  });
});
