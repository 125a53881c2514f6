import { launch, world } from "./launch";
import { phone } from "./phone";

const SCHEME = process.env.EXPO_OS === "ios" ? "ph://" : "content://media/external/";
const KYOTO = { latitude: 35.02, longitude: 135.754 };

/** The later it was taken, the earlier its file was changed. */
function photoFrom(day, fields) {
  const creationTime = new Date(2026, 3, day, 12).getTime();
  return {
    id: `${SCHEME}asset-${day}`,
    filename: `IMG_${day}.JPG`,
    mediaType: "image",
    creationTime,
    modificationTime: 2e12 - day,
    base64: world.files.photo,
    ...fields,
  };
}

/** The list reuses its cells, so the tree's order isn't the screen's. */
const placeOf = (cell) => cell.props.index ?? placeOf(cell.parent);

async function openGrid(library) {
  Object.assign(phone.library, library);
  const app = launch("/camera");
  await app.signUp();
  await app.press("Pick from library");
  const dayOf = ({ props }) => Number(/\d+/.exec(props.accessibilityLabel)[0]);
  return {
    ...app,
    tick: (day) => app.press(new RegExp(`aken ${day} April`), "checkbox"),
    showsDays: (days) =>
      app.waitFor(() =>
        expect(
          app.screen
            .queryAllByRole("checkbox")
            .sort((a, b) => placeOf(a) - placeOf(b))
            .map(dayOf),
        ).toEqual(days),
      ),
  };
}

it("lists the newest first, adds to a selection, and publishes it with a filter and its place", async () => {
  const app = await openGrid({
    assets: [photoFrom(2, { location: KYOTO }), photoFrom(9), photoFrom(5)],
  });
  await app.showsDays([9, 5, 2]);
  await app.tick(2);
  await app.press("Add");
  await app.press("Warm", "radio");
  await app.see("With the Warm filter");
  await app.press("Next");
  await app.see(/from your photo/);

  await app.press("Add more, 1 of 9");
  await app.tick(9);
  await app.see("1 of 8");
  await app.press("Add");
  await app.see("2 of 9");
  await app.fill({ Caption: `From ${process.env.EXPO_OS}` });
  await app.press("Publish");
  await app.press("Me", "tab");
  await app.see("1 Country");

  const task = expect.objectContaining({
    uploadType: require("expo-file-system").UploadType.MULTIPART,
    sessionType: "background",
    signal: expect.objectContaining({ aborted: false }),
  });
  expect(phone.uploads).toEqual([task, task]);
  await app.press("Feed", "tab");
  await app.see(`From ${process.env.EXPO_OS}`);
  expect(phone.library.asked).toBe(1);
});

it("reads a video from the library, and previews it in the trimmer", async () => {
  const film = { mediaType: "video", filename: "IMG.MOV", duration: 2000 };
  const app = await openGrid({ assets: [photoFrom(3, { ...film, base64: world.files.video })] });
  await app.tick(3);
  await app.press("Add");
  await app.see("Length 0:02");
  await app.waitFor(() => app.screen.UNSAFE_getAllByProps({ source: "0.125" }));
  expect(app.screen.UNSAFE_getAllByType("VideoView")).toHaveLength(1);
});

it("with limited access shows what was shared, and more once more is, without asking again", async () => {
  const app = await openGrid({
    answer: "limited",
    assets: [photoFrom(2, { shared: true }), photoFrom(5)],
  });
  await app.showsDays([2]);
  await app.press("Let Wayflag see more of your library");
  await app.showsDays([5, 2]);
  await app.press("Back");
  app.go("/travelogues/new");
  await app.see("See all 2 photos");
  expect(phone.library.asked).toBe(1);
});

it("with no access says so, and offers the system's picker", async () => {
  const app = await openGrid({ answer: "none", assets: [photoFrom(2)] });
  await app.see("Wayflag can't see your library");
  phone.systemPicker.mockImplementation(async () => {
    if (process.env.EXPO_OS === "ios")
      expect(app.screen.queryAllByText("Wayflag can't see your library").length).toBe(0);
    const { File, Paths } = require("expo-file-system");
    const file = new File(Paths.cache, "picked.jpg");
    file.write(world.files.photo, { encoding: "base64" });
    return { assets: [{ uri: file.uri }] };
  });
  await app.press("Choose photos and videos");
  await app.see("Tap a filter to try it");
});
