import { readdirSync } from "node:fs";
import { launch, world } from "./launch";
import { phone } from "./phone";

const { me, ana, post, travelogue, link } = world;

/** For each route file, where it is and something that it shows a member. */
const ROUTES = {
  "(tabs)/index": ["/", "Moss and maples"],
  "(tabs)/nearby": ["/nearby", "Near Kyoto"],
  "(tabs)/camera": ["/camera", "No camera found"],
  "(tabs)/map": ["/map", "Share"],
  "(tabs)/me": ["/me", "Travelogues"],
  "+not-found": ["/nowhere", "Nothing here"],
  "drafts/index": ["/drafts", "No drafts"],
  "drafts/[id]/index": ["/drafts/gone", "This draft is finished"],
  "drafts/[id]/edit": ["/drafts/gone/edit", "This draft is finished"],
  "flags/index": ["/flags", "Japan"],
  "flags/posts": [`/flags/posts?at=${post.place.id}`, post.place.name],
  "members/[id]": [`/members/${ana.id}`, "East to west"],
  "messages/index": ["/messages", "Have you been?"],
  "messages/[peerId]": [`/messages/${ana.id}`, "By Ana"],
  "places/[id]": [`/places/${post.place.id}`, /^\d+ posts$/],
  "posts/[id]": [`/posts/${post.id}`, "So green"],
  "reports/index": ["/reports", "Spam or a scam"],
  "reports/decisions": ["/reports/decisions", "No decisions yet"],
  rules: ["/rules", "If someone breaks them"],
  "settings/index": ["/settings", "Contact us"],
  "settings/blocked": ["/settings/blocked", "No one is blocked"],
  "settings/credits": ["/settings/credits", "GeoNames"],
  "settings/delete": ["/settings/delete", "Delete my account"],
  "settings/email": ["/settings/email", "Your email is confirmed"],
  "settings/password": ["/settings/password", "Save password"],
  "settings/permissions": ["/settings/permissions", "Photo library"],
  "settings/privacy": ["/settings/privacy", "On this device"],
  "settings/profile": ["/settings/profile", "Add a photo"],
  "t/[token]": [`/t/${link.token}`, "See what other travellers share"],
  "travelogues/index": ["/travelogues", "No travelogues yet"],
  "travelogues/new": ["/travelogues/new", "See all 1 photo"],
  "travelogues/[id]/index": [`/travelogues/${travelogue.id}`, /^Day 3/],
  "travelogues/[id]/edit": ["/travelogues/gone/edit", "This draft is finished"],
  "travelogues/[id]/photos": ["/travelogues/gone/photos", "This draft is finished"],
};
const OPEN_TO_GUESTS = ["(tabs)/index", "+not-found", "rules", "t/[token]"];

const everythingStored = () => [...phone.storage.values()].flatMap((one) => [...one]).join();

it("has every route in this test's list", () => {
  const files = readdirSync("src/app", { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
    .map((file) => file.replaceAll("\\", "/").replace(".tsx", ""));
  expect(Object.keys(ROUTES).sort()).toEqual(files.sort());
});

it.each(["guest", "member"])("shows a %s every route, and calls only our API", async (who) => {
  const app = launch();
  if (who === "member") await app.signIn(me);
  for (const [file, [path, text]] of Object.entries(ROUTES)) {
    app.go(path);
    await app.see(who === "member" || OPEN_TO_GUESTS.includes(file) ? text : "Sign in to see this");
    app.act(() => require("@/lib/navigation").goToTab("/"));
  }
  expect([...phone.requested]).toEqual([world.url]);
});

it("opens a link to a post after sign-in, and its photos full screen", async () => {
  const app = launch(`/posts/${post.id}`);
  await app.signIn(me);
  await app.see("1 / 2");
  await app.press("View photo 1 full screen");
  await app.see("Photo 1 of 2");
});

it("draws the map's picture and hands it to the share sheet", async () => {
  const app = launch("/map");
  await app.signIn(me);
  await app.press("Share");
  await app.waitFor(() => expect(phone.share).toHaveBeenCalled());
  const { File } = require("expo-file-system");
  const png = new DataView(await new File(phone.share.mock.lastCall[0]).arrayBuffer());
  expect([png.getUint32(16), png.getUint32(20)]).toEqual([1080, 1350]);
});

it("keeps tokens in the secure store alone, and shows Feed, Me and Map after a restart offline", async () => {
  let app = launch();
  await app.signIn(me);
  async function lookAround() {
    await app.see("Moss and maples");
    await app.press("Me", "tab");
    await app.see(`Photo by Mod at ${post.place.name}`);
    await app.see("1 Country");
    await app.press("Map", "tab");
    await app.see("Map with 1 flag");
  }
  await lookAround();
  await app.waitFor(() => expect(everythingStored()).toContain("countryNames"));
  for (const token of Object.values(JSON.parse(phone.keychain.get("wayflag.tokens"))))
    expect(everythingStored()).not.toContain(token);

  phone.online = false;
  app = launch();
  await lookAround();
  await app.see(/You're offline/);
});

it("takes the tokens, the cache and the pictures off the phone at sign-out", async () => {
  const app = launch("/me");
  await app.signIn(me);
  await app.waitFor(() => expect(phone.storage.get("cache").has(me.id)).toBe(true));
  await app.press("Sign out");
  await app.see("Sign out?");
  await app.press("Sign out");
  await app.see("Sign in");
  expect(phone.keychain.get("wayflag.tokens")).toBe("null");
  expect(phone.storage.get("cache").has(me.id)).toBe(false);
  expect(phone.clearPictures).toHaveBeenCalled();
});

it("shows a notice that comes while a sheet is open, on iOS after that sheet", async () => {
  const app = launch();
  await app.press("Sign in");
  await app.see("Sign in to Wayflag");
  const close = app.screen.getByLabelText("Close");
  app.act(() => require("@/lib/ask").tell({ title: "Late news", message: "It came meanwhile." }));
  expect(app.screen.queryAllByText("Late news")).toHaveLength(
    process.env.EXPO_OS === "ios" ? 0 : 1,
  );
  require("@testing-library/react-native").fireEvent.press(close);
  await app.see("Late news");
});

it("builds a travelogue, where Android's back button leaves only the step", async () => {
  const app = launch("/travelogues/new");
  const { DeviceEventEmitter } = require("react-native");
  await app.signIn(me);
  await app.press("Choose dates");
  await app.fill({ "First day": "03/04/2026" });
  await app.press("Show photos");
  await app.see("0 of 1 ticked");
  if (process.env.EXPO_OS === "ios") await app.press("Back");
  else app.act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await app.press("See all 1 photo");
  await app.press("All");
  await app.press("Next");
  await app.press("Add text");
  await app.fill({ Text: "It rained." });
  expect(await app.screen.findByDisplayValue("It rained.")).toBeTruthy();
  await app.see("Publish");
});
