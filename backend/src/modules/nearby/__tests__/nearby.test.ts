import { beforeEach, expect, it } from "vitest";
import { TOWNS } from "@wayflag/test/footprints";
import { dataOf } from "@wayflag/test/members";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();
const [ana, ben] = [await server.signUp(), await server.signUp()];
beforeEach(() => server.sql("delete from posts"));

const TOWER = "sight:belem-tower";
const LISBON = { lat: 38.717, lng: -9.133 };
const nearby = async (member, question) =>
  dataOf(await member.get(`/nearby?${new URLSearchParams(question)}`));
const idsOf = (records) => records.map(({ id }) => id);
const countAt = async (member, id) => dataOf(await member.get(`/places/${id}`)).postCount;

it("finds a place just across the prime meridian, and across 180°", async () => {
  const greenwich = await ana.publish({ placeId: "at:51.48:0" });
  const pacific = await ana.publish({ placeAt: { lat: 10, lng: -179.99 } });
  const fromTheWest = await nearby(ben, { lat: 51.4779, lng: -0.001, radiusKm: 1 });
  expect(fromTheWest.posts).toMatchObject([{ id: greenwich.id, distanceKm: 0.244 }]);
  expect(idsOf((await nearby(ben, { lat: 10, lng: 179.99 })).posts)).toEqual([pacific.id]);
});

it("includes the sight and the town that you stand in, however far its centre is", async () => {
  const post = await ana.publish({ placeId: TOWNS.lisbon });
  const { here, places, posts } = await nearby(ben, { lat: 38.692, lng: -9.216, radiusKm: 1 });
  expect([here.id, idsOf(places), idsOf(posts)]).toEqual([TOWER, [TOWER, TOWNS.lisbon], [post.id]]);
});

it("lists all of a chosen town's posts, those at sights beyond the radius too", async () => {
  const inTown = await ana.publish({ placeId: TOWNS.lisbon });
  const atTower = await ana.publish({ placeId: TOWER });
  expect(idsOf((await nearby(ben, LISBON)).posts)).toEqual([inTown.id]);

  const chosen = await nearby(ben, { ...LISBON, placeId: TOWNS.lisbon });
  expect(idsOf(chosen.posts)).toEqual([inTown.id, atTower.id]);
  expect(chosen.places).toMatchObject([{ postCount: 2 }, { id: TOWER, postCount: 1 }]);
});

it("pages a town's posts and its sights' together, and a country's from all its places", async () => {
  await server.sql(
    `insert into posts (id, author_id, caption, place_id, visibility, status, created_at)
     select gen_random_uuid(), $1, n, ($2::text[])[n % 3 + 1], 'public', 'published', now() - n * interval '1 hour'
     from generate_series(0, 44) n`,
    ana.id,
    [TOWNS.lisbon, TOWER, TOWNS.porto],
  );
  const numbers = Array.from({ length: 45 }, (_, n) => n);
  const numbersAt = async (id) =>
    (await ben.getAll(`/places/${id}/posts`)).map(({ caption }) => Number(caption));
  expect(await numbersAt(TOWNS.lisbon)).toEqual(numbers.filter((n) => n % 3 < 2));
  expect(await numbersAt(TOWER)).toEqual(numbers.filter((n) => n % 3 === 1));
  expect(await numbersAt("country:PT")).toEqual(numbers);
  expect((await ben.get(`/places/${TOWNS.lisbon}`)).data).toMatchObject({
    countryName: "Portugal",
    postCount: 30,
    highlights: [{ id: TOWER, postCount: 15 }],
  });
});

