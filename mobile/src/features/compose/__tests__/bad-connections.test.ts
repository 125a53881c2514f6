import { afterAll, afterEach, beforeEach, expect, it, vi } from "vitest";
import { getAccount } from "@wayflag/contract/auth";
import { startBadNetwork } from "@wayflag/test/bad-network";
import { suiteServer } from "@wayflag/test/suite";
import { DRAFTS } from "../../drafts/lib/draft";
import { recallDraft } from "../../drafts/usecases/drafting";
import { copyPhoto, keptOn, launchApp } from "./headless-app";

const server = await suiteServer();
const network = await startBadNetwork(server.url);
afterAll(network.close);

let member, disk, app;
beforeEach(async () => {
  Object.assign(network, { requests: [], fateOf: () => "arrives" });
  [member, disk] = [await server.signUp(), new Map()];
  app = launchApp(network.url, member, disk);
});
afterEach(() => vi.useRealTimers());

const posts = () => member.getAll(`/users/${member.id}/posts`);
const sent = (request) => network.requests.filter((line) => line === request).length;
const uploads = () => sent("POST /v1/media/upload");

/** Gives these fates to the next requests for `path`. */
function doom(path, ...fates) {
  network.fateOf = ({ url }) => (url === `/v1${path}` && fates.shift()) || "arrives";
}

function restart() {
  app.kill();
  app = launchApp(network.url, member, disk);
}

it("makes one post when the reply to Publish is lost and it is sent three more times, two at once", async () => {
  doom("/posts", "reply lost", "reply lost", "repeated");
  await app.publish("Once");
  await app.run();
  expect(await posts()).toMatchObject([{ caption: "Once" }]);
  expect([uploads(), keptOn(disk)]).toEqual([1, []]);
});

it("uploads a photo while the next is exported, and exports that one again if it failed", async () => {
  app.kill();
  let exports = 0;
  app = launchApp(network.url, member, disk, async (...job) => {
    if (++exports !== 2) return copyPhoto(...job);
    await vi.waitUntil(uploads, { timeout: 30_000 });
    throw new Error("Out of memory");
  });
  await app.publish("Three", 3);
  await expect.poll(posts, { timeout: 20_000 }).toMatchObject([{ media: { length: 3 } }]);
  expect([exports, uploads()]).toEqual([4, 3]);
});

it("doesn't send finished files again after being killed halfway", async () => {
  doom("/media/upload", "arrives", "arrives", "lost");
  await app.publish("Three", 3);
  await expect.poll(() => app.outbox.entries.all()[0].failures, { timeout: 30_000 }).toBe(1);
  restart();
  await app.run();
  expect([(await posts())[0].media.length, uploads()]).toEqual([3, 4]);
});

it("uploads again the files that the server swept while the draft waited", async () => {
  doom("/posts", "lost");
  await app.publish("A week late", 2);
  await expect.poll(() => sent("POST /v1/posts"), { timeout: 30_000 }).toBe(1);
  await server.sql(
    "update uploads set expires_at = expires_at - interval '8 days' where owner_id = $1",
    member.id,
  );
  await app.run();
  expect([(await posts())[0].media.length, uploads()]).toEqual([2, 4]);
});

it("publishes only the corrected post when a draft is taken back after a lost reply", async () => {
  doom("/posts", "reply lost");
  await app.publish("Tpyo");
  await expect.poll(posts, { timeout: 30_000 }).toHaveLength(1);
  const [draft] = app.space.collection(DRAFTS).all();
  await recallDraft(app.space, draft.id);
  await app.submit(draft, () => ({ caption: "Typo" }));
  await app.run();
  expect(await posts()).toMatchObject([{ caption: "Typo" }]);
});

it("marks nothing as sent while a hotel answers with its own page", async () => {
  network.fateOf = () => "hotel page";
  await app.publish("From the lobby");
  await app.run();
  expect(await posts()).toEqual([]);
  expect([app.outbox.entries.all().length, app.space.collection(DRAFTS).all().length]).toEqual([
    1, 1,
  ]);
  expect(app.keyring.tokens()).not.toBeNull();
});

it("refreshes once for five calls with an expired token, and stays signed in if that reply is lost", async () => {
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 16 * 60_000 });
  const fiveCalls = () =>
    Promise.allSettled(Array.from({ length: 5 }, () => app.space.api.call(getAccount, {})));
  doom("/auth/refresh", ...Array(5).fill("reply lost"));
  expect((await fiveCalls()).map(({ status }) => status)).toEqual(Array(5).fill("rejected"));

  Object.assign(network, { requests: [], fateOf: () => "arrives" });
  expect((await fiveCalls()).map(({ value }) => value.id)).toEqual(Array(5).fill(member.id));
  expect(sent("POST /v1/auth/refresh")).toBe(1);
});

it("signs out when the server says that the sign-in has ended", async () => {
  await member.post("/auth/logout", { refreshToken: member.refreshToken });
  await expect(app.space.api.call(getAccount, {})).rejects.toMatchObject({ code: "session_ended" });
  expect(app.keyring.tokens()).toBeNull();
});
