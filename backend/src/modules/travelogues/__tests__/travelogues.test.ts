import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { dataOf } from "@wayflag/test/members";
import { KYOTO, LISBON } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";
import { newTravelogue, writeTravelogue } from "@wayflag/test/travelogues";

const server = await suiteServer();
const [author, stranger] = [await server.signUp('Ana "<b>"'), await server.signUp()];

const statusOf = async (url) => (await fetch(url)).status;
const asStranger = async ({ id }) => dataOf(await stranger.get(`/travelogues/${id}`));
const blockOf = (post) => ({ kind: "photo", mediaId: post.media[0].id, placeId: post.place?.id });

it("serves a photo that stands in two blocks", async () => {
  const block = blockOf(await author.publish());
  const { blocks } = await asStranger(
    await writeTravelogue(author, [], { blocks: [block, block] }),
  );
  expect(await statusOf(blocks[1].media.url)).toBe(200);
});

describe("the route", () => {
  it("runs about 6,200 km from Tokyo to Honolulu, and dates follow each photo's own zone", async () => {
    const stops = [
      { lat: 35.68, lng: 139.7, takenAt: "2026-03-06T00:30:00+09:00" },
      { lat: 21.31, lng: -157.85, takenAt: "2026-03-07T23:50:00-10:00" },
    ];
    const { route, startDate, endDate, placeCount } = await asStranger(
      await writeTravelogue(author, stops),
    );
    expect(Math.round(route.distanceKm / 100)).toBe(62);
    expect([route.kind, startDate, endDate, placeCount]).toEqual([
      "places",
      "2026-03-06",
      "2026-03-07",
      2,
    ]);
  });

  const walk = [
    { lat: 43.467448, lng: 11.885127 },
    { lat: 43.467157, lng: 11.885395 },
    { lat: 43.468365, lng: 11.881635 },
  ];

  it("joins rounded positions within one town, and gives away nothing finer", async () => {
    const seen = await asStranger(await writeTravelogue(author, walk));
    expect(seen.route.stops).toEqual([
      { lat: 43.467, lng: 11.885 },
      { lat: 43.468, lng: 11.882 },
    ]);
    expect(JSON.stringify(seen)).not.toMatch(/43\.46\d\d|takenAt/);
  });

  it("is the town alone when the author leaves the walk out, or there is one photo", async () => {
    for (const made of [
      await writeTravelogue(author, walk, { showsWalk: false }),
      await writeTravelogue(author, [walk[0]]),
    ]) {
      const { route, blocks } = await asStranger(made);
      expect(route.stops).toEqual([{ lat: blocks[0].place.lat, lng: blocks[0].place.lng }]);
    }
  });

  it("leaves out the true position of a photo that was re-tagged from far away", async () => {
    const body = await newTravelogue(author, [...walk, LISBON]);
    body.blocks[3].placeAt = walk[0];
    expect(
      (await asStranger(dataOf(await author.post("/travelogues", body)))).route.stops,
    ).toHaveLength(2);
  });
});

describe("posted photos", () => {
  it("are served under the travelogue's own visibility, and re-tagged without touching the post", async () => {
    const post = await author.publish({ visibility: "private", placeAt: KYOTO });
    const made = await writeTravelogue(author, [], {
      blocks: [{ kind: "photo", mediaId: post.media[0].id, placeAt: LISBON }],
    });
    const [block] = (await asStranger(made)).blocks;
    expect([block.place.name, await statusOf(block.media.url)]).toEqual(["Lisbon", 200]);
    expect(block.media.url).not.toContain(post.id);
    expect((await author.get(`/posts/${post.id}`)).data.place.name).toBe("Kyoto");
    expect((await author.get(`/posts/${post.id}/travelogues`)).data).toMatchObject([
      { id: made.id, shared: true },
    ]);

    await author.patch(`/travelogues/${made.id}`, { visibility: "private" });
    expect([
      await statusOf(block.media.url),
      (await stranger.get(`/travelogues/${made.id}`)).status,
    ]).toEqual([404, 404]);
    expect(JSON.stringify(await stranger.getAll(`/users/${author.id}/travelogues`))).not.toContain(
      made.id,
    );
  });

  it("leave with their post, and stay when the travelogue goes", async () => {
    const [gone, kept] = [await author.publish(), await author.publish()];
    const body = await newTravelogue(author, [KYOTO]);
    body.blocks.push(blockOf(gone), blockOf(kept));
    await author.post("/travelogues", body);
    await author.delete(`/posts/${gone.id}`);
    expect((await asStranger(body)).blocks.map(({ mediaId }) => mediaId)).toEqual([
      body.media[0].id,
      kept.media[0].id,
    ]);

    await author.delete(`/travelogues/${body.id}`);
    expect(await statusOf(kept.media[0].url)).toBe(200);
    expect((await server.storedFiles()).join()).not.toContain(body.media[0].storageKey);
    expect((await author.post("/travelogues", body)).status).toBe(410);
  });

  it("must be the author's own", async () => {
    const block = blockOf(await author.publish());
    const { error } = await stranger.post(
      "/travelogues",
      await newTravelogue(stranger, [], { blocks: [block] }),
    );
    expect(Object.keys(error.fields)).toEqual([block.mediaId]);
  });

  it("are listed for the builder by capture time, however old", async () => {
    const member = await server.signUp();
    const times = ["2026-01-01T09:00:00.000+01:00", "1962-07-01T12:00:00.000+00:00"];
    for (const takenAt of times)
      await member.publish({ visibility: "private", media: [await member.photoItem({ takenAt })] });
    const photos = await member.getAll("/me/photos");
    expect(photos.map(({ media }) => media.takenAt)).toEqual(times);
    expect(await statusOf(photos[0].media.thumbnailUrl)).toBe(200);
  });
});

