import { expect, it } from "vitest";
import { deviceOn, settle } from "../../../lib/__tests__/stand-ins";
import { MemberSpace } from "../../../lib/space/member-space";
import { DRAFTS } from "../../drafts/lib/draft";
import { discardDraft, startDraft } from "../../drafts/usecases/drafting";
import { groupByTown } from "../lib/place-groups";
import { finishSplits, splitDraft } from "../usecases/split-draft";

const photo = (id) => ({
  id,
  type: "photo",
  fileKey: `${id}.jpg`,
  previewKey: `${id}.preview.jpg`,
  filterId: null,
  width: 4,
  height: 3,
  takenAt: "2026-04-03T10:00:00+09:00",
  position: null,
});
const items = [..."abcd"].map(photo);
const [a, b, c, d] = items;
const idsIn = (groups) => groups.map((group) => group.items.map(({ id }) => id).join(""));

it("groups by town, with sights in their town and unplaced items beside their neighbour", () => {
  const [paris, lyon] = [{ id: "paris" }, { id: "lyon" }];
  const louvre = { id: "louvre", town: paris };
  const wild = (lat) => ({ id: `at:${lat}:0`, kind: "unnamed", lat, lng: 0 });
  expect(idsIn(groupByTown(items, [louvre, lyon, undefined, paris]))).toEqual(["ad", "bc"]);
  expect(idsIn(groupByTown(items, [undefined, lyon, paris, paris]))).toEqual(["ab", "cd"]);
  expect(idsIn(groupByTown(items, [wild(1), wild(1.03), wild(2), lyon]))).toEqual(["ab", "c", "d"]);
  expect(groupByTown(items, [])).toEqual([]);
});

/** A member's space whose device dies just before its next write once `power.writes` runs out. */
function spaceOn(disk, power = { writes: Infinity }) {
  const device = deviceOn(disk);
  const draining =
    (write) =>
    (...args) => {
      if (power.writes-- <= 0) device.kill();
      return write(...args);
    };
  function openRecords(name) {
    const store = device.openRecords(name);
    return { ...store, set: draining(store.set), remove: draining(store.remove) };
  }
  return new MemberSpace("ana", null, null, { ...device, openRecords });
}

it.each([0, 1, 2, 3, 4, 5, 6, 7])(
  "leaves every photo in exactly one draft when the app is killed after %i writes of a split",
  async (writes) => {
    const [disk, power] = [new Map(), { writes: Infinity }];
    const dying = spaceOn(disk, power);
    for (const { fileKey } of items) await dying.files.save(fileKey, "data:,");
    // As at start-up, so that only the split's own writes are counted.
    await finishSplits(dying);
    const whole = await startDraft(dying, items);
    power.writes = writes;
    void splitDraft(dying, whole, [[a, d], [b], [c]]);
    await settle();

    const space = spaceOn(disk);
    const drafts = space.collection(DRAFTS);
    await Promise.all([finishSplits(space), drafts.loaded]);
    expect(idsIn(drafts.all()).sort()).toEqual(writes < 3 ? ["abcd"] : ["ad", "b", "c"]);
    expect([disk.get("ana.files").size, disk.get("ana.offshoots").size]).toEqual([4, 0]);

    await discardDraft(space, drafts.get(whole.id));
    expect([...disk.get("ana.files").keys()]).toEqual(writes < 3 ? [] : ["b.jpg", "c.jpg"]);
  },
);
