import { distanceKm, type Position } from "@wayflag/contract/geo";

/** Where country-coder differs from ISO 3166, which we and GeoNames follow. Keys are its own ids. */
const ISO_COUNTRIES: Record<string, string> = {
  Q7835: "UA", // Crimea
  Q23681: "CY", // Northern Cyprus
  Q116970: "CY", // The buffer zone there
  EA: "ES", // Ceuta and Melilla
  IC: "ES", // The Canaries
};

/** Much-visited ground that the simplified outlines give to the neighbour. Model-labelled. */
const MISDRAWN = [
  { country: "BR", lat: -25.687, lng: -54.434, radiusKm: 0.75 }, // The trail along Iguaçu Falls
  { country: "BR", lat: -25.65, lng: -54.437, radiusKm: 1.3 }, // The Macuco trail
  { country: "BR", lat: -25.607, lng: -54.481, radiusKm: 1.7 }, // The park's gate and the airport
];

/** The outlines take 20 MB, so a server loads them when it first needs them. */
let outlines: Promise<typeof import("@rapideditor/country-coder")> | undefined;

/** Null at sea. A territory such as Hong Kong counts as a country of its own. */
export async function countryAt({ lat, lng }: Position): Promise<string | null> {
  const patch = MISDRAWN.find((centre) => distanceKm(centre, { lat, lng }) <= centre.radiusKm);
  if (patch) return patch.country;
  const { feature, iso1A2Code } = await (outlines ??= import("@rapideditor/country-coder"));
  const smallest = feature([lng, lat], { level: "subterritory" })?.properties.id ?? "";
  const code = iso1A2Code([lng, lat], { level: "territory" });
  return ISO_COUNTRIES[smallest] ?? ISO_COUNTRIES[code ?? ""] ?? code;
}
