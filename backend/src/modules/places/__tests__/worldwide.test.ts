import { describe, expect, it } from "vitest";
import { buildPlaces } from "@wayflag/atlas/places/build";
import { dataOf } from "@wayflag/test/members";
import { suiteServer } from "@wayflag/test/suite";
import { PLACES_DIR } from "../../../folders";
import { atlasPlaces } from "../atlas-source";

// Every test on the real dataset is in this file, so that it loads once.
await buildPlaces();
const server = await suiteServer({ places: await atlasPlaces(PLACES_DIR) });
const member = await server.signUp();

const lookUp = async (lat, lng) =>
  dataOf(await member.get(`/places/reverse?lat=${lat}&lng=${lng}`));
const search = async (q, near = {}) =>
  dataOf(await member.get(`/places/search?${new URLSearchParams({ q, ...near })}`));

describe("reverse lookup", () => {
  it.each([
    [
      "a landmark, with its town",
      48.8578,
      2.2952,
      { name: "Eiffel Tower", town: { name: "Paris" } },
    ],
    ["a city, though a suburb's centre is nearer", 48.871, 2.279, { name: "Paris" }],
    ["London on the prime meridian", 51.4779, 0, { name: "London" }],
    ["a city and not its district", 43.295, 5.374, { name: "Marseille" }],
    ["a city by its English name", 50.93, 6.94, { name: "Cologne" }],
    [
      "Rio, south and west",
      -22.9519,
      -43.2105,
      { countryName: "Brazil", town: { name: "Rio de Janeiro" } },
    ],
    [
      "the smallest sight of several",
      37.745,
      -119.535,
      { name: "Half Dome", region: "California" },
    ],
    ["a town inside a large park", 51.177, -115.57, { name: "Banff", kind: "town" }],
    ["the park outside that town", 51.24, -115.5, { name: "Banff National Park" }],
    ["a town on an island", -8.507, 115.263, { name: "Ubud" }],
    ["an island where no town is near", 57.43, -6.7, { name: "Isle of Skye" }],
    ["a summit on a border, from the far side", 27.992, 86.928, { name: "Mount Everest" }],
    ["an island across 180°", -16.98, 179.92, { name: "Taveuni" }],
    [
      "nothing in the taiga, but its country",
      63.1234,
      105.6789,
      { name: "Unnamed place", countryCode: "RU", lat: 63.12, lng: 105.68 },
    ],
    ["nothing at sea", 30, -40, { name: "Unnamed place", countryCode: null }],
    ["nothing at the pole", 90, 180, { kind: "unnamed" }],
  ])("names %s", async (_, lat, lng, place) => {
    expect(await lookUp(lat, lng)).toMatchObject({ place });
  });

  it.each([
    ["the Canadian side of Niagara Falls", 43.0791, -79.0787, "CA", "Canada"],
    ["a Canadian street that is nearer to the US town", 43.066, -79.066, "CA", "Canada"],
    ["the American side", 43.086, -79.066, "US", "United States"],
    ["the Brazilian walkway at Iguaçu Falls", -25.6908, -54.4375, "BR", "Brazil"],
    ["the Argentine one", -25.6835, -54.4455, "AR", "Argentina"],
    [
      "Bolivia's Copacabana, whose nearest listed town is in Peru",
      -16.166,
      -69.086,
      "BO",
      "Bolivia",
    ],
    ["Hong Kong", 22.28, 114.16, "HK", "Hong Kong"],
    ["Macau", 22.19, 113.54, "MO", "Macau"],
    ["the Canaries", 28.27, -16.64, "ES", "Spain"],
    ["Ceuta", 35.889, -5.32, "ES", "Spain"],
    ["a town in Crimea", 44.95, 34.1, "UA", "Ukraine"],
    ["the sea off Crimea", 44.25, 34.2, "UA", "Ukraine"],
    ["the tip of Northern Cyprus", 35.68, 34.57, "CY", "Cyprus"],
    ["French Guiana's forest", 3.2, -53.2, "GF", "French Guiana"],
    ["Kosovo", 42.66, 21.16, "XK", "Kosovo"],
  ])("finds the country of %s", async (_, lat, lng, countryCode, countryName) => {
    expect((await lookUp(lat, lng)).place).toMatchObject({ countryCode, countryName });
  });

  it("offers a sight's town, a town's park, and the spot itself in a vast region", async () => {
    const offered = async (...at) => (await lookUp(...at)).alternatives.map(({ name }) => name);
    expect((await offered(48.8578, 2.2952))[0]).toBe("Paris");
    expect(await offered(51.177, -115.57)).toContain("Banff National Park");
    expect(await offered(26.5, 5.5)).toContain("Unnamed place");
  });

  it("stores nothing", async () => {
    await lookUp(31, -41);
    expect(await server.sql("select id from places where kind = 'unnamed'")).toEqual([]);
  });
});

