import { getPhotoUses, type PhotoUse } from "@wayflag/contract/travelogues";
import { connection } from "@/lib/connection";
import type { MemberSpace } from "@/lib/space/member-space";
import { listNames } from "@/lib/wording";

interface PostChange {
  postId: string;
  removedIds: string[];
  turnsPrivate: boolean;
}

const UNKNOWN = {
  loses: "Any travelogue that shows these photos loses them too.",
  keeps: "Any travelogue of yours that shows its photos goes on showing them.",
};

const nameAll = (uses: PhotoUse[]): string =>
  `${uses.length > 1 ? "travelogues" : "travelogue"} ${listNames(uses.map(({ title }) => `“${title}”`))}`;

/** What a change to a post means for the member's travelogues. Empty when it means nothing. */
export async function travelogueWarning(
  { api }: MemberSpace,
  { postId, removedIds, turnsPrivate }: PostChange,
): Promise<string> {
  if (removedIds.length === 0 && !turnsPrivate) return "";
  const uses =
    connection.isOnline() && (await api.call(getPhotoUses, { id: postId }).catch(() => null));
  if (!uses)
    return [removedIds.length > 0 && UNKNOWN.loses, turnsPrivate && UNKNOWN.keeps]
      .filter(Boolean)
      .join(" ");

  const losing = uses.filter(({ mediaIds }) => mediaIds.some((id) => removedIds.includes(id)));
  const showing = uses.filter(
    ({ shared, mediaIds }) =>
      turnsPrivate && shared && mediaIds.some((id) => !removedIds.includes(id)),
  );
  return [
    losing.length > 0 && `The photos also leave your ${nameAll(losing)}.`,
    showing.length > 0 && `This post's photos still show in your shared ${nameAll(showing)}.`,
  ]
    .filter(Boolean)
    .join(" ");
}
