import type { Database } from "@/core/database";
import { unnamedPlaceWithId } from "@/modules/places/service";
import { findPostCounts } from "./repository";
import { MOST_LISTED, nearerFirst, type Neighbour, type Surroundings } from "./surroundings";

/** In a great city, this many of the nearest fill the answer, and the other hundreds stay uncounted. */
const COUNTED_FIRST = 64;

export interface CountedNeighbour extends Neighbour {
  /** The posts that the viewer may see. */
  ownPosts: number;
  /** A town's count includes its sights, those outside the circle too. */
  postCount: number;
}

/** Adds the circle's unnamed places, which only their posts make known. */
async function withCounts(
  db: Database,
  { circle: { cells }, candidates, asNeighbour }: Surroundings,
  known: Neighbour[],
  viewerId: string,
): Promise<CountedNeighbour[]> {
  const asked = new Set(known.map(({ place }) => place.id));
  const sights = candidates.filter(({ townId }) => townId && asked.has(townId));
  for (const { id } of sights) asked.add(id);
  const counts = await findPostCounts(db, { viewerId, placeIds: [...asked], cells });

  const neighbours = [...known];
  for (const id of counts.keys()) {
    const unnamed = !asked.has(id) && (await unnamedPlaceWithId(id));
    const neighbour = unnamed && asNeighbour({ ...unnamed, namesPositions: false });
    if (neighbour) neighbours.push(neighbour);
  }
  const atSights = new Map<string | null, number>();
  for (const { id, townId } of sights)
    atSights.set(townId, (atSights.get(townId) ?? 0) + (counts.get(id) ?? 0));

  return neighbours
    .map(({ place, km, isHere }) => {
      const ownPosts = counts.get(place.id) ?? 0;
      return { place, km, isHere, ownPosts, postCount: ownPosts + (atSights.get(place.id) ?? 0) };
    })
    .filter(({ place, ownPosts }) => place.namesPositions || ownPosts > 0)
    .sort(nearerFirst);
}

/**
 * Nearest first, and as far out as one answer needs. An unnamed or retired place is there only if
 * the viewer may see a post at it.
 */
export async function countNeighbours(
  db: Database,
  surroundings: Surroundings,
  viewerId: string,
): Promise<CountedNeighbour[]> {
  const all = surroundings.candidates
    .map(surroundings.asNeighbour)
    .filter((neighbour) => neighbour !== undefined);
  const edgeKm = Float64Array.from(all.map(({ km }) => km)).sort()[COUNTED_FIRST];
  if (edgeKm !== undefined) {
    const isNear = ({ km, isHere }: Neighbour): boolean => km < edgeKm || isHere;
    const near = (await withCounts(db, surroundings, all.filter(isNear), viewerId)).filter(isNear);
    const posted = near.filter(({ km, ownPosts }) => km < edgeKm && ownPosts > 0);
    if (posted.length >= MOST_LISTED) return near;
  }
  return withCounts(db, surroundings, all, viewerId);
}
