import { expect, it } from "vitest";
import { z } from "zod";
import { Refusal } from "@wayflag/contract/errors";
import { deviceOn, settle } from "../../__tests__/stand-ins";
import { NoAnswer } from "../../api/failures";
import { MemberSpace } from "../../space/member-space";
import { errand, handle } from "../errand";

const note = errand({
  kind: "note",
  payload: z.object({ lane: z.string(), text: z.string() }),
  lane: ({ lane }) => lane,
});

function start(respond, disk = new Map()) {
  const device = deviceOn(disk);
  const space = new MemberSpace("ana", null, { invalidateQueries() {} }, device);
  const tries = [];
  space.startSending([
    handle(note, async ({ text }, attempt) => {
      tries.push(text);
      await respond(text, attempt);
    }),
  ]);
  const { outbox } = space;
  const add = (text, lane = "one") => outbox.add(note, { lane, text }).then(settle);
  async function pass(ms) {
    device.clock.advance(ms);
    await settle();
  }
  return { ...device, outbox, tries, add, pass };
}

const fail = () => Promise.reject(new NoAnswer());
const hang = () => new Promise(() => {});

it("retries after 5 s, 30 s and 2 min, then waits for the member", async () => {
  const { outbox, tries, add, pass } = start(fail);
  await add("a");
  for (const [index, wait] of [5000, 30_000, 120_000].entries()) {
    await pass(wait - 1);
    expect(tries).toHaveLength(index + 1);
    await pass(1);
    expect(tries).toHaveLength(index + 2);
  }
  await pass(86_400_000);
  const [entry] = outbox.queued(note);
  expect([tries.length, entry.failed.reason]).toEqual([4, new NoAnswer().message]);

  await outbox.retry(entry.id);
  expect(tries).toHaveLength(5);
});

it("uses up no tries while offline", async () => {
  const { outbox, connection, tries, add } = start(() => {
    connection.set(false);
    return fail();
  });
  await add("a");
  for (let tunnel = 0; tunnel < 9; tunnel++) await settle(connection.set(true));
  expect(tries).toHaveLength(10);
  expect(outbox.queued(note)).toMatchObject([{ failures: 0 }]);
});

it("skips the wait when the connection returns", async () => {
  const { connection, tries, add } = start(fail);
  await add("a");
  connection.set(false);
  connection.set(true);
  expect(tries).toHaveLength(2);
});

it("keeps a refused entry with its reason, doesn't retry it, and goes on with its lane", async () => {
  const { outbox, tries, add, pass } = start(
    (text) => text === "bad" && Promise.reject(new Refusal("too_large", "Too large.")),
  );
  await add("bad");
  await add("good");
  await pass(600_000);
  expect(tries).toEqual(["bad", "good"]);
  expect(outbox.queued(note)).toMatchObject([{ failed: { reason: "Too large." } }]);
});

it("holds order within a lane, and lets no lane wait for another", async () => {
  const { tries, add } = start(hang);
  await add("video", "post");
  await add("edit", "post");
  await add("hi", "chat");
  expect(tries).toEqual(["video", "hi"]);
});

it("sends in order after the app is killed, even if the clock was set back", async () => {
  const disk = new Map();
  const first = start(hang, disk);
  for (const text of ["a", "b", "c"]) await first.add(text).then(() => first.pass(-1000));
  first.kill();

  const second = start(() => {}, disk);
  await settle();
  expect([second.tries, second.outbox.queued(note)]).toEqual([["a", "b", "c"], []]);
});

it("aborts an entry that is withdrawn while it goes out", async () => {
  const { outbox, tries, add } = start(
    (text, { signal }) => text === "a" && new Promise((_, reject) => (signal.onabort = reject)),
  );
  await add("a");
  await add("b");
  await settle(outbox.withdraw(outbox.queued(note)[0].id));
  expect([tries, outbox.queued(note)]).toEqual([["a", "b"], []]);
});

it("gives each part of a long entry all of the retries", async () => {
  const { outbox, tries, add, pass } = start((_, { madeHeadway }) => {
    madeHeadway();
    return tries.length < 9 && fail();
  });
  await add("a thousand photos");
  for (let cut = 0; cut < 8; cut++) await pass(5000);
  expect([tries.length, outbox.queued(note)]).toEqual([9, []]);
});

it("skips the wait when another tab asks for a retry", async () => {
  const { outbox, tries, add } = start(fail);
  await add("a");
  await outbox.entries.update(outbox.queued(note)[0].id, () => ({ failures: 0 }));
  expect(tries).toHaveLength(2);
});
