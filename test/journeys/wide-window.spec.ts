import { expect, test } from "../support/journey";
import { makePhoto } from "../support/photos";
import { button, editWith, jpegFile, shown } from "../support/steps";

test.use({ viewport: { width: 1280, height: 800 } });

test("a mouse scrolls from beside the column, reaches the last filter, and sees its new post", async ({
  page,
  member,
}) => {
  for (const caption of ["Oldest", "Older", "Newer", "Newest"]) await member.publish({ caption });
  await button(page, "Refresh").click();
  await expect(shown(page, "Newest")).toBeInViewport();
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 1000);
  await expect(shown(page, "Newest")).not.toBeInViewport();

  await editWith(page, jpegFile(await makePhoto()));
  await expect(page).toHaveTitle("Edit · Wayflag");
  const filter = page.getByRole("radio").last();
  await expect(filter).not.toBeInViewport();
  await button(page, "Scroll on").click();
  await expect(filter).toBeInViewport();

  await button(page, "Next").click();
  await page.getByLabel("Caption").fill("Just now");
  await button(page, "Publish").click();
  await expect(page.getByRole("article").filter({ hasText: "Just now" })).toBeInViewport();
});
