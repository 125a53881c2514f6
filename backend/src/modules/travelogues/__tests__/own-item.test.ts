import { expect, it } from "vitest";
import { KYOTO } from "@wayflag/test/photos";
import { anotherDevice } from "@wayflag/test/people";
import { suiteServer } from "@wayflag/test/suite";
import { writeTravelogue } from "@wayflag/test/travelogues";

const server = await suiteServer();

it("gives working URLs for private photos whose old ones have ended", async () => {
  const member = await server.signUp();
  const post = await member.publish({ visibility: "private" });
  const travelogue = await writeTravelogue(member, [KYOTO], { visibility: "private" });
  const later = await anotherDevice(server, member);
  await later.delete("/me/other-sessions");

  for (const { id, url } of [post.media[0], travelogue.cover]) {
    const { data } = await later.get(`/me/media/${id}`);
    expect([(await fetch(url)).status, (await fetch(data.url)).status]).toEqual([404, 200]);
  }
});
