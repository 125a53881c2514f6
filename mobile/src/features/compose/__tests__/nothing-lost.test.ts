import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, it } from "vitest";
import { startBadNetwork } from "@wayflag/test/bad-network";
import { suiteServer } from "@wayflag/test/suite";
import { removePost } from "../../drafts/errands";
import { findDraftOf } from "../../drafts/usecases/drafting";
import { removeComment, sendComment, setLike } from "../../posts/errands";
import { keptOn, launchApp } from "./headless-app";

const ACTIONS_PER_RUN = 50;
const RUNS = Number(process.env.OUTBOX_ACTIONS ?? 300) / ACTIONS_PER_RUN;

const server = await suiteServer({ env: { SIGN_INS_PER_MINUTE: "100000" } });

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
const exactly = (length, item) =>
  fc.noBias(fc.array(item, { minLength: length, maxLength: length }));

const actions = exactly(
  ACTIONS_PER_RUN,
  fc.record({
    kind: weighted({
      publish: 3,
      edit: 3,
      delete: 1,
      like: 3,
      unlike: 2,
      comment: 4,
      uncomment: 1,
      restart: 2,
      tunnel: 1,
    }),
    pick: fc.nat(99),
    /** How many requests get under way before the member's next action. */
    requests: fc.nat(4),
  }),
);
const fates = exactly(
  97,
  weighted({
    arrives: 9,
    lost: 1,
    "reply lost": 2,
    repeated: 2,
    500: 1,
    "500 after": 1,
    "hotel page": 1,
  }),
);

async function travel(plan, fateList) {
  const [member, disk] = [await server.signUp(), new Map()];
  /** What the member did, by post id. */
  const done = new Map();
  let [requestCount, stormy] = [0, true];
  let network, app;

  async function launch() {
    network = await startBadNetwork(server.url);
    network.fateOf = () =>
      !app.connection.isOnline()
        ? "lost"
        : stormy
          ? fateList[requestCount++ % fateList.length]
          : "arrives";
    app = launchApp(network.url, member, disk);
  }

  async function actOnPost(kind, post, words, pick) {
    const [postId, wanted] = [post.id, done.get(post.id)];
    if (kind === "like" || kind === "unlike") {
      wanted.liked = kind === "like";
      await app.outbox.add(setLike, { postId, liked: wanted.liked });
    } else if (kind === "comment") {
      wanted.comments.push(randomUUID());
      await app.outbox.add(sendComment, { postId, id: wanted.comments.at(-1), text: words });
    } else if (kind === "uncomment" && wanted.comments.length > 0) {
      await app.outbox.add(removeComment, { postId, id: wanted.comments.pop() });
    } else if (kind === "delete") {
      done.delete(postId);
      await app.outbox.add(removePost, { postId });
    } else if (kind === "edit" && !(await findDraftOf(app.space, postId))) {
      Object.assign(wanted, { caption: words, version: wanted.version + 1 });
      await app.edit((await member.get(`/posts/${postId}`)).data, words, pick % 2);
    }
  }

  await launch();
  for (const [step, { kind, pick, requests }] of plan.entries()) {
    const words = `Step ${step}`;
    if (kind === "restart") {
      app.kill();
      await network.close();
      await launch();
    } else if (kind === "tunnel") {
      app.connection.set(!app.connection.isOnline());
    } else if (kind === "publish") {
      const photos = 1 + (pick % 2);
      done.set(await app.publish(words, photos), {
        caption: words,
        photos,
        version: 1,
        liked: false,
        comments: [],
      });
    } else {
      const onScreen = (await member.getAll(`/users/${member.id}/posts`)).filter(({ id }) =>
        done.has(id),
      );
      if (onScreen.length > 0) await actOnPost(kind, onScreen[pick % onScreen.length], words, pick);
    }
    const until = requestCount + requests;
    await app.run(
      () =>
        requestCount >= until ||
        !app.connection.isOnline() ||
        app.outbox.entries.all().every(({ failed }) => failed),
    );
  }

  app.connection.set(true);
  await app.run();
  // What used up its three retries gets the member's one tap.
  stormy = false;
  await Promise.all(app.outbox.entries.all().map(({ id }) => app.outbox.retry(id)));
  await app.run();
  await network.close();

  const arrived = new Map();
  for (const { id, caption, media, version, liked, likeCount, commentCount } of await member.getAll(
    `/users/${member.id}/posts`,
  )) {
    const comments = (await member.getAll(`/posts/${id}/comments`))
      .map((comment) => comment.id)
      .sort();
    expect([likeCount, commentCount]).toEqual([Number(liked), comments.length]);
    arrived.set(id, { caption, photos: media.length, version, liked, comments });
  }
  for (const { comments } of done.values()) comments.sort();
  expect(arrived).toEqual(done);

  // Only an edit of a post that was then deleted may stay, as a draft with its reason.
  const stuck = app.outbox.entries.all();
  expect(stuck.filter(({ payload }) => !payload.draft || done.has(payload.draft.postId))).toEqual(
    [],
  );
  if (stuck.length === 0) expect(keptOn(disk)).toEqual([]);
}

it(
  "loses nothing and doubles nothing through lost requests, lost replies, repeats, 5xx answers and restarts",
  { timeout: RUNS * 30_000 },
  async () => {
    await fc.assert(fc.asyncProperty(actions, fates, travel), {
      seed: 20_270_108,
      numRuns: RUNS,
      endOnFailure: true,
    });
  },
);
