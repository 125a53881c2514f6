import { distanceKm, type Position } from "@wayflag/contract/geo";
import { listNames } from "@/lib/wording";
import type { Shot } from "./candidates";

/** A town on the bundled map. */
export interface KnownTown extends Position {
  name: string;
  countryName: string;
  population: number;
}

const IN_TOWN_KM = 40;
const IN_COUNTRY_KM = 600;
const MOST_SAMPLES = 40;
/** An airport on the way is not what the trip was about. */
const LEAST_SHARE = 0.12;

/** Of the towns within reach, the one that `cost` rates lowest. */
function bestTown(
  position: Position,
  towns: KnownTown[],
  reachKm: number,
  cost: (km: number, town: KnownTown) => number,
): KnownTown | undefined {
  let best: { town?: KnownTown; cost: number } = { cost: Infinity };
  for (const town of towns) {
    if (Math.abs(town.lat - position.lat) > reachKm / 111) continue;
    const km = distanceKm(position, town);
    if (km <= reachKm && cost(km, town) < best.cost) best = { town, cost: cost(km, town) };
  }
  return best.town;
}

const remoteness = (km: number, { population }: KnownTown): number =>
  km / Math.sqrt(population + 1);

function surroundings(position: Position, towns: KnownTown[]): { town?: string; country?: string } {
  const main = bestTown(position, towns, IN_TOWN_KM, remoteness);
  const nearest = main ?? bestTown(position, towns, IN_COUNTRY_KM, (km) => km);
  return { town: main?.name, country: nearest?.countryName };
}

/** The few names that cover most of the trip, in the order it reached them, if there are such. */
function leadingNames(names: (string | undefined)[]): string | undefined {
  const shareOf = (name: string): number =>
    names.filter((other) => other === name).length / names.length;
  const leading = [...new Set(names)].flatMap((name) =>
    name && shareOf(name) >= LEAST_SHARE ? name : [],
  );
  const covered = leading.reduce((sum, name) => sum + shareOf(name), 0);
  return leading.length <= 3 && covered >= 0.7 ? listNames(leading) : undefined;
}

/** Names a trip on the device: by its towns, else its countries, else where it began and ended. */
export function nameTrip(photos: Shot[], towns: KnownTown[]): string | undefined {
  const positions = photos.flatMap(({ position }) => position ?? []);
  const step = Math.ceil(positions.length / MOST_SAMPLES);
  const samples = positions
    .filter((_, index) => index % step === 0)
    .map((position) => surroundings(position, towns));
  const countries = samples.map(({ country }) => country);
  const [first, ...later] = new Set(countries.filter(Boolean));
  return (
    leadingNames(samples.map(({ town }) => town)) ??
    leadingNames(countries) ??
    (later.length > 0 ? `${first} to ${later.at(-1)}` : first)
  );
}
