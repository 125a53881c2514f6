import { API_BASE } from "@wayflag/contract/endpoint";
import { knownPosition } from "@wayflag/contract/geo";
import type { MediaItem } from "@wayflag/contract/media";
import { routeOf } from "@wayflag/contract/travel-route";
import type {
  Block,
  SecretLink,
  Travelogue,
  TravelogueSummary,
} from "@wayflag/contract/travelogues";
import type { Caller, Context } from "@/core/context";
import { issueFilePass } from "@/modules/auth/file-passes";
import type { ShownItem } from "@/modules/media/repository";
import { itemView } from "@/modules/media/views";
import { bylineView } from "@/modules/members/views";
import { placeView } from "@/modules/places/views";
import type { ShownBlock } from "./blocks/repository";
import type { ShownTravelogue } from "./repository";

/** Gives an item the URLs of the road that the reader came by. */
type ShowItem = (item: ShownItem) => MediaItem;

export function showById(
  context: Context,
  { id, visibility, status }: ShownTravelogue,
  { viewer, origin }: Caller,
): ShowItem {
  const pass =
    visibility === "public" && status === "published"
      ? undefined
      : issueFilePass(context, viewer, id);
  return (item) => itemView(item, `${origin}${API_BASE}/travelogues/${id}`, pass);
}

export function showByLink(token: string, origin: string): ShowItem {
  return (item) => itemView(item, `${origin}${API_BASE}/links/${token}`);
}

export function linkView({ settings }: Context, token: string): SecretLink {
  return { token, url: `${settings.PUBLIC_URL}/t/${token}` };
}

export function summaryView(
  { id, title, visibility, status, cover, span, updatedAt }: ShownTravelogue,
  show: ShowItem,
): TravelogueSummary {
  return {
    id,
    title,
    visibility,
    status,
    ...span,
    cover: cover && show(cover),
    updatedAt: updatedAt.toISOString(),
  };
}

export function travelogueView(
  row: ShownTravelogue,
  blockRows: ShownBlock[],
  show: ShowItem,
  origin: string,
): Travelogue {
  const located = blockRows.map(({ photo, place, text }) => ({
    photo,
    text,
    place: place && placeView(place),
    position: photo && knownPosition(photo),
  }));
  const blocks = located.map(({ photo, place, text }): Block =>
    photo
      ? {
          kind: "photo",
          mediaId: photo.item.id,
          media: show(photo.item),
          day: photo.day,
          place,
          placeId: place?.id ?? null,
          fromPrivatePost: photo.item.capture ? photo.postVisibility === "private" : undefined,
        }
      : { kind: "text", text: text ?? "" },
  );
  const { showsWalk, version } = row;
  return {
    ...summaryView(row, show),
    author: bylineView(row.author, origin),
    blocks,
    route: routeOf(located, showsWalk),
    showsWalk,
    version,
  };
}
