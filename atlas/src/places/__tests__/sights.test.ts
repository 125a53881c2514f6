import { expect, test } from "vitest";
import { countryAt } from "@wayflag/backend/modules/places/borders";
import { distanceKm } from "@wayflag/contract/geo";
import { foldName, townReachKm } from "@wayflag/contract/place-dataset";
import { placeId } from "@wayflag/contract/places";
import { readSights } from "../sights";
import { readTowns } from "../towns";

const sights = await readSights(await readTowns());
const records = sights.map(({ record }) => record);
const idsOf = (faulty) => faulty.map((sight) => (sight.record ?? sight).id);

test("there are at least 800 sights in over 100 countries, and most are nature", () => {
  const nature = records.filter(({ kind }) => kind !== "landmark" && kind !== "region");
  expect(records.length).toBeGreaterThanOrEqual(800);
  expect(nature.length).toBeGreaterThan(records.length / 2);
  expect(new Set(records.map(({ countryCode }) => countryCode)).size).toBeGreaterThan(100);
});

test("each has a usable id and a radius that suits its kind", () => {
  const widest = { landmark: 12, falls: 5, beach: 8, peak: 18, lake: 65, park: 125 };
  const faulty = records.filter(
    ({ id, kind, radiusKm }) =>
      !placeId.safeParse(id).success || !(radiusKm >= 0.05 && radiusKm <= (widest[kind] ?? 450)),
  );
  expect(idsOf(faulty)).toEqual([]);
});

test("each lies within its country's outline", async () => {
  // Summits and falls are often the border itself, and the outlines are good to about a kilometre.
  const steps = [0, -0.01, 0.01];
  const faulty = [];
  for (const sight of records) {
    const around = steps.flatMap((north) =>
      steps.map((east) => countryAt({ lat: sight.lat + north, lng: sight.lng + east })),
    );
    if (!(await Promise.all(around)).includes(sight.countryCode)) faulty.push(sight);
  }
  expect(idsOf(faulty)).toEqual([]);
});

test("each is as close to the town that it names as the list says", () => {
  const faulty = sights.filter(({ record, anchor, anchorKm }) => {
    const km = distanceKm(record, anchor);
    if (record.town) return km > townReachKm(anchor.population);
    return anchorKm ? Math.abs(km - anchorKm) > anchorKm * 0.15 : km > record.radiusKm + 60;
  });
  expect(idsOf(faulty)).toEqual([]);
});

test("none is listed twice, by id, by name or by position", () => {
  const repeats = (keysOf) => {
    const seen = new Set();
    return records.flatMap(keysOf).filter((key) => seen.has(key) || !seen.add(key));
  };
  expect(repeats(({ id }) => id)).toEqual([]);
  expect(repeats(({ lat, lng }) => `${lat.toFixed(3)} ${lng.toFixed(3)}`)).toEqual([]);
  expect(repeats(({ name, countryCode }) => `${foldName(name)} ${countryCode}`)).toEqual([]);
});
