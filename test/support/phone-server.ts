import { randomUUID } from "node:crypto";
import { buildTiles } from "@wayflag/atlas/tiles/build";
import { dataOf } from "./members";
import { say, signUpModerator } from "./people";
import { KYOTO, makePhoto } from "./photos";
import { startTestServer } from "./server";
import { writeTravelogue } from "./travelogues";
import { makeVideo } from "./videos";

// The real server for the phone tests, in a process of its own that ends with theirs.
const server = await startTestServer();
process.once("disconnect", () => server.close().then(() => process.exit()));

const BERLIN = { lat: 52.52, lng: 13.405, takenAt: "2026-04-05T10:00:00+02:00" };

async function furnish() {
  const [me, ana, photo, video] = await Promise.all([
    signUpModerator(server),
    server.signUp("Ana"),
    makePhoto({ width: 120, height: 90, taken: "2026:04:03 10:00:00" }),
    makeVideo(),
    buildTiles(),
  ]);
  const media = [await ana.photoItem(), await ana.photoItem()];
  const post = await ana.publish({ caption: "Moss and maples", placeAt: KYOTO, media });
  const travelogue = await writeTravelogue(ana, [KYOTO, BERLIN], { title: "East to west" });
  const link = dataOf(await ana.post(`/travelogues/${travelogue.id}/link`));
  await me.publish({ caption: "My own shot", placeAt: KYOTO });
  await say(ana, me, "Have you been?", { postId: post.id });
  dataOf(await me.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: "So green" }));
  dataOf(await me.post("/reports", { kind: "post", targetId: post.id, reason: "spam" }));
  const files = { photo: photo.toString("base64"), video: video.toString("base64") };
  return { url: server.url, me, ana, post, travelogue, link, files };
}

process.send(await furnish().catch((error) => ({ failure: error.stack })));
