const { fork } = require("node:child_process");
const { once } = require("node:events");
const { resolve } = require("node:path");

module.exports = async ({ rootDir }) => {
  const cwd = resolve(rootDir, "..");
  const server = fork("test/support/phone-server.ts", { cwd, execArgv: ["--import", "tsx"] });
  const [world] = await Promise.race([once(server, "message"), once(server, "exit")]);
  if (!world?.url) throw new Error(`The server didn't start: ${world?.failure ?? world}`);
  server.unref();
  server.channel.unref();
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: world.url, WORLD: JSON.stringify(world) });
};
