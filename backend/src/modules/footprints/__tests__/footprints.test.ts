import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { get } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import { expect, it } from "vitest";
import { TOWNS, travelFarAndWide } from "@wayflag/test/footprints";
import { suiteServer } from "@wayflag/test/suite";

const server = await suiteServer();

const footprintsOf = async (member) => (await member.get("/me/footprints")).data;
const flagAt = ({ flags }, placeId) => flags.find((flag) => flag.placeId === placeId);

it("starts empty, and is for members only", async () => {
  const member = await server.signUp();
  expect(await footprintsOf(member)).toMatchObject({
    countries: 0,
    cities: 0,
    posts: 0,
    flags: [],
  });
  for (const path of ["/me/footprints", "/me/footprints/posts", `/users/${member.id}/footprints`])
    expect((await server.guest.get(path)).status).toBe(401);
});

it("counts Paris, Oslo, Hong Kong and Macau as four countries", async () => {
  const member = await server.signUp();
  for (const placeId of [TOWNS.paris, TOWNS.oslo, TOWNS.hongKong, TOWNS.macau])
    await member.publish({ placeId });
  const footprints = await footprintsOf(member);
  expect(footprints).toMatchObject({ countries: 4, cities: 4, posts: 4 });
  expect(footprints.countryNames).toMatchObject({ FR: "France", NO: "Norway" });
});

it("plants one flag per place, from the member's own published posts that have one", async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  await other.publish({ placeId: TOWNS.kyoto });
  await member.publish({});
  await member.publish({ placeId: TOWNS.kyoto });
  await member.publish({ placeId: TOWNS.kyoto, visibility: "private" });
  const inOsaka = await member.publish({ placeId: TOWNS.osaka });
  const unfinished = await member.publish({ placeId: TOWNS.oslo });
  await server.sql("update posts set status = 'uploading' where id = $1", unfinished.id);

  const footprints = await footprintsOf(member);
  expect(footprints).toMatchObject({ countries: 1, cities: 2, posts: 3 });
  expect(flagAt(footprints, TOWNS.osaka)).toMatchObject({ posts: 1, postId: inOsaka.id });
  expect(flagAt(footprints, TOWNS.kyoto)).toEqual({
    placeId: TOWNS.kyoto,
    name: "Kyoto",
    countryCode: "JP",
    lat: 35.021,
    lng: 135.754,
    posts: 2,
    privatePosts: 1,
  });
});

it("names a flag's only published post, beside one that failed there", async () => {
  const member = await server.signUp();
  const hidden = await member.publish({ placeId: TOWNS.oslo, visibility: "private" });
  const failed = await member.publish({ placeId: TOWNS.oslo });
  await server.sql("update posts set status = 'failed' where id = $1", failed.id);
  expect((await footprintsOf(member)).flags).toMatchObject([
    { posts: 1, privatePosts: 1, postId: hidden.id },
  ]);
});

it("counts a sight as its town, and a place at sea as no country", async () => {
  const member = await server.signUp();
  await server.sql(
    `insert into places (id, source_id, kind, name, country_code, lat, lng, geohash, town_id, town_name)
     values ('sight:bridge', 'bridge', 'landmark', 'A bridge', 'PT', 41.14, -8.609, 'ez3fh00', $1, 'Porto')`,
    TOWNS.porto,
  );
  await member.publish({ placeId: "sight:bridge" });
  await member.publish({ placeId: TOWNS.porto });
  await member.publish({ placeAt: { lat: 30, lng: -45 } });
  const footprints = await footprintsOf(member);
  expect(footprints).toMatchObject({ countries: 1, cities: 2, posts: 3 });
  expect(footprints.flags).toHaveLength(3);
});

it("tells others only the counts of public posts, and a blocked member nothing", async () => {
  const [member, viewer] = [await server.signUp(), await server.signUp()];
  await member.publish({ placeId: TOWNS.lisbon });
  await member.publish({ placeId: TOWNS.lisbon, visibility: "private" });
  await member.publish({ placeId: TOWNS.oslo, visibility: "private" });
  const seenBy = async (reader, id = member.id) =>
    (await reader.get(`/users/${id}/footprints`)).data;

  expect(await seenBy(member)).toEqual({ countries: 2, cities: 2, posts: 3 });
  expect(await seenBy(viewer)).toEqual({ countries: 1, cities: 1, posts: 1 });
  await member.put(`/users/${viewer.id}/block`);
  expect(await seenBy(viewer)).toEqual({ countries: 0, cities: 0, posts: 0 });
  expect(await seenBy(viewer, randomUUID())).toEqual({ countries: 0, cities: 0, posts: 0 });
});

it("pages through the member's own posts at some flags", async () => {
  const [member, other] = [await server.signUp(), await server.signUp()];
  await other.publish({ placeId: TOWNS.kyoto });
  await member.publish({ placeId: TOWNS.tokyo });
  const ids = [];
  for (let index = 0; index < 21; index++)
    ids.unshift((await member.publish({ placeId: index % 2 ? TOWNS.kyoto : TOWNS.osaka })).id);

  const path = `/me/footprints/posts?placeIds=${TOWNS.kyoto},${TOWNS.osaka}`;
  expect((await member.get(path)).data).toHaveLength(20);
  expect((await member.getAll(path)).map(({ id }) => id)).toEqual(ids);
});

it("refuses a malformed or overlong list of flags", async () => {
  const member = await server.signUp();
  for (const list of ["", "a,,b", "%00", "{a}", Array(101).fill("a").join()])
    expect((await member.get(`/me/footprints/posts?placeIds=${list}`)).error.code).toBe(
      "invalid_input",
    );
});

it("sends the flags of 10,000 posts in less than 100 kB", async () => {
  const member = await server.signUp();
  await travelFarAndWide(server, member);
  const headers = { authorization: `Bearer ${member.accessToken}`, "accept-encoding": "gzip" };
  const [response] = await once(get(`${server.url}/v1/me/footprints`, { headers }), "response");
  const wire = await buffer(response);

  expect(wire.length).toBeLessThan(100_000);
  const { data } = JSON.parse(gunzipSync(wire));
  expect(data).toMatchObject({ countries: 6, cities: 2000, posts: 10_000 });
  expect(data.flags).toHaveLength(2000);
});
