import { expect, it } from "vitest";
import { suiteServer } from "@wayflag/test/suite";

const SIGN_INS = 40;
const server = await suiteServer({ env: { SIGN_INS_PER_MINUTE: String(SIGN_INS) } });
const member = await server.signUp();
const { email, refreshToken } = member;

async function useUp(path, body) {
  while ((await server.guest.post(path, body)).status !== 429);
}

it("lets a signed-in device use a code after a stranger has spent the address's allowances", async () => {
  await useUp("/auth/code/verify", { email, code: "000000" });
  await useUp("/auth/code/request", { email });

  expect((await member.post("/auth/code/request", { email })).status).toBe(200);
  const code = await server.codeFor(email);
  expect((await member.post("/me/email/confirmation", { code })).data.emailConfirmed).toBe(true);
});

it("lets a member renew access and sign out after their network has spent its sign-in calls", async () => {
  await useUp("/auth/login", {});
  for (const path of ["/auth/refresh", "/auth/logout"])
    expect((await server.guest.post(path, { refreshToken })).status).toBe(200);
});
