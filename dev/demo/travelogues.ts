import type { Context } from "@wayflag/backend/core/context";
import { makeTravelogue } from "@wayflag/backend/modules/travelogues/writing";
import { readPostedPhotos } from "@wayflag/backend/modules/travelogues/posted-photos/service";
import type { NewBlock } from "@wayflag/contract/travelogues";
import { demoId, type Cast } from "./cast";

/** Each is made of its author's latest photos. Its texts open it, halve it and close it. */
const TRAVELOGUES = [
  {
    author: 0,
    title: "The slow way round",
    photos: 5,
    texts: [
      "We had a fortnight, one bag each, and a plan that lasted until the first morning.",
      "By now we had stopped checking the forecast. The best light came after the worst weather anyway.",
      "We would do it all again, in the same order and with drier socks.",
    ],
  },
  {
    author: 1,
    title: "Dry country",
    photos: 4,
    texts: [
      "The rule was simple: be somewhere high before the sun was.",
      "Noon is for shade and maps.",
      "There is still sand in the tripod.",
    ],
  },
];

export async function seedTravelogues(context: Context, cast: Cast): Promise<void> {
  for (const { author, title, photos, texts } of TRAVELOGUES) {
    const { data: posted } = await readPostedPhotos(context, undefined, cast(author));
    const onePerPlace = new Map(
      posted
        .filter(({ visibility }) => visibility === "public")
        .map((photo) => [photo.place?.id, photo]),
    );
    const blocks = [...onePerPlace.values()]
      .slice(0, photos)
      .reverse()
      .map(({ media, place }): NewBlock => ({
        kind: "photo",
        mediaId: media.id,
        placeId: place?.id,
      }));
    if (blocks.length === 0) continue;

    const count = blocks.length;
    texts.forEach((text, index) =>
      blocks.splice(Math.round((index * count) / 2) + index, 0, { kind: "text", text }),
    );
    await makeTravelogue(
      context,
      {
        id: demoId("travelogue", author),
        title,
        visibility: "public",
        status: "published",
        blocks,
      },
      cast(author),
    );
  }
}
