import { TOWNS, travelFarAndWide } from "../support/footprints";
import { expect, test } from "../support/journey";
import { lookAtMap, MAP_COLOURS, pinch, settledMap, touch } from "../support/map";
import { button, openTab, shown } from "../support/steps";

test.use({ hasTouch: true });

async function publishAt(member, ...towns) {
  for (const town of towns)
    await member.publish({ placeId: TOWNS[town], caption: `A day in ${town}` });
}

const gapOf = ({ flags: [west, east] }) => Math.hypot(east.x - west.x, east.y - west.y);
const counter = (page, name) => page.getByRole("group", { name, exact: true });

test("Acceptance 1, Empty start: Feed, Map and Travelogues say that there is nothing yet", async ({
  page,
  member: _,
}) => {
  await expect(shown(page, "No posts yet – be the first")).toBeVisible();
  await openTab(page, "Map");
  await expect(shown(page, "Your flags will appear here")).toBeVisible();
  for (const name of ["0 Countries", "0 Cities", "0 Posts"])
    await expect(counter(page, name)).toBeVisible();
  await expect.poll(async () => (await lookAtMap(page)).shareOf("land")).toBeGreaterThan(0.1);
  await openTab(page, "Me");
  await page.getByRole("link", { name: "Travelogues" }).click();
  await expect(shown(page, "No travelogues yet")).toBeVisible();
});

test("France and Norway are tinted, and with Hong Kong and Macau there are four countries", async ({
  page,
  member,
}) => {
  await publishAt(member, "paris", "oslo", "hongKong", "macau");
  await openTab(page, "Map");
  await expect(counter(page, "4 Countries")).toBeVisible();

  const [europe] = (await settledMap(page, { clusters: 2 })).clusters;
  await page.mouse.click(europe.x, europe.y);
  const {
    flags: [paris, oslo],
    picture,
  } = await settledMap(page, { flags: 2 });
  const tinted = picture.patches(MAP_COLOURS.visited, 5000);
  const holds = ({ left, top, width, height }, { x, y }) =>
    x > left && x < left + width && y > top && y < top + height;
  expect(tinted.map((country) => [holds(country, paris), holds(country, oslo)])).toEqual([
    [true, false],
    [false, true],
  ]);

  await button(page, "Flags by country").click();
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "France",
    "Hong Kong",
    /^Maca/,
    "Norway",
  ]);
  await button(page, /^Oslo/).click();
  await expect(shown(page, "A day in oslo")).toBeVisible();
});

test("a flag opens its post, and one with several posts lists them", async ({ page, member }) => {
  await publishAt(member, "lisbon", "paris", "paris");
  await openTab(page, "Map");
  const { flags } = await settledMap(page, { flags: 2 });

  await page.touchscreen.tap(flags[0].x, flags[0].y);
  await expect(shown(page, "A day in lisbon")).toBeVisible();
  await button(page, "Back").click();
  expect((await settledMap(page, { flags: 2 })).flags).toEqual(flags);

  await page.touchscreen.tap(flags[1].x, flags[1].y);
  await expect(button(page, "Photo by Ana Lima at Paris")).toHaveCount(2);
});

test("a cluster that can't split lists its posts", async ({ page, member }) => {
  for (const lng of [20, 20.01]) await member.publish({ placeAt: { lat: 25, lng } });
  await openTab(page, "Map");
  const [cluster] = (await settledMap(page, { clusters: 1 })).clusters;
  await page.mouse.click(cluster.x, cluster.y);
  await expect(page.getByRole("heading", { name: "Unnamed place and 1 more" })).toBeVisible();
  await expect(button(page, /^Photo by Ana Lima at Unnamed place/)).toHaveCount(2);
});

test("a private flag looks different", async ({ page, member }) => {
  await publishAt(member, "lisbon");
  await member.publish({ placeId: TOWNS.paris, visibility: "private", caption: "Only for me" });
  await openTab(page, "Map");
  const { picture } = await settledMap(page, { flags: 1 });
  const dark = picture.patches(MAP_COLOURS.privateFlag, 100).filter(({ top }) => top > 100);
  expect(dark).toHaveLength(1);
  await page.mouse.click(dark[0].x, dark[0].y);
  await expect(shown(page, "Only for me")).toBeVisible();
});

