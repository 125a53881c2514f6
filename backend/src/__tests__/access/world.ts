import { randomUUID } from "node:crypto";
import { dataOf } from "@wayflag/test/members";
import { say, signUpModerator } from "@wayflag/test/people";
import { writeTravelogue } from "@wayflag/test/travelogues";

/** In Kyoto. No one but the owner may learn it. */
export const SPOT = { lat: 35.012_345, lng: 135.767_891 };

/** The owner has one of everything. Whatever is theirs alone holds `secret`. */
export async function buildWorld(server) {
  const [moderator, owner, stranger, blocked, suspended, friend] = await Promise.all([
    signUpModerator(server),
    ...["Owner", "Stranger", "Blocked", "Suspended", "Friend"].map(server.signUp),
  ]);
  const guest = {
    ...server.guest,
    email: `${randomUUID()}@example.com`,
    password: "no account",
    refreshToken: "none",
  };

  const secret = randomUUID();
  const publish = async (fields) =>
    owner.publish({ placeAt: SPOT, media: [await owner.photoItem(SPOT)], ...fields });
  const [post, privatePost, travelogue, privateTravelogue, linked, upload, avatar] =
    await Promise.all([
      publish(),
      publish({ visibility: "private", caption: secret }),
      writeTravelogue(owner, [SPOT]),
      writeTravelogue(owner, [SPOT], { visibility: "private", title: secret }),
      writeTravelogue(owner, [SPOT], { visibility: "private" }),
      owner.photoItem(),
      owner.photoItem(),
    ]);
  const comment = dataOf(
    await owner.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: "Thanks" }),
  );
  const { token } = dataOf(await owner.post(`/travelogues/${linked.id}/link`));
  dataOf(await owner.patch("/me", { avatarKey: avatar.storageKey }));

  const message = await say(friend, owner, secret);
  const toBlocked = await say(owner, blocked, "Before the block");
  dataOf(await owner.put(`/users/${blocked.id}/block`));

  async function reportOf(kind, { id }) {
    dataOf(await friend.post("/reports", { kind, targetId: id, reason: "spam" }));
    return (await server.sql("select id from reports where target_id = $1", id))[0];
  }
  dataOf(
    await moderator.post(`/reports/${(await reportOf("member", suspended)).id}/decision`, {
      action: "suspend",
    }),
  );
  const report = await reportOf("post", post);

  return {
    ...{ server, guest, owner, stranger, blocked, suspended, moderator, friend },
    ...{ post, privatePost, travelogue, privateTravelogue, linked, token, secret },
    ...{ upload, avatar, comment, message, toBlocked, report },
  };
}
