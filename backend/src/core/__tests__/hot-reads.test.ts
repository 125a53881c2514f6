import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { suiteServer } from "@wayflag/test/suite";
import { given, rowQuery } from "../hot-reads";
import { pack } from "../packing";

const server = await suiteServer();
const { db } = server.context;

const number = given("number", "int");
const findHalf = rowQuery(
  "half",
  pack({ half: sql`${number} / 2`, statement: sql`txid_current()` }).from(
    sql`(select) once where ${number} % 2 = 0`,
  ),
);

it("answers calls that arrive together in few statements, each from its own values", async () => {
  const numbers = Array.from({ length: 20 }, (_, index) => index);
  const rows = await Promise.all(numbers.map((number) => findHalf(db, { number })));
  expect(rows.map((row) => row?.half)).toEqual(numbers.map((n) => (n % 2 ? undefined : n / 2)));
  expect(new Set(rows.filter(Boolean).map(({ statement }) => statement)).size).toBe(3);
});

it.each(["four", 2 ** 40, "\0", "\ud83c"])("fails only the call that brings %j", async (bad) => {
  const outcomes = await Promise.allSettled([2, bad, 6].map((number) => findHalf(db, { number })));
  expect(outcomes).toMatchObject([
    { value: { half: 1 } },
    { status: "rejected" },
    { value: { half: 3 } },
  ]);
});

it("shows members who call at the same moment just what each gets alone", async () => {
  const members = await Promise.all(Array.from({ length: 4 }, () => server.signUp()));
  const [ana, ben, cy] = members;
  const placeAt = { lat: 38.717, lng: -9.133 };
  const posts = [];
  for (const member of members) {
    posts.push(await member.publish({ placeAt }));
    await member.publish({ placeAt, visibility: "private" });
    await member.post(`/posts/${posts[0].id}/comments`, { id: crypto.randomUUID(), text: "Hi" });
  }
  await ben.put(`/users/${cy.id}/block`);
  await ben.put(`/posts/${posts[0].id}/like`);

  for (const path of [
    "/feed",
    `/nearby?${new URLSearchParams(placeAt)}`,
    `/places/${posts[0].place.id}`,
    `/places/${posts[0].place.id}/posts`,
    `/users/${ana.id}/posts`,
    `/users/${cy.id}`,
    `/posts/${posts[2].id}`,
    `/posts/${posts[0].id}/comments`,
  ]) {
    const read = async (member) => (await member.get(path)).data;
    const alone = [];
    for (const member of members) alone.push(await read(member));
    expect(alone[1], path).not.toEqual(alone[0]);
    const together = await Promise.all([...members, ...members, ...members].map(read));
    // A pass changes every half hour.
    const withoutPasses = (answers) => JSON.stringify(answers).replace(/pass=[^"]+/g, "");
    expect(withoutPasses(together), path).toBe(withoutPasses([...alone, ...alone, ...alone]));
  }
});
