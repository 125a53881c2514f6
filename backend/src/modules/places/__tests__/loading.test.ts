import { expect, it } from "vitest";
import { TOWNS } from "@wayflag/test/footprints";
import { fewPlaces } from "@wayflag/test/server";
import { suiteServer } from "@wayflag/test/suite";
import { loadPlaces } from "../loading";

const server = await suiteServer();
const member = await server.signUp();
const records = (await fewPlaces()).records();

it("keeps every post's place when a newer dataset renames one town and drops another", async () => {
  const posts = [
    await member.publish({ placeId: TOWNS.porto }),
    await member.publish({ placeId: TOWNS.oslo }),
    await member.publish({ placeAt: { lat: 30, lng: -40 } }),
  ];
  const newer = records
    .filter(({ id }) => id !== TOWNS.porto)
    .map((place) => (place.id === TOWNS.oslo ? { ...place, name: "Christiania" } : place));
  await loadPlaces(server.context, { version: "newer", records: () => newer });

  const now = await Promise.all(posts.map(({ id }) => member.get(`/posts/${id}`)));
  expect(now.map(({ data }) => data.place)).toEqual([
    posts[0].place,
    { ...posts[1].place, name: "Christiania" },
    posts[2].place,
  ]);

  const inPorto = "lat=41.15&lng=-8.61";
  expect((await member.get(`/nearby?${inPorto}`)).data.places).toMatchObject([{ name: "Porto" }]);
  expect((await member.get(`/places/reverse?${inPorto}`)).data.place.kind).toBe("unnamed");
  expect((await member.get("/places/search?q=porto")).data).toEqual([]);
  expect((await member.get("/places/search?q=christ")).data).toMatchObject([{ id: TOWNS.oslo }]);
});

it("loads again after a load that broke off", async () => {
  function* breaksOff() {
    yield records[0];
    throw new Error("The file is cut short");
  }
  await expect(
    loadPlaces(server.context, { version: "next", records: breaksOff }),
  ).rejects.toThrow();
  await loadPlaces(server.context, { version: "next", records: () => records });
  expect((await member.get("/places/search?q=porto")).data).toMatchObject([{ id: TOWNS.porto }]);
});
