import { spawn } from "node:child_process";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { afterAll, afterEach } from "vitest";
import { apiClient, signUpMember } from "./members";
import { prepareSite } from "./site";

export const builtFile = (name) =>
  fileURLToPath(new URL(`../../backend/dist/${name}`, import.meta.url));

/** A site for one test file, on which its tests start and kill processes of the production build. */
export async function deployment() {
  const site = await prepareSite();
  const pool = new pg.Pool({ connectionString: site.env.DATABASE_URL, max: 3 }).on(
    "error",
    () => {},
  );
  const running = [];
  afterEach(() => Promise.all(running.splice(0).map(({ kill }) => kill())));
  afterAll(() => pool.end().then(site.close));

  async function run(entry, env, readyLine) {
    const child = spawn(process.execPath, [builtFile(entry)], {
      env: { ...process.env, ...site.env, LOG_LEVEL: "info", ...env },
    });
    const exited = once(child, "close").then(([code]) => code);
    const program = {
      pid: child.pid,
      log: "",
      kill: (signal = "SIGKILL") => (child.kill(signal), exited),
    };
    running.push(program);
    await new Promise((ready, fail) => {
      for (const stream of [child.stdout, child.stderr])
        stream.on("data", (text) => readyLine.test((program.log += text)) && ready());
      exited.then(() => fail(new Error(program.log)));
    });
    return program;
  }

  return {
    ...site,
    pool,
    sql: async (text, ...values) => (await pool.query(text, values)).rows,
    startWorker: (env) => run("worker.js", env, /worker started/),
    async startServer(env) {
      const listening = /listening at (http:[^"]+)"/;
      const program = await run("main.js", env, listening);
      const [, url] = listening.exec(program.log);
      return Object.assign(program, {
        url,
        guest: apiClient(url),
        signUp: (name) => signUpMember(url, name),
        as: ({ accessToken }) => apiClient(url, accessToken),
      });
    },
  };
}

/** A loopback proxy to the test's database. `setOpen(false)` drops and refuses every connection. */
export async function startDatabaseProxy(connectionString) {
  const { host, port, user, password, database } = new pg.Client({ connectionString });
  const links = new Set();
  let isOpen = true;
  const proxy = createServer((near) => {
    if (!isOpen) return near.destroy();
    const far = host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ])
      from
        .on("error", () => {})
        .on("close", () => to.destroy())
        .pipe(to);
    links.add(near);
  })
    .listen(0, "127.0.0.1")
    .unref();
  await once(proxy, "listening");

  const login = [user, password ?? ""].map(encodeURIComponent).join(":");
  return {
    url: `postgres://${login}@127.0.0.1:${proxy.address().port}/${database}`,
    setOpen(open) {
      isOpen = open;
      if (!open) for (const link of links) link.destroy();
    },
  };
}
