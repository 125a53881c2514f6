import { afterAll } from "vitest";
import { startTestServer } from "./server";

/** A server for one test file. */
export async function suiteServer(options) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
