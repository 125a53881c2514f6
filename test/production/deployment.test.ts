import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { builtFile, deployment } from "../support/deployment";
import { openSocket, say } from "../support/people";
import { KYOTO } from "../support/photos";
import { makeVideo, processed, videoItem } from "../support/videos";

const site = await deployment();
const PATIENT = { timeout: 30_000 };

it("starts several processes at once on a new database, and chat and limits work across them", async () => {
  const [one, two] = await Promise.all([
    site.startServer(),
    site.startServer(),
    site.startWorker(),
  ]);
  const [ana, ben] = [await one.signUp(), await two.signUp()];
  expect((await ben.get("/places/search?q=hallstatt")).data[0].countryName).toBe("Austria");

  const socket = await openSocket(two.url, ben.accessToken);
  await say(ana, ben, "hi");
  await expect.poll(() => socket.messages, PATIENT).toMatchObject([{ text: "hi" }]);
  await one.guest.post("/auth/logout", { refreshToken: ben.refreshToken });
  await expect.poll(() => socket.connected, PATIENT).toBe(false);

  const guess = ({ guest }) =>
    guest.post("/auth/login", { email: ana.email, password: "a wrong guess" });
  for (let tries = 0; tries < 10; tries++) await guess(one);
  expect((await guess(two)).status).toBe(429);
});

it("leaves jobs to a worker that runs alone", async () => {
  const member = await (await site.startServer({ JOB_CONCURRENCY: "0" })).signUp();
  const post = await member.publish({ media: [await videoItem(member, [await makeVideo()])] });
  expect(
    await site.sql(
      "select attempts from graphile_worker.jobs where task_identifier like '%video%'",
    ),
  ).toEqual([{ attempts: 0 }]);
  const worker = await site.startWorker();
  expect((await processed(member, post)).status).toBe("published");
  expect(await worker.kill("SIGTERM")).toBe(0);
});

it("sees the real client behind a named proxy, and ignores forwarding headers otherwise", async () => {
  async function statusesFor(env, clients) {
    const { url } = await site.startServer({ READS_PER_MINUTE: "1", ...env });
    const statuses = [];
    for (const client of clients)
      statuses.push(
        (await fetch(`${url}/v1/feed`, { headers: { "x-forwarded-for": client } })).status,
      );
    return statuses;
  }
  const clients = ["192.0.2.1", "192.0.2.2", "192.0.2.99, 192.0.2.2"];
  expect(await statusesFor({ TRUSTED_PROXIES: "127.0.0.1" }, clients)).toEqual([200, 200, 429]);
  expect(await statusesFor({}, clients)).toEqual([200, 429, 429]);
});

it("serves the web app at any deep link, under a strict policy, with compressed and cached code", async () => {
  const { url } = await site.startServer();
  const pages = await Promise.all(
    ["/", "/travelogues/new", "/places/at:35.01:135.77"].map((path) => fetch(url + path)),
  );
  const [html, ...others] = await Promise.all(pages.map((page) => page.text()));
  expect(others).toEqual([html, html]);
  expect(pages[1].headers.get("content-security-policy")).toContain(
    "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(pages[0].headers.get("cache-control")).toContain("no-cache");

  const [, script] = /<script src="([^"]+entry[^"]+)"/.exec(html);
  for (const encoding of ["br", "gzip"]) {
    const { headers } = await fetch(url + script, {
      method: "HEAD",
      headers: { "accept-encoding": encoding },
    });
    expect([headers.get("content-encoding"), headers.get("cache-control")]).toEqual([
      encoding,
      expect.stringContaining("immutable"),
    ]);
  }
  expect((await fetch(`${url}/_expo/static/js/web/gone.js`)).status).toBe(404);
});

it("sends codes by SMTP, logs no secret or position, and shuts down cleanly", async () => {
  const server = await site.startServer();
  const member = await server.signUp();
  const { email, password, accessToken, refreshToken } = member;
  await member.post("/auth/code/request", { email });
  expect(
    (await member.post("/auth/code/verify", { email, code: site.codeFor(email) })).status,
  ).toBe(200);
  await member.get(`/places/reverse?lat=${KYOTO.lat}&lng=${KYOTO.lng}`);

  expect(await server.kill("SIGTERM")).toBe(0);
  expect(server.log.trim().split("\n").map(JSON.parse)).toContainEqual(
    expect.objectContaining({ route: "/v1/auth/code/verify", status: 200 }),
  );
  expect(
    [email, password, accessToken, refreshToken, KYOTO.lat].filter((secret) =>
      server.log.includes(secret),
    ),
  ).toEqual([]);
});

it("lets the operator appoint and remove a moderator, whose address must be confirmed", async () => {
  const member = await (await site.startServer()).signUp();
  const { email } = member;
  const command = (verb) =>
    spawnSync(process.execPath, [builtFile("moderator.js"), verb, email.toUpperCase()], {
      env: { ...process.env, DATABASE_URL: site.env.DATABASE_URL },
      encoding: "utf8",
    });
  expect(command("add").stderr).toContain("isn't confirmed");

  await member.post("/auth/code/request", { email });
  await member.post("/me/email/confirmation", { code: site.codeFor(email) });
  command("add");
  expect((await member.get("/reports")).status).toBe(200);
  command("remove");
  expect((await member.get("/reports")).status).toBe(403);
});

it("names every missing setting in one line", () => {
  const { status, stderr } = spawnSync(process.execPath, [builtFile("main.js")], {
    env: {},
    encoding: "utf8",
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /^.*DATABASE_URL.*MEDIA_DIR.*PUBLIC_URL.*SECRET_KEY.*SMTP_URL.*MAIL_FROM.*\n$/,
  );
});

it("is built from no file of dev/, test/ or bench/", () => {
  const maps = readdirSync(builtFile("")).filter((name) => name.endsWith(".map"));
  const sources = maps.flatMap((name) => JSON.parse(readFileSync(builtFile(name), "utf8")).sources);
  expect(sources).toContain("../src/main.ts");
  expect(sources.filter((source) => /^\.\.\/\.\.\/(dev|test|bench)\//.test(source))).toEqual([]);
});
