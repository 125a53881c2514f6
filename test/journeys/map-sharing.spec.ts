import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { TOWNS } from "../support/footprints";
import { expect, test } from "../support/journey";
import { lookAt } from "../support/map";
import { button, openTab, sheet } from "../support/steps";

const WHITE = [255, 255, 255];

/** Chromium on Linux has no share sheet. This one keeps the files, after refusing `refusals` times. */
async function openMapWithShareSheet(page, refusals = 0) {
  const shared = [];
  await page.exposeFunction("keepShared", (type, bytes) =>
    shared.push({ type, bytes: Buffer.from(bytes) }),
  );
  await page.evaluate((left) => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      if (left-- > 0) throw new DOMException("Too long after the tap", "NotAllowedError");
      await window.keepShared(file.type, new Uint8Array(await file.arrayBuffer()));
    };
  }, refusals);
  await openTab(page, "Map");
  return async () => {
    await expect.poll(() => shared.length).toBe(1);
    const { type, bytes } = shared.pop();
    expect(type).toBe("image/png");
    return bytes;
  };
}

async function whiteShapes(bytes, below = 0) {
  const shapes = (await lookAt(bytes)).patches(WHITE, 300).filter(({ top }) => top > below);
  return Promise.all(
    shapes.map(({ left, top, width, height }) =>
      sharp(bytes)
        .extract({ left, top, width, height })
        .resize(16, 20, { fit: "fill" })
        .greyscale()
        .raw()
        .toBuffer(),
    ),
  );
}

/** Reads the large figures at the picture's foot, by comparing each with the font's ten digits. */
async function countersOn(page, bytes) {
  const specimen = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1000, height: 120 });
    const pen = canvas.getContext("2d", { alpha: false });
    Object.assign(pen, { font: "84px Inter_800ExtraBold", fillStyle: "white" });
    pen.fillText("0 1 2 3 4 5 6 7 8 9", 10, 90);
    return canvas.toDataURL().split(",")[1];
  });
  const digits = await whiteShapes(Buffer.from(specimen, "base64"));
  return (await whiteShapes(bytes, 1120)).map((shape) => {
    const gaps = digits.map((digit) =>
      digit.reduce((sum, value, at) => sum + Math.abs(value - shape[at]), 0),
    );
    return gaps.indexOf(Math.min(...gaps));
  });
}

test("Acceptance 12, Footprint sharing: one tap shares a picture of the flags and counters", async ({
  page,
  member,
}) => {
  for (const town of ["lisbon", "lisbon", "lisbon", "porto", "paris"])
    await member.publish({ placeId: TOWNS[town] });
  const sharedPicture = await openMapWithShareSheet(page);
  await button(page, "Share").click();

  const bytes = await sharedPicture();
  const picture = await lookAt(bytes);
  expect(picture).toMatchObject({ width: 1080, height: 1350 });
  expect(picture.flags()).toHaveLength(3);
  for (const ground of ["water", "land", "visited"])
    expect(picture.shareOf(ground)).toBeGreaterThan(0.05);
  expect(await countersOn(page, bytes)).toEqual([2, 3, 5]);
  await expect(sheet(page)).toBeHidden();
});

test("private posts are left out of the picture until the member adds them in its preview", async ({
  page,
  member,
}) => {
  await member.publish({ placeId: TOWNS.lisbon });
  await member.publish({ placeId: TOWNS.lisbon, visibility: "private" });
  await member.publish({ placeId: TOWNS.paris, visibility: "private" });
  const sharedPicture = await openMapWithShareSheet(page);
  async function share() {
    await button(sheet(page), "Share picture").click();
    const bytes = await sharedPicture();
    return { flags: (await lookAt(bytes)).flags().length, counters: await countersOn(page, bytes) };
  }

  await button(page, "Share").click();
  const choice = sheet(page).getByRole("checkbox", { name: /Include private posts/ });
  expect(await share()).toEqual({ flags: 1, counters: [1, 1, 1] });
  await choice.click();
  await expect(sheet(page).getByRole("img", { name: /3 posts/ })).toBeVisible();
  expect(await share()).toEqual({ flags: 2, counters: [2, 2, 3] });
  await choice.click();
  await expect(choice).not.toBeChecked();
  expect(await share()).toEqual({ flags: 1, counters: [1, 1, 1] });
});

test("when the browser refuses to open its sheet, the preview offers another tap", async ({
  page,
  member,
}) => {
  await member.publish({ placeId: TOWNS.kyoto });
  const sharedPicture = await openMapWithShareSheet(page, 1);
  await button(page, "Share").click();
  await button(sheet(page), "Share picture").click();
  expect((await lookAt(await sharedPicture())).flags()).toHaveLength(1);
});

test("a browser that can't share files shows the picture with a download button", async ({
  page,
  member,
}) => {
  await member.publish({ placeId: TOWNS.tokyo });
  await member.publish({ placeId: TOWNS.honolulu });
  await page.evaluate(() => delete Navigator.prototype.canShare);
  await openTab(page, "Map");
  await button(page, "Share").click();
  await expect(
    sheet(page).getByRole("img", { name: /2 countries, 2 cities, 2 posts/ }),
  ).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(sheet(page), "Download").click(),
  ]);

  expect(download.suggestedFilename()).toBe("wayflag-footprints.png");
  const picture = await lookAt(await readFile(await download.path()));
  const [tokyo, honolulu] = picture.flags();
  expect(tokyo.y).toBeLessThan(honolulu.y);
  expect(picture.groundAt((tokyo.x + honolulu.x) / 2, honolulu.y)).toBe("water");
});
