import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

/**
 * A loopback proxy in front of a test's server. `network.fateOf(request)` decides what becomes of
 * each request: "arrives", "lost", "reply lost", "repeated", "500", "500 after" or "hotel page".
 */
export async function startBadNetwork(serverUrl) {
  const underWay = new Set();

  async function carry(request, response) {
    const body = await buffer(request);
    const { method, url, headers } = request;
    const fate = network.fateOf({ method, url });
    network.requests.push(`${method} ${url}`);

    async function forward() {
      const kept = Object.entries(headers).filter(([name]) =>
        ["authorization", "content-type"].includes(name),
      );
      const answer = await fetch(serverUrl + url, {
        method,
        headers: kept,
        body: body.length > 0 ? body : undefined,
      });
      return { status: answer.status, text: await answer.text() };
    }
    const copies = { lost: 0, 500: 0, "hotel page": 0, repeated: 2 }[fate] ?? 1;
    const [answer] = await Promise.all(Array.from({ length: copies }, forward));

    if (fate.endsWith("lost")) response.destroy();
    else if (fate === "hotel page") response.end("<h1>Welcome, guest</h1>");
    else if (fate.startsWith("500"))
      response.writeHead(500).end(
        JSON.stringify({
          error: { code: "internal", message: "Oops." },
          meta: { requestId: "1" },
        }),
      );
    else response.writeHead(answer.status).end(answer.text);
  }

  const proxy = createServer((request, response) => {
    const carried = carry(request, response)
      .catch(() => response.destroy())
      .finally(() => underWay.delete(carried));
    underWay.add(carried);
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  const network = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    fateOf: () => "arrives",
    requests: [],
    async cutConnections() {
      proxy.closeAllConnections();
      await Promise.all(underWay);
    },
    async close() {
      proxy.close();
      await network.cutConnections();
    },
  };
  return network;
}
