import { describe, expect, it } from "vitest";
import { without } from "../candidates";
import { dayRange, intoChapters } from "../days";
import { suggestPhotos } from "../suggestion";
import { nameTrip } from "../trip-names";
import { findTrips } from "../trips";

const TOWNS = [
  ["Berlin", "Germany", 52.52, 13.4],
  ["Hamburg", "Germany", 53.55, 10],
  ["Kyoto", "Japan", 35.01, 135.77],
  ["Osaka", "Japan", 34.69, 135.5],
  ["Tokyo", "Japan", 35.68, 139.7],
  ["Sapporo", "Japan", 43.06, 141.35],
  ["Lisbon", "Portugal", 38.72, -9.14],
  ["Honolulu", "United States", 21.31, -157.86],
].map(([name, countryName, lat, lng]) => ({ name, countryName, lat, lng, population: 1e6 }));

const range = (first, last, step = 1) =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);

/** A photo on each of these days, in a town or with no position. */
function shots(town, days) {
  const { lat, lng } = TOWNS.find(({ name }) => name === town) ?? {};
  return days.map((day) => ({
    day,
    takenAt: new Date(Date.UTC(2024, 0, 1, 12) + day * 86_400_000).toISOString(),
    position: town ? { lat, lng } : null,
  }));
}

/** Each trip's first day, last day and number of photos. */
const tripsIn = (...groups) =>
  findTrips(groups.flat().reverse()).map((trip) => [trip[0].day, trip.at(-1).day, trip.length]);

const weeklyAtHome = (...away) =>
  shots(
    "Berlin",
    range(0, 364, 7).filter((day) => !away.some(([first, last]) => day >= first && day <= last)),
  );

describe("finding trips", () => {
  it("finds none in time at home", () => {
    expect(tripsIn(weeklyAtHome(), shots(null, range(3, 300, 2)))).toEqual([]);
  });

  it("ends a trip neither at a flight nor at nine days of rest", () => {
    expect(
      tripsIn(
        weeklyAtHome([100, 118]),
        shots("Kyoto", range(100, 104)),
        shots("Honolulu", [105, 106, 116, 117]),
      ),
    ).toEqual([[100, 117, 9]]);
  });

  it("ends a trip at home, even for one day", () => {
    expect(
      tripsIn(weeklyAtHome(), shots("Lisbon", [102, 103, 104]), shots("Kyoto", [106, 107])),
    ).toEqual([
      [106, 107, 2],
      [102, 104, 3],
    ]);
  });

  it("ends a trip after ten days without photos", () => {
    expect(tripsIn(shots("Lisbon", [1, 2]), shots("Kyoto", [12.5, 13]))).toEqual([
      [12.5, 13, 2],
      [1, 2, 2],
    ]);
  });

  it("joins photos with no position to the trip around them, and to no other", () => {
    expect(
      tripsIn(
        weeklyAtHome([95, 125]),
        shots("Kyoto", [100, 120]),
        shots(null, [50, 99.5, 106, 113, 121, 200]),
      ),
    ).toEqual([[99.5, 121, 6]]);
  });

  it("gives every trip to someone with only holiday photos, be it a long stay or the same resort each year", () => {
    expect(tripsIn(shots("Honolulu", range(0, 41)))).toEqual([[0, 41, 42]]);
    expect(
      tripsIn(...[0, 365, 730].map((start) => shots("Lisbon", range(start, start + 14)))),
    ).toHaveLength(3);
    expect(tripsIn(shots("Tokyo", [0, 1, 2, 33, 34]), shots("Kyoto", range(3, 32)))).toEqual([
      [0, 34, 35],
    ]);
  });

  it("groups a camera's photos by time when none has a position", () => {
    expect(tripsIn(shots(null, [1, 2, 5, 60, 61]))).toEqual([
      [60, 61, 2],
      [1, 5, 3],
    ]);
  });

  it("counts monthly visits to another town as trips", () => {
    expect(
      tripsIn(weeklyAtHome(), ...range(2, 338, 28).map((day) => shots("Hamburg", [day, day + 1]))),
    ).toHaveLength(13);
  });

  it("follows a move, after which the old home is a trip", () => {
    expect(
      tripsIn(
        weeklyAtHome(),
        shots("Lisbon", range(371, 900, 7)),
        shots("Berlin", [701, 702, 703]),
      ),
    ).toEqual([[701, 703, 3]]);
  });
});

it("names a trip by its main towns, else by its country", () => {
  const nameOf = (...groups) => nameTrip(groups.flat(), TOWNS);
  expect(
    nameOf(shots("Tokyo", [0]), shots("Kyoto", range(1, 9)), shots("Osaka", range(10, 14))),
  ).toBe("Kyoto and Osaka");
  expect(nameOf(...["Tokyo", "Kyoto", "Osaka", "Sapporo"].map((town) => shots(town, [1, 2])))).toBe(
    "Japan",
  );
  expect(nameOf(shots(null, [1, 2]))).toBeUndefined();
});

it("suggests from every day and every place, however many were shot at one", () => {
  const photos = [
    ...shots("Kyoto", Array(300).fill(0)),
    ...shots("Osaka", [0]),
    ...shots("Tokyo", range(1, 12)),
  ];
  const suggested = suggestPhotos(photos);
  expect(new Set(suggested).size).toBe(30);
  expect(suggested).toEqual(expect.arrayContaining(photos.slice(300)));
});

it("shows a posted photo once, and keeps the rest of its burst", () => {
  expect(without(shots("Kyoto", [1, 1, 1, 2]), shots("Kyoto", [1])).map(({ day }) => day)).toEqual([
    1, 1, 2,
  ]);
});

it("puts a text under the day of the photo that follows it", () => {
  const chapters = intoChapters(["text", "mon", "text", "mon", "text", "tue", "text"], (block) =>
    block === "text" ? undefined : block,
  );
  expect(chapters).toEqual([
    { day: "mon", blocks: ["text", "mon", "text", "mon"] },
    { day: "tue", blocks: ["text", "tue", "text"] },
  ]);
});

it.each([
  ["2027-04-03", "2027-04-09", "3–9 April"],
  ["2015-06-11", "2015-07-10", "11 Jun – 10 Jul 2015"],
  ["2026-12-28", "2027-01-02", "28 Dec 2026 – 2 Jan 2027"],
])("writes %s to %s as %s", (first, last, words) => {
  expect(dayRange(first, last, new Date(2027, 5))).toBe(words);
});
