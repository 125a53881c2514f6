import { expect } from "@playwright/test";

const named = (name) => ({ name, exact: typeof name === "string" });

export const button = (scope, name) => scope.getByRole("button", named(name));
export const sheet = (page) => page.getByRole("dialog");

/** Text on the screen that is in front. Screens behind it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const openTab = (page, name) => page.getByRole("tab", named(name)).click();

export async function fillSignIn(page, { email, password }) {
  await sheet(page).getByLabel("Email").fill(email);
  await sheet(page).getByLabel("Password").fill(password);
  await button(sheet(page), "Sign in").click();
}

export async function signIn(page, member) {
  await page.goto("/");
  await button(page, "Sign in").click();
  await fillSignIn(page, member);
  await expect(sheet(page)).toBeHidden();
}

export async function signOut(page) {
  await openTab(page, "Me");
  await button(page, "Sign out").click();
  await button(sheet(page), "Sign out").click();
}

export const jpegFile = (buffer, name = "photo.jpg") => ({ name, mimeType: "image/jpeg", buffer });

/** Taps a control that opens the file dialog, and chooses `files`: paths, or `jpegFile`s. */
export async function chooseFiles(page, control, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  await chooser.setFiles(files);
}

/** From any tab to Edit, with these files from the library. */
export async function editWith(page, files) {
  await openTab(page, "Camera");
  await chooseFiles(page, button(page, "Library"), files);
  await expect(page.getByRole("heading", { name: /^Edit/ })).toBeVisible({ timeout: 60_000 });
}

/** The same, and on to Compose. */
export async function composeWith(page, files) {
  await editWith(page, files);
  await button(page, "Next").click();
  await expect(page.getByRole("heading", { name: "New post" })).toBeVisible();
}

export const postsOf = (member) => member.getAll(`/users/${member.id}/posts`);

/** Waits until the member has that many published posts, and gives them, newest first. */
export async function publishedPosts(member, count = 1) {
  const published = async () =>
    (await postsOf(member)).filter(({ status }) => status === "published");
  await expect.poll(published, { timeout: 120_000, intervals: [200] }).toHaveLength(count);
  return published();
}