test("buttons, wheel, double tap and pinch all zoom, in a wide window too", async ({
  page,
  member,
}) => {
  await page.setViewportSize({ width: 1000, height: 700 });
  await publishAt(member, "lisbon", "porto");
  await openTab(page, "Map");
  const start = await settledMap(page, { flags: 2 });
  const [lisbon] = start.flags;
  // Beside the foot of the pole, and out of a tap's reach of it.
  const focus = { x: lisbon.x - 8, y: lisbon.y + 38 };

  async function expectDoubling(zoomIn, staysAtFocus) {
    await zoomIn();
    await expect(async () => {
      const closer = await settledMap(page, { flags: 2 });
      expect(gapOf(closer) / gapOf(start)).toBeGreaterThan(1.6);
      expect(gapOf(closer) / gapOf(start)).toBeLessThan(2.3);
      if (staysAtFocus) expect(Math.abs(closer.flags[0].x - lisbon.x)).toBeLessThan(6);
    }).toPass();
    await button(page, "Show all flags").click();
    await expect.poll(async () => (await lookAtMap(page)).flags()).toEqual(start.flags);
  }

  await expectDoubling(() => button(page, "Zoom in").click(), false);
  await page.mouse.move(focus.x, focus.y);
  await expectDoubling(() => page.mouse.wheel(0, -240), true);
  await expectDoubling(() => page.mouse.dblclick(focus.x, focus.y), true);
  await expectDoubling(() => pinch(page, focus, 160, 350, 30), true);

  await button(page, "Zoom out").click({ clickCount: 2 });
  await settledMap(page, { clusters: 1 });
});

test("it opens over the Pacific for flags on both sides, and wraps at 180°", async ({
  page,
  member,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await publishAt(member, "tokyo", "honolulu");
  await page.goto("/map");
  const {
    flags: [left, right],
    picture,
  } = await settledMap(page, { flags: 2 });
  expect(picture.groundAt((left.x + right.x) / 2, (left.y + right.y) / 2)).toBe("water");
  await page.mouse.click(left.x, left.y);
  await expect(shown(page, "A day in tokyo")).toBeVisible();
  await button(page, "Back").click();

  // At the widest the world is as wide as the view, so these drags go round it more than twice.
  await button(page, "Zoom out").click({ clickCount: 4 });
  for (let drag = 0; drag < 3; drag++)
    await touch(page, [
      [
        { x: 370, y: 200 },
        { x: 20, y: 200 },
      ],
    ]);
  await expect(async () => {
    const world = await lookAtMap(page);
    expect(world.flags().length).toBeGreaterThan(0);
    expect(world.shareOf("visited")).toBeGreaterThan(0.003);
  }).toPass();
});

test("opened for the first time while offline, it draws the saved flags on coarser land", async ({
  page,
  setOffline,
  member,
}) => {
  await publishAt(member, "paris");
  await page.goto("/flags");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("privatePosts");
  await page.goto("/");
  await setOffline(true);

  await openTab(page, "Map");
  await expect(shown(page, "You're offline")).toBeVisible();
  const { picture } = await settledMap(page, { flags: 1 });
  expect(picture.shareOf("visited")).toBeGreaterThan(0.2);
  expect(picture.shareOf("land")).toBeGreaterThan(0.03);
});

test("flags that fail to load can be asked for again", async ({ page, member, watchdog }) => {
  watchdog.allow(/ERR_FAILED/);
  await publishAt(member, "paris");
  await page.route("**/me/footprints", (route) => route.abort());
  await openTab(page, "Map");
  await expect(shown(page, "This didn't load")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Try again").click();
  await settledMap(page, { flags: 1 });
});

test("with 10,000 posts, a pan or a pinch renders no React and decodes no tile per frame", async ({
  page,
  server,
  member,
}) => {
  await travelFarAndWide(server, member);
  await page.addInitScript(() => {
    window.work = { renders: 0, frames: 0, shapes: [] };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.work.renders++,
    };
  });
  await page.goto("/map");
  await button(page, "Zoom in").waitFor();
  await page.evaluate(() => {
    const { CanvasKit, work } = window;
    const { MakeFromCmds } = CanvasKit.Path;
    const { flush } = CanvasKit.Surface.prototype;
    // Only tiles are made from commands. Plain squares are left out, as inland tiles share them.
    CanvasKit.Path.MakeFromCmds = (commands) => {
      if (commands.length > 30) work.shapes.push(`${commands.length} ${commands.slice(0, 30)}`);
      return MakeFromCmds(commands);
    };
    CanvasKit.Surface.prototype.flush = function () {
      work.frames++;
      return flush.call(this);
    };
  });
  await button(page, "Zoom in").click({ clickCount: 2 });
  await page.mouse.move(0, 0);
  const work = () => page.evaluate(() => window.work);
  let before;
  await expect(async () => {
    const last = before;
    before = await work();
    expect(before).toEqual(last);
    expect(before.shapes.length).toBeGreaterThan(0);
  }).toPass({ intervals: [500] });
  expect(before.renders).toBeGreaterThan(0);
  expect((await lookAtMap(page)).clusters().length).toBeGreaterThan(10);

  const [here, there] = [
    { x: 60, y: 300 },
    { x: 280, y: 420 },
  ];
  await touch(page, [[here, there]]);
  await pinch(page, { x: 180, y: 400 }, 80, 320);
  await pinch(page, { x: 180, y: 400 }, 320, 80);
  await touch(page, [[there, here]]);

  const after = await work();
  expect(after.frames - before.frames).toBeGreaterThan(20);
  expect(after.renders).toBe(before.renders);
  // A long glide may push a tile out of the cache, and it is then decoded a second time.
  expect(after.shapes.length).toBeLessThan(2 * new Set(after.shapes).size);
});
