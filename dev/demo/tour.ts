import { chromium, type Page } from "@playwright/test";
import { chromiumOptions } from "../chromium";
import { DEMO_PASSWORD, DEMO_TRAVELLER } from "./members";
import { paint } from "./painter/paint";

export const PHONE = { width: 390, height: 800 };

const STILL_MS = 1200;
const FEED_TOP = 54;
/** Where the Map opens with its cluster over Europe. */
const EUROPE = { x: 292, y: 317 };

/** Pictures fade in and maps fill, so this waits until two looks in a row are alike. */
async function photograph(page: Page): Promise<Buffer> {
  for (let before = await page.screenshot(); ;) {
    await page.waitForTimeout(STILL_MS);
    const now = await page.screenshot();
    if (now.equals(before)) return now;
    before = now;
  }
}

async function tour(page: Page): Promise<Buffer[]> {
  const tap = (role: "button" | "link" | "radio" | "tab", name: string): Promise<void> =>
    page.getByRole(role, { name }).last().click();

  await page.goto("/");
  await tap("button", "Sign in");
  await page.getByLabel("Email").fill(DEMO_TRAVELLER.email);
  await page.getByLabel("Password").fill(DEMO_PASSWORD);
  await tap("button", "Sign in");

  await tap("tab", "Map");
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
  await photograph(page);
  await page.mouse.click(EUROPE.x, EUROPE.y);
  const map = await photograph(page);

  await tap("tab", "Me");
  await page.emulateMedia({ colorScheme: "dark" });
  const me = await photograph(page);
  await page.emulateMedia({ colorScheme: "light" });

  await tap("link", "Travelogues");
  await tap("link", "The slow way round");
  const travelogue = await photograph(page);

  await page.goto("/");
  await photograph(page);
  const card = await page.getByRole("article").filter({ hasText: "Hallstatt" }).boundingBox();
  await page.mouse.move(PHONE.width / 2, PHONE.height / 2);
  await page.mouse.wheel(0, (card?.y ?? 0) - FEED_TOP);
  const feed = await photograph(page);

  await tap("tab", "Camera");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap("button", "Library")]);
  const files = (["palms", "coast", "savanna"] as const).map(async (scene) => ({
    name: `${scene}.jpg`,
    mimeType: "image/jpeg",
    buffer: await paint(scene, "gold", "screenshots"),
  }));
  await chooser.setFiles(await Promise.all(files));
  await tap("radio", "Warm");
  const edit = await photograph(page);

  return [feed, edit, map, travelogue, me];
}

/** Feed, Edit, Map, a travelogue, and Me in the dark, as the first demo member sees them. */
export async function photographScreens(baseURL: string): Promise<Buffer[]> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    return await tour(
      await browser.newPage({ baseURL, viewport: PHONE, deviceScaleFactor: 2, hasTouch: true }),
    );
  } finally {
    await browser.close();
  }
}
