import { randomUUID } from "node:crypto";
import { expect, test } from "../support/journey";
import { say, signUpModerator } from "../support/people";
import { KYOTO } from "../support/photos";
import { button, fillSignIn, openTab, sheet, shown } from "../support/steps";
import { writeTravelogue } from "../support/travelogues";

const link = (page, name) => page.getByRole("link", { name });

test("a block takes a member off every screen and out of the device's cache, until it is lifted", async ({
  page,
  server,
  member,
  watchdog,
}) => {
  watchdog.allow(/404/);
  const ben = await server.signUp("Ben");
  await ben.publish({ caption: "Unwanted caption" });
  await say(ben, member, "Unwanted message");
  const kept = () => page.evaluate(() => JSON.stringify(localStorage));
  await button(page, "Refresh").click();
  await button(page, "Messages, 1 unread").click();
  await link(page, /^Ben/).click();
  await expect.poll(kept).toMatch(/Unwanted caption/);
  await expect.poll(kept).toMatch(/Unwanted message/);

  await link(page, "Ben's profile").click();
  await button(page, "Profile options").click();
  await button(page, "Block Ben").click();
  await button(page, "Block").click();
  await expect(shown(page, "No posts yet – be the first")).toBeVisible();
  await button(page, "Messages").click();
  await expect(shown(page, "No messages yet")).toBeVisible();
  await expect.poll(kept).toMatch(/^(?!.*Unwanted).*conversations/);

  await button(page, "Back").click();
  await openTab(page, "Me");
  await button(page, "Settings").click();
  await link(page, "Blocked members").click();
  await button(page, "Unblock Ben").click();
  await expect(shown(page, "No one is blocked")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await openTab(page, "Feed");
  await expect(shown(page, "Unwanted caption")).toBeVisible();
});

test("reports reach a moderator, who dismisses, removes and suspends, and each is recorded", async ({
  page,
  server,
  member,
  anotherBrowser,
}) => {
  const ben = await server.signUp("Ben");
  const post = await ben.publish({ caption: "A fair photo" });
  await ben.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: "Buy my course" });
  await say(ben, member, "A private hello");
  await say(ben, member, "A threat");
  async function report(menu, thing, reason) {
    await button(page, menu).first().click();
    await button(page, `Report ${thing}`).click();
    await Promise.all([page.waitForResponse("**/v1/reports"), button(page, reason).click()]);
  }
  await page.goto(`/posts/${post.id}`);
  await report("Post options", "post", "Something else");
  await report("Comment options", "comment", "Spam or a scam");
  await button(page, "Post options").click();
  await button(page, "Message Ben").click();
  await report(/message options/, "message", "Harassment or hate");

  const desk = await anotherBrowser(await signUpModerator(server));
  const card = (hasText) => desk.getByRole("article").filter({ hasText });
  await openTab(desk, "Me");
  await link(desk, /^Reports.*3 waiting/).click();
  await expect(card("Ben")).toHaveText([
    /Harassment.*A threat/,
    /Spam.*Buy my course/,
    /A fair photo/,
  ]);
  await expect(card("A private hello")).toHaveCount(0);
  await button(card("Buy my course"), "Remove").click();
  await button(sheet(desk), "Remove").click();
  await expect(card("Ben")).toHaveCount(2);
  await button(card("A fair photo"), "Dismiss").click();
  await expect(card("Ben")).toHaveCount(1);
  await button(card("A threat"), "Suspend").click();
  await button(sheet(desk), "Suspend").click();
  await expect(shown(desk, "Nothing to review")).toBeVisible();
  expect((await ben.get("/me")).status).toBe(401);

  await button(desk, "Decisions").click();
  for (const line of ["Suspended Ben", "Dismissed a report of Ben's post", "Removed Ben's comment"])
    await expect(shown(desk, line)).toBeVisible();
  await button(desk, "Lift suspension").click();
  await button(sheet(desk), "Lift suspension").click();
  await expect(shown(desk, "Suspension lifted.")).toBeVisible();
  expect((await member.get(`/posts/${post.id}`)).data.commentCount).toBe(0);
});

test("a guest with a secret link signs in to report its travelogue", async ({ page, server }) => {
  const [author, reader] = [await server.signUp(), await server.signUp()];
  const { id } = await writeTravelogue(author, [KYOTO], { visibility: "private" });
  await page.goto(`/t/${(await author.post(`/travelogues/${id}/link`)).data.token}`);
  await button(page, "Report travelogue").click();
  await fillSignIn(page, reader);
  await button(page, "Someone's privacy").click();
  await expect
    .poll(() => server.sql("select target_id, reason from reports"))
    .toEqual([{ target_id: id, reason: "privacy" }]);
});
