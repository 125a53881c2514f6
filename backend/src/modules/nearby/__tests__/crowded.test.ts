import fc from "fast-check";
import { expect, it } from "vitest";
import { distanceKm } from "@wayflag/contract/geo";
import { dataOf } from "@wayflag/test/members";
import { suiteServer } from "@wayflag/test/suite";
import { allNearby } from "./all-pages";

const SEED = 20_270_109;
const spots = fc
  .noBias(fc.tuple(fc.nat(400_000), fc.nat(600_000)))
  .map(([north, east]) => ({ lat: 48.6 + north / 1e6, lng: 2 + east / 1e6 }));

const record = (kind, id, more) => ({
  id: `${kind}:${id}`,
  sourceId: `${kind}:${id}`,
  kind,
  name: `${kind} ${id}`,
  otherNames: [],
  region: null,
  countryCode: "FR",
  population: 0,
  ...more,
});
const towns = fc
  .sample(spots, { seed: SEED, numRuns: 300 })
  // More than two pages of them tie in distance.
  .concat(Array(60).fill({ lat: 48.72, lng: 2.25 }))
  .map((at, index) => record("town", index, { ...at, population: 500 + index * 100 }));
const sights = fc
  .sample(spots, { seed: SEED + 1, numRuns: 30 })
  .map((at, index) => record("landmark", index, { ...at, radiusKm: 0.9, town: towns[index % 9] }));
const region = record("region", 0, { lat: 48.7, lng: 2.3, radiusKm: 15 });
const country = record("country", "FR", { lat: 46, lng: 2 });
const named = [...towns, ...sights, region, country];

const server = await suiteServer({ places: { version: "crowded", records: () => named } });
const [author, viewer] = [await server.signUp(), await server.signUp()];

// Nearly every place in the west has a post, and few in the east.
const posted = named.filter(({ lng }, index) => (lng < 2.3 ? index % 10 > 0 : index % 10 === 0));
await server.sql(
  `insert into posts (id, author_id, place_id, visibility, status, caption)
   select gen_random_uuid(), $1, unnest($2::text[]), 'public', 'published', ''`,
  author.id,
  posted.map(({ id }) => id),
);
const unnamed = [];
for (const placeId of ["at:48.8:2.1", "at:48.65:2.2", "at:48.9:2.5"])
  unnamed.push((await author.publish({ placeId })).place);
await author.publish({ placeId: "at:48.8:2.3", visibility: "private" });

const hasPost = (place) => posted.includes(place) || unnamed.includes(place);
const countAt = (place) =>
  [place, ...sights.filter(({ town }) => town === place)].filter(hasPost).length;

async function askServer(question) {
  const { places, posts } = await allNearby(viewer, question);
  return { places, posts: posts.map(({ place }) => place.id) };
}

function scan(centre, here, belongs) {
  const isHere = ({ id }) => id === here.id || id === here.town?.id;
  const nearerFirst = (a, b) =>
    distanceKm(centre, a) - distanceKm(centre, b) || (a.id < b.id ? -1 : 1);
  const inside = [...named, ...unnamed]
    .filter((place) => isHere(place) || belongs(place))
    .sort(nearerFirst);
  const claim = (place) => (isHere(place) ? 2 : Math.sign(countAt(place)));
  return {
    places: inside
      .toSorted((a, b) => claim(b) - claim(a))
      .slice(0, 40)
      .sort(nearerFirst)
      .map((place) => [place.id, countAt(place)]),
    posts: inside.filter(hasPost).map(({ id }) => id),
  };
}

it("lists the right forty of hundreds of places, and pages through the posts of them all", async () => {
  const centres = fc.oneof(spots, fc.constantFrom(...sights.map(({ lat, lng }) => ({ lat, lng }))));
  await fc.assert(
    fc.asyncProperty(centres, fc.constantFrom(25, 25, 5, 1), async (centre, radiusKm) => {
      const here = dataOf(await viewer.get(`/places/reverse?${new URLSearchParams(centre)}`)).place;
      expect(await askServer({ ...centre, radiusKm })).toEqual(
        scan(centre, here, (place) => distanceKm(centre, place) <= radiusKm),
      );
    }),
    { seed: SEED, numRuns: 60, endOnFailure: true },
  );
});

it.each([
  ["region", region, (place) => distanceKm(region, place) <= 20],
  ["country", country, () => true],
  ["town", towns[3], (place) => distanceKm(towns[3], place) <= 5 || place.town === towns[3]],
])("does the same for a chosen %s", async (_, chosen, belongs) => {
  const { lat, lng, id: placeId } = chosen;
  expect(await askServer({ lat, lng, placeId })).toEqual(scan(chosen, chosen, belongs));
});

it("finds an unnamed place that is added after its surroundings were first asked for", async () => {
  const centre = { lat: 48.95, lng: 2.55, radiusKm: 1 };
  await askServer(centre);
  await author.publish({ placeId: "at:48.95:2.55" });
  expect((await askServer(centre)).posts[0]).toBe("at:48.95:2.55");
});

it("answers alike about a chosen place whether or not someone has a private post beside it", async () => {
  const stranger = await server.signUp();
  await stranger.put(`/users/${author.id}/block`);
  const { lat, lng, id: placeId } = towns[20];
  const question = { lat, lng, radiusKm: 25, placeId };
  const before = await allNearby(stranger, question);
  await author.publish({
    placeId: `at:${+lat.toFixed(2)}:${+lng.toFixed(2)}`,
    visibility: "private",
  });
  expect(before.places).toHaveLength(40);
  expect(await allNearby(stranger, question)).toEqual(before);
});
