import { once } from "node:events";
import { readdir, rm, utimes, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { createServer } from "node:net";
import { basename, dirname, join } from "node:path";
import { describe, expect, it } from "vitest";
import { launchApp } from "../../mobile/src/features/compose/__tests__/headless-app";
import { deployment, startDatabaseProxy } from "../support/deployment";
import { noisyPhoto } from "../support/photos";
import { makeVideo, processed, videoItem } from "../support/videos";

const site = await deployment();
const PATIENT = { timeout: 60_000, interval: 20 };
const QUICK_LEASE = { JOB_LEASE_SECONDS: "2" };

/** Makes the server's next such statement wait, so that the test can strike at that very point. */
async function whileStalledAt(statement, start, strike) {
  const gate = await site.pool.connect();
  await gate.query(`
    select pg_advisory_lock(1);
    create function stall() returns trigger language plpgsql as $$ begin perform pg_advisory_xact_lock(1); return null; end $$;
    create trigger stall after ${statement} for each row execute function stall()`);
  const outcome = start().catch(() => "no answer");
  await expect
    .poll(
      () =>
        site.sql(
          "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
        ),
      PATIENT,
    )
    .not.toEqual([]);
  await strike();
  await gate.query("select pg_advisory_unlock(1)");
  await gate.query("drop function stall cascade");
  gate.release();
  return outcome;
}

/** Lets a week pass for whatever was left lying, and expects the sweep to leave exactly the posted files. */
async function expectOnlyPostedFiles() {
  const incoming = join(site.mediaDir, "incoming");
  for (const name of await readdir(incoming))
    await utimes(join(incoming, name), 0, 0).catch(() => {});
  await site.sql("update uploads set expires_at = expires_at - interval '8 days'");
  await site.sql("select graphile_worker.add_job('sweep_media')");

  const posted = (await site.sql("select storage_key from media_items"))
    .map((row) => row.storage_key)
    .sort();
  const stored = async () => (await site.storedFiles()).map((file) => basename(dirname(file)));
  await expect.poll(stored, PATIENT).toEqual(posted.flatMap((key) => [key, key, key]));
}

describe("killed", () => {
  it("during an upload, it keeps the uploads that it acknowledged", async () => {
    const server = await site.startServer();
    const member = await server.signUp();
    const body = await member.newPost();
    const headers = {
      authorization: `Bearer ${member.accessToken}`,
      "content-type": "multipart/form-data; boundary=edge",
    };
    const upload = request(`${server.url}/v1/media/upload`, { method: "POST", headers }).on(
      "error",
      () => {},
    );
    upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    upload.write(await noisyPhoto(400, 300));
    await expect
      .poll(site.storedFiles, PATIENT)
      .toContainEqual(expect.stringContaining("incoming"));
    await server.kill();

    const { data } = await (await site.startServer()).as(member).post("/posts", body);
    expect((await fetch(data.media[0].url)).status).toBe(200);
    await expectOnlyPostedFiles();
  });

  it("during a publish, it leaves no half of a post, and the repeat goes through", async () => {
    const server = await site.startServer();
    const member = await server.signUp();
    const body = await member.newPost();
    await whileStalledAt("insert on media_items", () => member.post("/posts", body), server.kill);

    const again = (await site.startServer()).as(member);
    expect((await again.get(`/posts/${body.id}`)).status).toBe(404);
    expect((await again.post("/posts", body)).data.media).toHaveLength(1);
    await expectOnlyPostedFiles();
  });

  it("during a video job, it takes the job up again", async () => {
    const server = await site.startServer(QUICK_LEASE);
    const member = await server.signUp();
    const body = await member.newPost({ media: [await videoItem(member, [await makeVideo()])] });
    await whileStalledAt("insert on uploads", () => member.post("/posts", body), server.kill);

    const post = await processed((await site.startServer(QUICK_LEASE)).as(member), body);
    expect([post.status, (await fetch(post.media[0].url)).status]).toEqual(["published", 200]);
    await expectOnlyPostedFiles();
  });

  it("during a delete, it sweeps the files that the post left behind", async () => {
    const server = await site.startServer();
    const member = await server.signUp();
    const { id } = await member.publish();
    await whileStalledAt("delete on uploads", () => member.delete(`/posts/${id}`), server.kill);

    expect((await (await site.startServer()).as(member).get(`/posts/${id}`)).status).toBe(404);
    await expectOnlyPostedFiles();
  });
});

it("answers 503 while the database is away, and recovers with no restart, jobs included", async () => {
  const proxy = await startDatabaseProxy(site.env.DATABASE_URL);
  const member = await (await site.startServer({ DATABASE_URL: proxy.url })).signUp();
  const body = await member.newPost({ media: [await videoItem(member, [await makeVideo()])] });

  const midway = await whileStalledAt(
    "insert on media_items",
    () => member.post("/posts", body),
    () => proxy.setOpen(false),
  );
  const answers = [
    midway,
    await member.get("/feed"),
    await member.get("/health"),
    await member.post("/auth/refresh", member),
  ];
  expect(answers).toMatchObject(Array(4).fill({ status: 503, error: { code: "unavailable" } }));

  proxy.setOpen(true);
  expect((await member.post("/posts", body)).status).toBe(200);
  expect((await processed(member, body)).status).toBe("published");
});

it("says so when the media folder can't be written, and the draft stays until it can", async () => {
  const server = await site.startServer();
  const member = await server.signUp();
  // A file in the folder's place stops even root, whom permissions don't.
  const incoming = join(site.mediaDir, "incoming");
  await rm(incoming, { recursive: true, force: true });
  await writeFile(incoming, "");

  const app = launchApp(server.url, member);
  const postId = await app.publish("Kept");
  await app.run();
  const [entry] = app.outbox.entries.all();
  expect(entry.failed.reason).toContain("can't store files");

  await rm(incoming);
  await app.outbox.retry(entry.id);
  await app.run();
  expect((await member.get(`/posts/${postId}`)).data.caption).toBe("Kept");
});

it("says so when the mail server is down, which uses up none of the address's codes", async () => {
  const deadMailServer = createServer((socket) => socket.destroy())
    .listen(0, "127.0.0.1")
    .unref();
  await once(deadMailServer, "listening");
  const { guest } = await site.startServer({
    SMTP_URL: `smtp://127.0.0.1:${deadMailServer.address().port}`,
  });
  for (let tries = 0; tries < 6; tries++) {
    expect(await guest.post("/auth/code/request", { email: "ana@example.com" })).toMatchObject({
      status: 503,
      error: { code: "mail_unavailable" },
    });
  }
});
