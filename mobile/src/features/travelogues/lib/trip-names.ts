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

function surroundings(position: Position, towns: KnownTown[]): { town?: string; country?: string } {
  const near = towns
    .filter(({ lat }) => Math.abs(lat - position.lat) < IN_COUNTRY_KM / 111)
    .map((town) => ({ town, km: distanceKm(position, town) }))
    .filter(({ km }) => km <= IN_COUNTRY_KM)
    .sort((a, b) => a.km - b.km);
  const remoteness = ({ town, km }: (typeof near)[number]): number =>
    km / Math.sqrt(town.population + 1);
  const [main] = near
    .filter(({ km }) => km <= IN_TOWN_KM)
    .sort((a, b) => remoteness(a) - remoteness(b));
  return { town: main?.town.name, country: (main ?? near[0])?.town.countryName };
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