describe("editing", () => {
  it("keeps, adds and drops photos, once, and refuses a stale copy", async () => {
    const body = await newTravelogue(author, [KYOTO, LISBON]);
    await author.post("/travelogues", body);
    const added = await author.photoItem();
    const blocks = [
      body.blocks[1],
      { kind: "text", text: "Later" },
      { kind: "photo", mediaId: added.id },
    ];
    const edit = { editId: randomUUID(), baseVersion: 1, blocks, media: [added] };
    await author.patch(`/travelogues/${body.id}`, edit);

    expect((await author.patch(`/travelogues/${body.id}`, edit)).data).toMatchObject({
      version: 2,
      blocks: [{ place: { name: "Lisbon" } }, { text: "Later" }, { place: null }],
    });
    expect((await server.storedFiles()).join()).not.toContain(body.media[0].storageKey);
    expect(
      (
        await author.patch(`/travelogues/${body.id}`, {
          editId: randomUUID(),
          baseVersion: 1,
          title: "Stale",
        })
      ).status,
    ).toBe(409);
  });

  it.each([
    [1000, 200],
    [1001, 400],
  ])("answers %i blocks with %i", async (count, status) => {
    const blocks = Array(count).fill({ kind: "text", text: "On we went." });
    expect(
      (await author.post("/travelogues", await newTravelogue(author, [], { blocks }))).status,
    ).toBe(status);
  });
});

it("plants one private flag for a place that has none, which outlives the travelogue", async () => {
  const member = await server.signUp();
  await member.publish({ placeAt: KYOTO });
  const { id, unflaggedPlaceIds, blocks } = await writeTravelogue(member, [KYOTO, LISBON, LISBON]);
  expect(unflaggedPlaceIds).toEqual([blocks[1].placeId]);

  const flag = { id: randomUUID(), placeId: unflaggedPlaceIds[0] };
  expect((await stranger.post(`/travelogues/${id}/flags`, flag)).status).toBe(404);
  await Promise.all([
    member.post(`/travelogues/${id}/flags`, flag),
    member.post(`/travelogues/${id}/flags`, flag),
  ]);
  await member.delete(`/travelogues/${id}`);
  const posts = await member.getAll(`/users/${member.id}/posts`);
  expect(posts).toMatchObject([
    { visibility: "private", place: { name: "Lisbon" } },
    { place: { name: "Kyoto" } },
  ]);
  expect(await statusOf(posts[0].media[0].url)).toBe(200);
});

describe("a secret link", () => {
  async function linked(fields) {
    const { id } = await writeTravelogue(author, [KYOTO], { visibility: "private", ...fields });
    const { token, url } = dataOf(await author.post(`/travelogues/${id}/link`));
    return { id, token, url, pageUrl: server.url + new URL(url).pathname };
  }

  it("opens a private travelogue for a guest, with later edits", async () => {
    const { id, token, url } = await linked();
    await author.patch(`/travelogues/${id}`, { title: "Renamed" });
    const { data } = await server.guest.get(`/links/${token}`);
    expect([data.title, await statusOf(data.blocks[0].media.url)]).toEqual(["Renamed", 200]);
    expect((await author.post(`/travelogues/${id}/link`)).data.url).toBe(url);
  });

  it("opens no other photo of its author's, and is told to no other reader", async () => {
    const { id, token } = await linked({ visibility: "public" });
    const other = await author.publish({ visibility: "private" });
    expect(
      await statusOf(`${server.url}/v1/links/${token}/media/${other.media[0].id}/full.jpg`),
    ).toBe(404);
    expect(JSON.stringify(await asStranger({ id }))).not.toContain(token);
  });

  it("previews with its title as text and its cover, and keeps search engines out", async () => {
    const { pageUrl, token } = await linked({ title: '<script>"$&"</script>' });
    const response = await fetch(pageUrl);
    const html = await response.text();
    expect(html).toContain(
      'property="og:title" content="&lt;script&gt;&quot;$&amp;&quot;&lt;/script&gt;"',
    );
    expect(html).toContain(
      `property="og:image" content="https://wayflag.example/v1/links/${token}/media/`,
    );
    expect(html).not.toMatch(/<script>|<b>/);
    expect(response.headers.get("x-robots-tag")).toContain("noindex");
  });

  it("stops its page, data and images when it is revoked", async () => {
    const { id, token, pageUrl } = await linked();
    const { data } = await server.guest.get(`/links/${token}`);
    await author.delete(`/travelogues/${id}/link`);
    await author.post(`/travelogues/${id}/link`);
    const urls = [pageUrl, `${server.url}/v1/links/${token}`, data.blocks[0].media.url];
    expect(await Promise.all(urls.map(statusOf))).toEqual([404, 404, 404]);
  });
});
