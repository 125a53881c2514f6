import { PATH_FIELD, takesBody } from "@wayflag/contract/endpoint";
import { ERROR_STATUS } from "@wayflag/contract/errors";
import { openSocket } from "@wayflag/test/people";
import { makePhoto } from "@wayflag/test/photos";

export const entranceOf = (name) => name.split(",")[0];

async function emit(server, { accessToken }, event, fields) {
  const answer = await openSocket(server.url, accessToken).then(
    (socket) => socket.emitWithAck(event, fields).finally(() => socket.close()),
    ({ message: code }) => ({ error: { code } }),
  );
  return { status: answer.error ? ERROR_STATUS[answer.error.code] : 200, ...answer };
}

/** Calls a route or sends a socket event, with these fields wherever they belong. */
export async function attempt(server, actor, entrance, fields = {}) {
  const [method, pattern] = entrance.split(" ");
  if (method === "EVENT") return emit(server, actor, pattern, fields);
  if (pattern === "/v1/media/upload") return actor.upload(await makePhoto());

  const hasBody = takesBody({ method });
  const path = pattern.replace(PATH_FIELD, (_, name) =>
    encodeURIComponent(String(fields[name]).toWellFormed()),
  );
  const response = await fetch(
    `${server.url}${path}?${hasBody ? "" : new URLSearchParams(fields)}`,
    {
      method,
      headers: {
        ...(actor.accessToken && { authorization: `Bearer ${actor.accessToken}` }),
        ...(hasBody && { "content-type": "application/json" }),
      },
      body: hasBody ? JSON.stringify(fields) : undefined,
    },
  );
  return { status: response.status, body: await response.text() };
}
