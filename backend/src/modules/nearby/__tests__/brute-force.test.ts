import fc from "fast-check";
import { expect, it } from "vitest";
import { distanceKm } from "@wayflag/contract/geo";
import { dataOf } from "@wayflag/test/members";
import { suiteServer } from "@wayflag/test/suite";
import { allNearby } from "./all-pages";

const SEED = 20_270_108;
const RADIANS = Math.PI / 180;

/** Corners of geohash cells of every size, 180°, Svalbard and both poles. */
const AWKWARD_SPOTS = [
  [51.4779, 0],
  [0, 0],
  [45, 90],
  [-16.875, 180],
  [67.5, -180],
  [78.22, 15.65],
  [89.9, 30],
  [-89.999, -100],
];

/** The position at a distance and bearing from another. */
function travel([fromLat, fromLng], metres, degrees) {
  const [arc, bearing, from] = [metres / 6_371_000, degrees * RADIANS, fromLat * RADIANS];
  const { sin, cos } = Math;
  const lat = Math.asin(sin(from) * cos(arc) + cos(from) * sin(arc) * cos(bearing));
  const turn = Math.atan2(sin(bearing) * sin(arc) * cos(from), cos(arc) - sin(from) * sin(lat));
  return { lat: lat / RADIANS, lng: ((fromLng + turn / RADIANS + 540) % 360) - 180 };
}

const around = (spot) =>
  fc
    .noBias(fc.tuple(fc.oneof(fc.nat(1500), fc.nat(7000), fc.nat(35_000)), fc.nat(359)))
    .map(([metres, bearing]) => travel(spot, metres, bearing));

const towns = AWKWARD_SPOTS.flatMap((spot, index) =>
  fc.sample(around(spot), { seed: SEED + index, numRuns: 36 }),
).map((at, index) => ({
  ...at,
  id: `town:${index}`,
  sourceId: `test:${index}`,
  kind: "town",
  name: `Town ${index}`,
  otherNames: [],
  region: null,
  countryCode: "NO",
  population: 500 + ((index * 7919) % 90_000),
}));

const server = await suiteServer({ places: { version: "awkward", records: () => towns } });
const members = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
const [viewer, stranger, blocked, blocker, suspended] = members;
await viewer.put(`/users/${blocked.id}/block`);
await blocker.put(`/users/${viewer.id}/block`);
await viewer.put(`/users/${suspended.id}/block`);
await server.sql("update members set suspended_at = now() where id = $1", suspended.id);

const somePosts = fc.record({
  id: fc.uuid({ version: 4 }),
  author_id: fc.constantFrom(stranger.id, stranger.id, ...members.map(({ id }) => id)),
  place_id: fc.constantFrom(...towns.filter((_, index) => index % 6).map(({ id }) => id)),
  visibility: fc.constantFrom("public", "public", "private"),
  status: fc.constantFrom("published", "published", "published", "failed"),
  created_at: fc.constantFrom("2026-01-01", "2026-01-02", "2026-01-03"),
});
await server.sql(
  `insert into posts (id, author_id, place_id, visibility, status, created_at, caption)
   select id, author_id, place_id, visibility, status, created_at, ''
   from json_populate_recordset(null::posts, $1)`,
  JSON.stringify(fc.sample(fc.noBias(somePosts), { seed: SEED, numRuns: 2000 })),
);
// Counts must follow every kind of change.
await server.sql("update posts set visibility = 'private' where id::text like '0%'");
await server.sql("update posts set status = 'published' where id::text like '1%'");
await server.sql("update posts set place_id = 'town:1' where id::text like '2%'");
await server.sql("update posts set place_id = null where id::text like '3%'");
await server.sql("delete from posts where id::text like '4%'");

const visiblePosts = (
  await server.sql("select * from posts order by created_at desc, id desc")
).filter(
  (post) =>
    post.author_id === viewer.id ||
    (post.author_id === stranger.id && post.visibility === "public" && post.status === "published"),
);
const postsAt = (town) => visiblePosts.filter((post) => post.place_id === town.id);

async function askServer(question) {
  const { places, posts } = await allNearby(viewer, question);
  return { places, posts: posts.map(({ id }) => id) };
}

it("gives what a scan of every place and post gives, at cell edges, at 180° and near the poles", async () => {
  const centres = fc
    .constantFrom(...AWKWARD_SPOTS)
    .chain((spot) =>
      fc.oneof(fc.constant({ lat: spot[0], lng: spot[1] }), around(spot), around(spot)),
    );
  let mostPosts = 0;

  await fc.assert(
    fc.asyncProperty(centres, fc.constantFrom(1, 5, 25), async (centre, radiusKm) => {
      const here = dataOf(await viewer.get(`/places/reverse?${new URLSearchParams(centre)}`)).place;
      const inside = towns
        .filter((town) => distanceKm(centre, town) <= radiusKm || town.id === here.id)
        .sort((a, b) => distanceKm(centre, a) - distanceKm(centre, b));
      const posts = inside.flatMap(postsAt).map(({ id }) => id);
      mostPosts = Math.max(mostPosts, posts.length);

      expect(await askServer({ ...centre, radiusKm })).toEqual({
        places: inside.map((town) => [town.id, postsAt(town).length]),
        posts,
      });
    }),
    { seed: SEED, numRuns: 150, endOnFailure: true },
  );
  expect(mostPosts).toBeGreaterThan(60);
});
