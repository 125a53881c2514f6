import { useQuery } from "@tanstack/react-query";
import { loadMapLabels } from "@/canvas/map";
import type { KnownTown } from "../lib/trip-names";

const NONE: KnownTown[] = [];

async function loadTowns(): Promise<KnownTown[]> {
  const labels = await loadMapLabels();
  const countries = new Map(
    labels
      .filter(({ kind }) => kind === "country")
      .map(({ countryCode, name }) => [countryCode, name]),
  );
  return labels
    .filter(({ kind }) => kind === "town")
    .map(({ name, lat, lng, population, countryCode }) => ({
      name,
      lat,
      lng,
      population,
      countryName: countries.get(countryCode) ?? name,
    }));
}

export function useKnownTowns(): KnownTown[] {
  return (
    useQuery({
      queryKey: ["known-towns"],
      queryFn: loadTowns,
      networkMode: "always",
      staleTime: "static",
      meta: { fleeting: true },
    }).data ?? NONE
  );
}
