import { distanceKm, type Position } from "@wayflag/contract/geo";
import { isSettlement, townReachKm } from "@wayflag/contract/place-dataset";
import type { SizedPlace } from "./repository";

interface Candidate {
  place: SizedPlace;
  km: number;
}

/** A summit is often the border itself, so this close to one the side doesn't matter. */
const SUMMIT_KM = 1;

const isBroad = ({ place }: Candidate): boolean =>
  place.kind === "island" || place.kind === "region";

/** The radius of a town's streets, at 1,500 people to the square kilometre. */
const builtUpKm = ({ place }: Candidate): number => Math.max(1, Math.sqrt(place.population) / 70);

const remoteness = ({ place, km }: Candidate): number =>
  km / Math.sqrt(Math.max(place.population, 500));

function prefer(candidates: Candidate[], test: (place: SizedPlace) => boolean): Candidate[] {
  const passing = candidates.filter(({ place }) => test(place));
  return passing.length > 0 ? passing : candidates;
}

/**
 * The places that could name a position, best first: the smallest sight that holds it, the nearest
 * town for its size, then an island or region. The best of each sort comes before the runners-up.
 */
export function rankNames(
  at: Position,
  country: string | null,
  around: SizedPlace[],
): SizedPlace[] {
  const candidates = around.map((place) => ({ place, km: distanceKm(at, place) }));
  const isThisSide = (place: SizedPlace): boolean => !country || place.countryCode === country;

  const inReach = candidates.filter(
    ({ place, km }) => isSettlement(place) && km <= townReachKm(place.population),
  );
  const towns = prefer(prefer(inReach, isThisSide), ({ kind }) => kind === "town").sort(
    (a, b) => remoteness(a) - remoteness(b),
  );

  const holding = candidates
    .filter(({ place, km }) => !isSettlement(place) && km <= place.radiusKm)
    .filter(({ place, km }) => isThisSide(place) || (place.kind === "peak" && km <= SUMMIT_KM))
    .sort((a, b) => a.place.radiusKm - b.place.radiusKm || a.km - b.km);
  const sights = holding.filter((sight) => !isBroad(sight));

  // In a town's streets, the town goes before any sight that is larger than it.
  const home = towns.find((town) => isThisSide(town.place) && town.km <= builtUpKm(town));
  const closer = sights.filter(({ place }) => !home || place.radiusKm <= builtUpKm(home));

  const ranked = [
    ...closer,
    ...(home && closer.length < sights.length ? [home] : towns.slice(0, 1)),
    ...sights,
    ...holding.filter(isBroad).slice(0, 1),
    ...towns.toSorted((a, b) => a.km - b.km),
    ...holding,
  ];
  return [...new Set(ranked)].map(({ place }) => place);
}