it("counts only what the viewer may see, through edits, blocks, suspension and deletion", async () => {
  const cleo = await server.signUp();
  const [post] = await Promise.all([1, 2, 3].map(() => cleo.publish({ placeId: TOWNS.oslo })));
  const counts = (...members) => Promise.all(members.map((member) => countAt(member, TOWNS.oslo)));

  await cleo.patch(`/posts/${post.id}`, { visibility: "private" });
  expect(await counts(cleo, ana, ben)).toEqual([3, 2, 2]);
  await cleo.put(`/users/${ben.id}/block`);
  expect(await counts(cleo, ana, ben)).toEqual([3, 2, 0]);
  for (const [since, forAna] of [
    ["now()", 0],
    ["now()", 0],
    ["null", 2],
    ["now()", 0],
  ]) {
    await server.sql(`update members set suspended_at = ${since} where id = $1`, cleo.id);
    expect(await counts(ana, ben)).toEqual([forAna, 0]);
  }
  await ana.publish({ placeId: TOWNS.oslo });
  await server.sql("delete from members where id = $1", cleo.id);
  expect(await counts(ana, ben)).toEqual([1, 1]);
  expect(await server.sql("select author_id from author_tallies")).toEqual([{ author_id: ana.id }]);
});

it("keeps a count exact when posts arrive just as their author is suspended and restored", async () => {
  const dora = await server.signUp();
  const addPost = () =>
    server.sql(
      `insert into posts (id, author_id, caption, place_id, visibility, status)
       values (gen_random_uuid(), $1, '', $2, 'public', 'published')`,
      dora.id,
      TOWNS.oslo,
    );
  const flip = () =>
    server.sql(
      "update members set suspended_at = case when suspended_at is null then now() end where id = $1",
      dora.id,
    );
  await Promise.all(Array.from({ length: 60 }, () => [addPost(), flip()]).flat());
  expect(await countAt(ben, TOWNS.oslo)).toBe(60);
});

it("moves a post to another country's page when its place changes, or its place's country does", async () => {
  const { id } = await ana.publish({ placeId: TOWNS.oslo });
  const inPortugal = async () => [
    idsOf(await ben.getAll("/places/country:PT/posts")),
    await countAt(ben, "country:PT"),
  ];
  const movePorto = (code) =>
    server.sql("update places set country_code = $1 where id = $2", code, TOWNS.porto);

  expect(await inPortugal()).toEqual([[], 0]);
  await ana.patch(`/posts/${id}`, { placeId: TOWNS.porto });
  expect(await inPortugal()).toEqual([[id], 1]);
  await movePorto("ES");
  expect(await inPortugal()).toEqual([[], 0]);
  await movePorto("PT");
  expect(await inPortugal()).toEqual([[id], 1]);
});

it("answers alike about an unnamed place whether or not someone has a private post there", async () => {
  const id = "at:12.34:-45.68";
  const centre = "lat=12.34&lng=-45.68";
  const paths = [
    `/places/${id}`,
    `/places/${id}/posts`,
    `/nearby?${centre}`,
    `/nearby?${centre}&placeId=${id}`,
    `/places/reverse?${centre}`,
    "/places/search?q=unnamed",
  ];
  const answers = () => Promise.all(paths.map(async (path) => dataOf(await ben.get(path))));

  const before = await answers();
  await ana.publish({ visibility: "private", placeAt: { lat: 12.3412, lng: -45.6789 } });
  expect(await answers()).toEqual(before);
  expect((await ana.get(`/nearby?${centre}`)).data.places).toMatchObject([{ id, postCount: 1 }]);
});

it("refuses guests, unknown places and malformed questions", async () => {
  const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString("base64url");
  const statusOf = async (path) => (await ben.get(path)).status;
  expect((await server.guest.get("/nearby?lat=1&lng=1")).status).toBe(401);
  for (const id of ["town:0", "at:91:0", "at:1.234:5", "at::"])
    expect(await statusOf(`/places/${id}`), id).toBe(404);
  for (const query of [
    "lat=91&lng=0",
    "lat=&lng=0",
    "lat=1&lng=1&radiusKm=9000",
    "lat=1&lng=1&placeId=%00",
    "lat=1&lng=1&cursor=nonsense",
    `lat=1&lng=1&cursor=${cursorOf([1, "town:1", "0000-01-01T00:00:00.000Z", ana.id])}`,
  ])
    expect(await statusOf(`/nearby?${query}`), query).toBe(400);
  // A distance this small underflows in PostgreSQL unless it is rounded first.
  await ana.publish({ placeId: "at:0:0" });
  expect(await statusOf("/nearby?lat=1e-300&lng=5e-324")).toBe(200);
  expect(await statusOf("/places/search?q=oslo&lat=5e-324&lng=5e-324")).toBe(200);
});
