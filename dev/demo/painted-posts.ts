import { formatCaptureTime } from "@wayflag/contract/capture-time";
import { paint, type SceneName } from "./painter/paint";
import type { Light } from "./painter/palettes";
import type { DemoPost } from "./posts";

type Stop = [lat: number, lng: number, scene: SceneName, light: Light, caption: string];

/** Each traveller's stops, newest first. */
const ROUTES: Stop[][] = [
  [
    [47.562, 13.649, "lake", "dawn", "Up at five for still water. Worth it."],
    [46.369, 14.114, "lake", "noon", "Rowed out, rang the bell, rowed back."],
    [46.02, 7.749, "peaks", "gold", "Three days of cloud, then this."],
    [44.135, 9.684, "coast", "gold", "The path between the villages is all steps."],
    [43.077, 11.679, "hills", "dawn", "Mist in the valley until nine."],
    [38.712, -9.131, "skyline", "gold", "Every street here ends in a view."],
    [60.397, 5.324, "coast", "dawn", "It did not rain. Nobody believes us."],
    [69.649, 18.956, "aurora", "night", "Minus twelve, and no one wanted to go in."],
    [35.011, 135.768, "peaks", "dusk", "The hills behind the temples, after closing."],
    [35.499, 138.769, "lake", "dusk", "The mountain showed itself for ten minutes."],
    [35.659, 139.7, "skyline", "night", "Last train, or one more bowl of noodles?"],
    [31.626, -7.989, "desert", "gold", "An hour from the souk and no sound at all."],
    [-33.925, 18.424, "coast", "noon", "The wind took my hat to Antarctica."],
    [-45.031, 168.663, "lake", "gold", "We came for one night and stayed five."],
    [51.178, -115.571, "peaks", "noon", "First snow on the tops."],
    [-13.532, -71.967, "peaks", "dawn", "Thin air, strong tea."],
    [64.147, -21.94, "aurora", "night", "Just for us, this one."],
  ],
  [
    [36.914, -111.456, "desert", "dusk", "We stayed until the rock turned violet."],
    [38.643, 34.829, "hills", "gold", "Counted forty balloons before breakfast."],
    [31.1, -4.012, "desert", "dawn", "Sand in the camera, sand in the tea."],
    [38.573, -109.55, "desert", "noon", "Carry twice the water you think you need."],
    [-22.911, -68.2, "desert", "night", "More stars than dark."],
    [-3.367, 36.683, "savanna", "gold", "The guide saw them a minute before we did."],
    [30.322, 35.479, "desert", "gold", "Eight hundred steps, one cold lemonade."],
    [-19.983, 23.417, "savanna", "dusk", "Camp is under the second tree."],
    [26.916, 70.908, "desert", "dawn", "A town the colour of honey."],
    [28.21, 83.986, "lake", "dawn", "Day one of twelve. Legs still optimistic."],
    [-50.341, -72.277, "peaks", "dusk", "You hear the ice before you see it."],
    [-23.698, 133.884, "desert", "gold", "Four hours without a bend in the road."],
    [-1.283, 36.817, "savanna", "dawn", "Twenty minutes from the airport."],
    [47.561, 13.647, "peaks", "noon", "The view from the salt mine."],
    [35.004, 135.778, "hills", "noon", "Tea fields, a short train ride out."],
  ],
  [
    [-8.507, 115.263, "palms", "gold", "Rain at three, sun at four, every day."],
    [36.462, 25.376, "coast", "dusk", "Yes, everyone claps at the sunset."],
    [21.281, -157.837, "palms", "noon", "Stood up on the board. Once."],
    [-22.971, -43.182, "palms", "dawn", "The beach belongs to runners until eight."],
    [42.641, 18.108, "coast", "noon", "Walked the walls, then jumped off a rock."],
    [-6.163, 39.198, "palms", "dusk", "Dhows coming home."],
    [-33.857, 151.215, "coast", "dawn", "The ferry is the best tour in town."],
    [20.212, -87.465, "palms", "gold", "Bikes, ruins, swim, repeat."],
    [36.555, -121.923, "coast", "gold", "Pulled over eleven times in thirty miles."],
    [-17.535, -149.57, "palms", "noon", "A long way from anywhere."],
    [57.413, -6.194, "coast", "night", "The light turns every ten seconds."],
    [8.073, 98.91, "palms", "dawn", "First boat out."],
    [38.708, -9.137, "coast", "dusk", "Where the river gives up and becomes sea."],
    [-77.846, 166.676, "peaks", "noon", "Midnight. Really."],
  ],
  [
    [22.282, 114.158, "skyline", "dusk", "Top deck, front row."],
    [40.758, -73.986, "skyline", "night", "Walked 31,000 steps and saw a tenth of it."],
    [66.503, 25.729, "aurora", "night", "The app said no chance. The app was wrong."],
    [48.857, 2.352, "skyline", "dawn", "Bread still warm, streets still wet."],
    [1.284, 103.859, "skyline", "gold", "Dinner at four different stalls."],
    [37.566, 126.978, "skyline", "night", "This city does not have an off switch."],
    [49.283, -123.121, "lake", "noon", "Mountains at the end of the bus line."],
    [-34.604, -58.382, "skyline", "dusk", "Dinner starts at eleven."],
    [41.008, 28.978, "skyline", "gold", "Two continents for the price of a ferry."],
    [62.454, -114.372, "aurora", "night", "Out on the ice road."],
    [51.507, -0.128, "skyline", "noon", "Blue sky, for the record."],
    [25.197, 55.274, "skyline", "dawn", "Above the fog."],
    [35.009, 135.772, "skyline", "dusk", "Lanterns on along the river."],
    [47.563, 13.65, "lake", "night", "After the day trippers leave."],
  ],
];

const DAY_MS = 86_400_000;
const LIGHT_HOURS: Record<Light, number> = { dawn: 6, noon: 12, gold: 18, dusk: 20, night: 23 };

export function paintedPosts(): DemoPost[] {
  const today = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const posts = ROUTES.flatMap((stops, author) =>
    stops.map(([lat, lng, scene, light, caption], age) => {
      const offsetMinutes = Math.round(lng / 15) * 60;
      const otherLights: Light[] =
        (age + author) % 4 === 0 && scene !== "aurora" ? ["noon", "dusk"] : [];
      const photos = [...new Set([light, ...otherLights])].map((shown) => ({
        takenAt: formatCaptureTime(
          today - (2 + age * 3) * DAY_MS + (LIGHT_HOURS[shown] * 60 - offsetMinutes) * 60_000,
          offsetMinutes,
        ),
        bytes: () => paint(scene, shown, `${caption} ${shown}`),
      }));
      const post: DemoPost = {
        author,
        caption,
        photos,
        position: { lat, lng },
        visibility: caption.startsWith("Just for us") ? "private" : "public",
      };
      return { age, post };
    }),
  );
  return posts.sort((a, b) => a.age - b.age).map(({ post }) => post);
}
