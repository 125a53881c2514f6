import Supercluster from "supercluster";
import { project, WORLD_POINTS, type Point } from "@wayflag/contract/map/tiles";
import { CLOSEST_ZOOM } from "../../map/camera";
import type { MapFlag } from "../../map/types";
import { copiesIn, type Area } from "./area";
import { remembering } from "./remembering";

type Tally = Pick<MapFlag, "posts" | "privatePosts">;

/** One flag, or several that stand too close to be told apart. */
export interface Marker<Flag> extends Point, Tally {
  /** Present unless it is a cluster. */
  flag?: Flag;
  flags: () => Flag[];
  /** The zoom at which it comes apart, if the map goes that close. */
  splitsAt: () => number | undefined;
}

/** Gives the markers of an area, from south to north. Flags within `radius` points are joined. */
export function clusterFlags<Flag extends MapFlag>(
  flags: Flag[],
  radius: number,
): (area: Area) => Marker<Flag>[] {
  const index = new Supercluster<{ flag: Flag }, Tally>({
    radius,
    extent: WORLD_POINTS,
    maxZoom: CLOSEST_ZOOM,
    map: ({ flag: { posts, privatePosts } }) => ({ posts, privatePosts }),
    reduce(sum, { posts, privatePosts }) {
      sum.posts += posts;
      sum.privatePosts += privatePosts;
    },
  }).load(
    flags.map((flag) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [flag.lng, flag.lat] },
      properties: { flag },
    })),
  );

  function markersAt(zoom: number): Marker<Flag>[] {
    return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
      if ("flag" in properties) {
        const { flag } = properties;
        const { posts, privatePosts } = flag;
        const alone = { flag, flags: () => [flag], splitsAt: () => undefined };
        return { ...project(flag), posts, privatePosts, ...alone };
      }
      const { cluster_id: id, posts, privatePosts } = properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        ...project({ lat, lng }),
        posts,
        privatePosts,
        flags: () => index.getLeaves(id, Infinity).map((leaf) => leaf.properties.flag),
        splitsAt() {
          const splitting = index.getClusterExpansionZoom(id);
          return splitting <= CLOSEST_ZOOM ? splitting : undefined;
        },
      };
    });
  }

  const byZoom = remembering<Marker<Flag>[]>(3);
  return (area) => {
    const zoom = Math.floor(area.zoom);
    const markers = byZoom(`${zoom}`, () => markersAt(zoom));
    return copiesIn(area, markers).sort((a, b) => b.y - a.y);
  };
}
