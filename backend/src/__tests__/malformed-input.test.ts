import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, it } from "vitest";
import { openSocket } from "@wayflag/test/people";
import { suiteServer } from "@wayflag/test/suite";
import { attempt, entranceOf } from "./access/calls";
import { TABLE } from "./access/table";
import { buildWorld } from "./access/world";

const UNLIMITED = "1000000";
const server = await suiteServer({
  env: { SIGN_INS_PER_MINUTE: UNLIMITED, WRITES_PER_MINUTE: UNLIMITED },
});
const sharedWorld = await buildWorld(server);
const { paths } = await sharedWorld.owner.get("/openapi.json");
const SEEDED = { seed: 20_270_108, numRuns: Number(process.env.MALFORMED_RUNS ?? 40) };

const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString("base64url");
const oddScalar = fc.oneof(
  fc.constantFrom(
    null,
    true,
    "",
    " ",
    "\u0000",
    "a\ud83d",
    "%",
    "'",
    "\\",
    "../..",
    "__proto__",
    "NaN",
    "Infinity",
    "x".repeat(5000),
  ),
  fc.constantFrom(0, -1, 1.5, 90, -90, 180, 2 ** 31, 2 ** 53, 1e308, 5e-324, "1e-400"),
  fc.constantFrom(
    "0000-00-00T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "2026-02-30T10:00:00Z",
    "at:91:0",
    "at:0:180",
    "country:ZZ",
  ),
  fc.uuid(),
  fc.constantFrom(
    ...["post", "privateTravelogue", "comment", "message", "owner", "blocked"].map(
      (name) => sharedWorld[name].id,
    ),
  ),
  fc.string({ unit: "binary" }),
);
const oddValue = fc.oneof(
  { arbitrary: oddScalar, weight: 4 },
  { arbitrary: fc.array(oddScalar, { maxLength: 4 }).map(asCursor), weight: 2 },
  {
    arbitrary: fc.constantFrom(undefined, [], {}, [[]], [null], [{}], { lat: 90, lng: 180 }),
    weight: 1,
  },
);

/** The fields that the contract names for a route, optional ones included. */
function fieldsOf(entrance) {
  const [method, path] = entrance.split(" ");
  const { parameters = [], requestBody } =
    paths[path.slice("/v1".length).replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()] ?? {};
  return [
    ...parameters.map(({ name }) => name),
    ...Object.keys(requestBody?.content["application/json"]?.schema.properties ?? {}),
  ];
}

function placesIn(value, path = []) {
  return typeof value === "object" && value
    ? Object.entries(value).flatMap(([key, inner]) => [
        [...path, key],
        ...placesIn(inner, [...path, key]),
      ])
    : [];
}

function withValueAt(whole, [key, ...deeper], value) {
  return Object.assign(structuredClone(whole), {
    [key]: deeper.length > 0 ? withValueAt(whole[key], deeper, value) : value,
  });
}

const oneRowEach = [
  ...new Map(TABLE.toReversed().map(([name, ...rest]) => [entranceOf(name), rest])),
];

// Each call is a good one with one value spoiled, so that it gets past the first check.
it.for(oneRowEach)("%s never answers 500", async ([entrance, [[, ownersStatus], fieldsFor]]) => {
  const changesAccess =
    /auth|\/me\/(email|password|deletion)|block|decision$/.test(entrance) ||
    entrance.startsWith("DELETE");
  const world = changesAccess ? await buildWorld(server) : sharedWorld;
  const actor = { 403: world.moderator, 400: world.stranger }[ownersStatus] ?? world.owner;
  const good = (await fieldsFor?.(world, actor)) ?? {};
  const spots = [["unknown"], ...fieldsOf(entrance).map((name) => [name]), ...placesIn(good)];
  const makesRecord = /^(POST|EVENT)/.test(entrance) && !entrance.includes(":id") && good.id;

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...spots), oddValue, async (spot, value) => {
      const fields = withValueAt(makesRecord ? { ...good, id: randomUUID() } : good, spot, value);
      expect((await attempt(server, actor, entrance, fields)).status).toBeLessThan(500);
    }),
    { ...SEEDED, numRuns: spots.length > 1 ? SEEDED.numRuns : 2 },
  );
});

it("refuses a body that isn't a JSON object or a whole form, on every route that takes one", async () => {
  const { owner, post } = await buildWorld(server);
  const bodies = [
    ...["", "{", "null", "[1]", '"a"', '{"__proto__":{}}', "[".repeat(50_000)].map((body) => [
      "application/json",
      body,
    ]),
    ["text/plain", "hello"],
    ["image/png", "hello"],
    ["multipart/form-data", "hello"],
    ["multipart/form-data; boundary=a", "--a\r\nhello"],
  ];
  for (const entrance of server.entrances.filter((name) => /^(POST|PUT|PATCH)/.test(name))) {
    const [method, path] = entrance.split(" ");
    for (const [type, body] of bodies) {
      const headers = { authorization: `Bearer ${owner.accessToken}`, "content-type": type };
      const response = await fetch(server.url + path.replace(/:\w+/g, post.id), {
        method,
        headers,
        body,
      });
      expect(response.status, `${entrance} ${type} ${await response.text()}`).toBeLessThan(500);
    }
  }
});

it("refuses any other shape of socket event", async () => {
  const socket = await openSocket(server.url, sharedWorld.owner.accessToken);
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (sent) => {
      expect((await socket.emitWithAck("message:send", sent)).error.code).toBe("invalid_input");
    }),
    SEEDED,
  );
});
