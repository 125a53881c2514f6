import { expect, it, vi } from "vitest";
import { openSocket, say } from "@wayflag/test/people";
import { suiteServer } from "@wayflag/test/suite";
import { attempt, entranceOf } from "./calls";
import { ACTORS, TABLE } from "./table";
import { buildWorld, SPOT } from "./world";

const server = await suiteServer({ env: { SIGN_INS_PER_MINUTE: "10000" } });
const sharedWorld = await buildWorld(server);

/** Those who may not go first, so that they meet the thing before it is changed. */
const TURNS = ["guest", "suspended", "blocked", "stranger", "moderator", "owner"];

it("has a row for every route and socket event, and for no other", () => {
  const served = server.entrances.filter((entrance) => !entrance.startsWith("HEAD"));
  expect([...new Set(TABLE.map(([name]) => entranceOf(name)))].sort()).toEqual(served.sort());
});

it.for(TABLE)("%s", async ([name, expected, fieldsFor, isApart]) => {
  const world = isApart ? await buildWorld(server) : sharedWorld;
  const { owner, privatePost, privateTravelogue, secret } = world;
  const secrets = [secret, owner.email, privatePost.id, privateTravelogue.id, String(SPOT.lat)];
  // A secret link opens for whoever holds it.
  const identity = name.includes(":token") ? [] : [owner.id];
  const statuses = {};

  for (const actor of TURNS) {
    const answer = await attempt(
      server,
      world[actor],
      entranceOf(name),
      await fieldsFor?.(world, world[actor]),
    );
    statuses[actor] = answer.status;
    const hidden = { owner: [], blocked: [...secrets, ...identity] }[actor] ?? secrets;
    expect(
      hidden.filter((fact) => JSON.stringify(answer).includes(fact)),
      actor,
    ).toEqual([]);
  }
  expect(statuses).toEqual(
    Object.fromEntries(ACTORS.map((actor, index) => [actor, expected[index]])),
  );
});

it("sends message:new and conversation:update only to the two who are talking", async () => {
  const world = await buildWorld(server);
  const listeners = ["owner", "stranger", "blocked", "moderator"].map((actor) => world[actor]);
  const sockets = await Promise.all(
    listeners.map(({ accessToken }) => openSocket(server.url, accessToken)),
  );
  const sent = [];
  // The second round shows that all of the first has arrived.
  for (const listener of [...listeners, ...listeners])
    sent.push(await say(world.friend, listener, "For you"));

  for (const [index, socket] of sockets.entries()) {
    const own = sent.filter(({ recipientId }) => recipientId === listeners[index].id);
    await vi.waitFor(() => {
      expect(socket.messages).toEqual(own);
      expect(socket.updates.map(({ id }) => id)).toEqual(
        own.map(({ conversationId }) => conversationId),
      );
    }, 30_000);
  }
});

it("counts on a profile only what its reader may see", async () => {
  const { owner, stranger, blocked } = await buildWorld(server);
  const counted = async (reader) => (await reader.get(`/users/${owner.id}/footprints`)).data.posts;
  expect(await Promise.all([owner, stranger, blocked].map(counted))).toEqual([2, 1, 0]);
});
