import { expect, test } from "../support/journey";
import { button, fillSignIn, openTab, sheet, shown, signOut } from "../support/steps";

test("a guest's tap raises the sign-in sheet, and the action resumes afterwards", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/401.*auth\/login/);
  const [author, reader] = [await server.signUp(), await server.signUp()];
  const post = await author.publish({ caption: "Morning fog" });
  await page.goto("/");
  await expect(shown(page, "Morning fog")).toBeVisible();

  await button(page, /^Like/).click();
  await fillSignIn(page, { ...reader, password: "not the password" });
  await expect(sheet(page).getByRole("alert")).toHaveText("Wrong email or password.");
  await fillSignIn(page, reader);

  await expect(button(page, "Unlike, 1 like")).toBeVisible();
  await expect.poll(async () => (await reader.get(`/posts/${post.id}`)).data.liked).toBe(true);
});

test("a one-time code makes an account, asks for a name, and the sign-in outlives a reload", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/401.*code\/verify/);
  await page.goto("/");
  await openTab(page, "Me");
  await button(page, "Email me a code instead").click();
  await sheet(page).getByLabel("Email").fill(" New@Example.com");
  await button(page, "Send code").click();
  await expect(shown(page, "We sent six digits to new@example.com")).toBeVisible();

  const code = server.codeFor("new@example.com");
  await sheet(page)
    .getByLabel("Code")
    .fill(code === "000000" ? "111111" : "000000");
  await page.keyboard.press("Enter");
  await expect(sheet(page).getByRole("alert")).toContainText("Wrong code");
  await sheet(page)
    .getByLabel("Code")
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(sheet(page), "Sign in").click();
  await sheet(page).getByLabel("Name").fill("Noor");
  await button(page, "Continue").click();

  await expect(page.getByRole("heading", { name: "Me", exact: true })).toBeVisible();
  await page.reload();
  await expect(shown(page, "Noor")).toBeVisible();
});

test("sign-up shows each error beside its field", async ({ page, server, watchdog }) => {
  watchdog.allow(/409.*auth\/signup/);
  const { email } = await server.signUp();
  await page.goto("/");
  await button(page, "Sign in").click();
  await button(page, "New here? Sign up").click();
  await sheet(page).getByLabel("Email").fill(email);
  await sheet(page).getByLabel("Password").fill("short");
  await button(page, "Create account").click();
  await expect(sheet(page).getByRole("alert")).toHaveText([
    "Enter a name.",
    "Use at least 8 characters.",
  ]);

  await sheet(page).getByLabel("Name").fill("Noor");
  await sheet(page).getByLabel("Password").fill("long enough now");
  await button(page, "Create account").click();
  await expect(sheet(page).getByRole("alert")).toHaveText(/already has an account/);
});

test("signing out offline ends the sign-in on the server once the connection returns", async ({
  page,
  server,
  setOffline,
  member,
}) => {
  const signIns = async () =>
    (await server.sql("select from sessions where member_id = $1", member.id)).length;
  expect(await signIns()).toBe(2);
  await setOffline(true);
  await signOut(page);
  await expect(button(page, "Sign in")).toBeVisible();
  await setOffline(false);
  await expect.poll(signIns).toBe(1);
});

test("a link opened by a guest asks for sign-in, then shows its post with a way back", async ({
  page,
  server,
}) => {
  const member = await server.signUp();
  const post = await member.publish({ caption: '<script>alert("hi")</script>' });
  await page.goto(`/posts/${post.id}`);
  await button(page, "Sign in").click();
  await fillSignIn(page, member);
  await expect(shown(page, post.caption)).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
});
