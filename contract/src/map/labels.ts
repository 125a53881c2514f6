import type { Position } from "../geo";

/** A name on the map, as the atlas writes it and the app reads it. */
export interface MapLabel extends Position {
  kind: "country" | "town";
  name: string;
  countryCode: string;
  /** For a country, that of its towns together. */
  population: number;
  /** The first zoom at which there is room for it. */
  zoom: number;
}

/** Every label that shows up to this zoom is among the main ones. */
export const MAIN_LABELS_ZOOM = 7;

export function writeLabels(labels: MapLabel[]): string {
  return labels
    .map(({ kind, name, countryCode, population, zoom, lat, lng }) =>
      [kind, zoom, countryCode, name, population, lat.toFixed(3), lng.toFixed(3)].join("\t"),
    )
    .join("\n");
}

export function readLabels(table: string): MapLabel[] {
  return table.split("\n").map((line) => {
    const [kind, zoom, countryCode = "", name = "", population, lat, lng] = line.split("\t");
    return {
      kind: kind === "country" ? kind : "town",
      name,
      countryCode,
      population: Number(population),
      zoom: Number(zoom),
      lat: Number(lat),
      lng: Number(lng),
    };
  });
}