describe("search", () => {
  it.each([
    ["LISBON", "Lisbon", "PT"],
    ["alesund", "Ålesund", "NO"],
    ["lodz", "Łódź", "PL"],
    ["İZMİR", "İzmir", "TR"],
    ["大阪", "Osaka", "JP"],
    ["Київ", "Kyiv", "UA"],
    ["富士山", "Mount Fuji", "JP"],
    ["Constantinople", "Istanbul", "TR"],
    ["Genève", "Geneva", "CH"],
    ["pa", "Paris", "FR"],
    ["ljub", "Ljubljana", "SI"],
    ["kuala l", "Kuala Lumpur", "MY"],
    ["lodnon", "London", "GB"],
    ["ubdapest", "Budapest", "HU"],
    ["Xopenhagen", "Copenhagen", "DK"],
    ["Santorni", "Santorini", "GR"],
    ["Hallstattt", "Hallstatt", "AT"],
    ["Edinborough", "Edinburgh", "GB"],
    ["Albakerky", "Albuquerque", "US"],
    ["Lubliana", "Ljubljana", "SI"],
    ["Amster\u00addam", "Amsterdam", "NL"],
    ["Trinidad & Tobago", "Trinidad and Tobago", "TT"],
    ["Valenica，Venezuela", "Valencia", "VE"],
    ["Amsterdm Netherlands", "Amsterdam", "NL"],
    ["Paris, Texas", "Paris", "US"],
    ["Athens GA", "Athens", "US"],
    ["victoria bc", "Victoria", "CA"],
    ["Perth, Scotland, UK", "Perth", "GB"],
    ["Valenica, Venezuela", "Valencia", "VE"],
    ["st tropez", "Saint-Tropez", "FR"],
    ["the louvre", "Louvre", "FR"],
    ["Everest", "Mount Everest", "NP"],
    ["bali island", "Bali", "ID"],
    ["Banff", "Banff", "CA"],
    ["New Zealand", "New Zealand", "NZ"],
    ["Deutschland", "Germany", "DE"],
  ])("finds %s", async (q, name, countryCode) => {
    expect((await search(q))[0]).toMatchObject({ name, countryCode });
  });

  it("follows a country with its best-known places", async () => {
    const [country, ...rest] = await search("Portugal");
    expect(country).toMatchObject({ kind: "country", name: "Portugal" });
    expect(rest.map(({ name }) => name)).toEqual(expect.arrayContaining(["Lisbon", "Porto"]));
  });

  it("puts a namesake close by first, and shows the region", async () => {
    expect((await search("Portland"))[0].region).toBe("Oregon");
    expect((await search("Portland", { lat: 43.9, lng: -70 }))[0].region).toBe("Maine");
  });

  it.each(["%", "_", "'", "\\", " ", "%%%%", "____", "\0", "🙂", "zzqzzqzz", "q ".repeat(50)])(
    "treats %j as text",
    async (q) => expect(await search(q)).toEqual([]),
  );

  it("finds names that hold an apostrophe", async () => {
    expect((await search("L'Aquila"))[0]).toMatchObject({ countryCode: "IT", kind: "town" });
  });
});
