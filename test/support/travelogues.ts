import { randomUUID } from "node:crypto";
import { dataOf } from "./members";

/** The body of a travelogue with a new photo at each stop: `{ lat, lng, takenAt?, bytes? }`. */
export async function newTravelogue(member, stops, fields) {
  const media = await Promise.all(stops.map((stop) => member.photoItem(stop)));
  const blocks = media.map(({ id, lat, lng }) => ({
    kind: "photo",
    mediaId: id,
    placeAt: { lat, lng },
  }));
  return {
    id: randomUUID(),
    title: "A trip",
    visibility: "public",
    status: "published",
    media,
    blocks,
    ...fields,
  };
}

export async function writeTravelogue(member, stops, fields) {
  return dataOf(await member.post("/travelogues", await newTravelogue(member, stops, fields)));
}
