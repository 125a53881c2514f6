import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { startBadNetwork } from "@wayflag/test/bad-network";
import { KYOTO } from "@wayflag/test/photos";
import { suiteServer } from "@wayflag/test/suite";
import { writeTravelogue } from "@wayflag/test/travelogues";
import { useToast } from "../../../lib/toast";
import { tidyUp } from "../../../tidy-up";
import { sendDraft } from "../../drafts/errands";
import { DRAFTS } from "../../drafts/lib/draft";
import {
  discardDraft,
  rebaseOnLatest,
  startDraft,
  startEdit,
} from "../../drafts/usecases/drafting";
import { sendComment } from "../../posts/errands";
import { TRAVELOGUE_DRAFTS } from "../../travelogues/lib/travelogue-draft";
import {
  recallTravelogue,
  startTravelogue,
  startTravelogueEdit,
  submitTravelogue,
} from "../../travelogues/usecases/drafting";
import { launchApp } from "./headless-app";

const server = await suiteServer();
const stranger = await server.signUp();
const network = await startBadNetwork(server.url);
afterAll(network.close);

let member, app;
beforeEach(async () => {
  network.fateOf = () => "arrives";
  member = await server.signUp();
  app = launchApp(network.url, member);
});

const always = (path, fate) =>
  (network.fateOf = ({ url }) => (url === `/v1${path}` ? fate : "arrives"));
const travelogueDraft = (id) => app.space.collection(TRAVELOGUE_DRAFTS).get(id);

async function photoBlock() {
  const item = await app.photo();
  const { takenAt } = item;
  return {
    kind: "photo",
    id: randomUUID(),
    item,
    takenAt,
    position: KYOTO,
    fromPrivatePost: false,
  };
}

async function retryOnGoodNetwork() {
  network.fateOf = () => "arrives";
  await Promise.all(app.outbox.entries.all().map(({ id }) => app.outbox.retry(id)));
  await app.run();
}

describe("turning private doesn't wait for the edit's uploads", () => {
  it("in a post", async () => {
    const [post, added] = [await member.publish(), await app.photo()];
    always("/media/upload", "lost");
    await app.submit(await startEdit(app.space, post), ({ items }) => ({
      visibility: "private",
      items: [...items, added],
    }));
    await app.run();
    expect((await stranger.get(`/posts/${post.id}`)).status).toBe(404);

    await retryOnGoodNetwork();
    expect((await member.get(`/posts/${post.id}`)).data.media).toHaveLength(2);
  });

  it("in a travelogue", async () => {
    const travelogue = await writeTravelogue(member, [KYOTO]);
    const path = `/travelogues/${travelogue.id}`;
    await startTravelogueEdit(app.space, travelogue);
    const draft = travelogueDraft(travelogue.id);
    always("/media/upload", "lost");
    const blocks = [...draft.blocks, await photoBlock()];
    await submitTravelogue(app.space, { ...draft, visibility: "private", blocks });
    await app.run();
    expect((await stranger.get(path)).status).toBe(404);

    await retryOnGoodNetwork();
    expect((await member.get(path)).data.blocks).toHaveLength(2);
  });
});

it("hides a post from a stale copy too, and a review brings back no photo that was removed", async () => {
  const [kept, removed, addedElsewhere] = await Promise.all(
    [1, 2, 3].map(() => member.photoItem()),
  );
  const post = await member.publish({ media: [kept, removed] });
  const path = `/posts/${post.id}`;
  const draft = await startEdit(app.space, post);
  await member.patch(path, { media: [kept, removed, addedElsewhere] });

  await app.submit(draft, ({ items }) => ({ visibility: "private", items: items.slice(0, 1) }));
  await app.run();
  expect(app.outbox.entries.all()).toMatchObject([{ failed: { code: "stale_copy" } }]);
  expect((await stranger.get(path)).status).toBe(404);

  await rebaseOnLatest(app.space, draft);
  await app.submit(draft, () => ({}));
  await app.run();
  expect((await member.get(path)).data.media.map(({ id }) => id)).toEqual([
    kept.id,
    addedElsewhere.id,
  ]);
});

it("publishes the correction when the app was killed while taking a sent draft back", async () => {
  always("/posts", "reply lost");
  await app.publish("Tpyo");
  await app.run();
  const [draft] = app.space.collection(DRAFTS).all();
  await app.outbox.withdrawSubject(sendDraft, draft.id);

  network.fateOf = () => "arrives";
  await app.submit(draft, () => ({ caption: "Typo" }));
  await app.run();
  expect(await member.getAll(`/users/${member.id}/posts`)).toMatchObject([{ caption: "Typo" }]);
});

it("takes a photo out again when the edit that added it is discarded after it arrived", async () => {
  const [post, added] = [await member.publish(), await app.photo()];
  const shown = async () => (await stranger.get(`/posts/${post.id}`)).data.media;
  const draft = await startEdit(app.space, post);
  always(`/posts/${post.id}`, "reply lost");
  await app.submit(draft, ({ items }) => ({ items: [...items, added] }));
  await app.run();
  expect(await shown()).toHaveLength(2);

  await discardDraft(app.space, draft);
  await retryOnGoodNetwork();
  expect(await shown()).toMatchObject([{ id: post.media[0].id }]);
});

it("hides a new travelogue that is taken back after it arrived, until it is sent again", async () => {
  always("/travelogues", "reply lost");
  const id = await startTravelogue(app.space, "Tpyo", [await photoBlock()]);
  await submitTravelogue(app.space, travelogueDraft(id));
  await app.run();
  await recallTravelogue(app.space, id);
  await retryOnGoodNetwork();
  expect((await stranger.get(`/travelogues/${id}`)).status).toBe(404);

  await submitTravelogue(app.space, { ...travelogueDraft(id), title: "Typo" });
  await app.run();
  expect((await stranger.get(`/travelogues/${id}`)).data.title).toBe("Typo");
});

it("doesn't call a post deleted when only the comment on it was", async () => {
  const [{ id: postId }, id] = [await stranger.publish(), randomUUID()];
  always(`/posts/${postId}/comments`, "reply lost");
  await app.outbox.add(sendComment, { postId, id, text: "Nice" });
  await app.run();
  await stranger.delete(`/posts/${postId}/comments/${id}`);
  await retryOnGoodNetwork();
  expect([app.outbox.entries.all(), useToast.getState()]).toEqual([[], null]);
});

it("removes a file that no draft has had for a week, and no other", async () => {
  const [inPost, block, late, stray] = [
    await app.photo(),
    await photoBlock(),
    await app.photo(),
    await app.photo(),
  ];
  await startDraft(app.space, [inPost]);
  await app.space.files.save(inPost.previewKey, "data:,");
  await startTravelogue(app.space, "Trip", [block]);
  const all = await app.space.files.keys();
  await tidyUp(app.space);
  expect(await app.space.files.keys()).toEqual(all);

  await startDraft(app.space, [late]);
  app.clock.advance(8 * 86_400_000);
  await tidyUp(app.space);
  expect(await app.space.files.keys()).toEqual(all.filter((key) => key !== stray.fileKey));
});
