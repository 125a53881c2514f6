import { distanceKm, type Position } from "@wayflag/contract/geo";
import type { Database } from "@/core/database";
import { countryAt } from "@/modules/places/borders";
import { circleAround, type Circle } from "@/modules/places/circles";
import { rankNames } from "@/modules/places/naming";
import { placesAround } from "@/modules/places/remembered";
import type { FoundPlace, SizedPlace } from "@/modules/places/repository";
import { findNearestWithin } from "./repository";
import { isPartOf, wholeOf } from "./scope";

export const MOST_LISTED = 40;

interface Search {
  centre: Position;
  radiusKm: number;
  /** All of this place belongs, wherever the centre is. */
  chosen: SizedPlace | undefined;
  viewerId: string;
  /** Where the last page ended. */
  fromKm: number;
  fromPlaceId: string;
}

export interface Neighbour {
  place: FoundPlace;
  km: number;
  /** The place at the centre, or its town. */
  isHere: boolean;
}

export interface Surroundings {
  circle: Circle;
  here: SizedPlace | undefined;
  /** All that belong and their towns' sights, but for unnamed places in the circle. Others may be among them. */
  candidates: readonly FoundPlace[];
  /** Nothing for a place that doesn't belong, or that earlier pages have passed. */
  asNeighbour: (place: FoundPlace) => Neighbour | undefined;
}

export function nearerFirst(
  a: { km: number; place: { id: string } },
  b: { km: number; place: { id: string } },
): number {
  return a.km - b.km || (a.place.id < b.place.id ? -1 : 1);
}

export async function surroundingsOf(db: Database, search: Search): Promise<Surroundings> {
  const { centre, chosen, viewerId, fromKm, fromPlaceId } = search;
  // The radius counts from the edge of a chosen park or island.
  const circle = circleAround(centre, search.radiusKm + (chosen?.radiusKm ?? 0));
  const candidates = chosen
    ? await findNearestWithin(db, {
        ...circle,
        ...wholeOf(chosen),
        viewerId,
        placeIds: [chosen.id].concat(chosen.townId ?? []),
        fromKm,
        most: MOST_LISTED,
      })
    : await placesAround(db, centre, circle.radiusKm);
  const naming = candidates.filter(({ namesPositions }) => namesPositions);
  const here = chosen ?? rankNames(centre, await countryAt(centre), naming)[0];
  const lastShown = { km: fromKm, place: { id: fromPlaceId } };

  function asNeighbour(place: FoundPlace): Neighbour | undefined {
    const km = distanceKm(centre, place);
    const isHere = place.id === here?.id || place.id === here?.townId;
    const belongs = km <= circle.radiusKm || isHere || (chosen && isPartOf(chosen, place));
    const neighbour = { place, km, isHere };
    const isAhead = place.id === fromPlaceId || nearerFirst(lastShown, neighbour) < 0;
    return belongs && isAhead ? neighbour : undefined;
  }
  return { circle, here, candidates, asNeighbour };
}
