import { randomUUID } from "node:crypto";
import { makePhoto } from "./photos";

/** Calls the API as any program would. Answers are `{ status, data, meta, error }`. */
export function apiClient(url, accessToken) {
  async function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/v1${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, ...(await response.json()) };
  }
  return {
    send,
    get: (path) => send("GET", path),
    post: (path, body) => send("POST", path, body),
    put: (path, body) => send("PUT", path, body),
    patch: (path, body) => send("PATCH", path, body),
    delete: (path) => send("DELETE", path),
    upload(bytes, fileName = "photo.jpg") {
      const form = new FormData();
      form.set("file", new Blob([bytes]), fileName);
      return send("POST", "/media/upload", form);
    },
    /** Every item of a paged list. */
    async getAll(path) {
      const items = [];
      for (let query = ""; ;) {
        const answer = await send("GET", path + query);
        items.push(...dataOf(answer));
        if (!answer.meta.nextCursor) return items;
        query = `${path.includes("?") ? "&" : "?"}cursor=${answer.meta.nextCursor}`;
      }
    },
  };
}

/** For a test's set-up, where a refusal should stop everything. */
export function dataOf({ status, data, error }) {
  if (error) throw new Error(`${status} ${error.code}: ${error.message}`);
  return data;
}

export async function signUpMember(url, displayName = "Test Traveller") {
  const login = { email: `${randomUUID()}@example.com`, password: "a long enough password" };
  const { accessToken, refreshToken, user } = dataOf(
    await apiClient(url).post("/auth/signup", { ...login, displayName }),
  );
  const client = apiClient(url, accessToken);

  /** Uploads a photo, and gives the item that a post would carry. */
  async function photoItem({ bytes, ...fields } = {}) {
    const { storageKey } = dataOf(
      await client.upload(bytes ?? (await makePhoto({ width: 120, height: 90 }))),
    );
    return {
      id: randomUUID(),
      type: "photo",
      takenAt: "2026-04-03T10:00:00+09:00",
      storageKey,
      ...fields,
    };
  }
  async function newPost(fields = {}) {
    return {
      id: randomUUID(),
      caption: "",
      visibility: "public",
      ...fields,
      media: fields.media ?? [await photoItem()],
    };
  }
  const publish = async (fields) => dataOf(await client.post("/posts", await newPost(fields)));

  return {
    ...client,
    ...login,
    id: user.id,
    displayName,
    user,
    accessToken,
    refreshToken,
    photoItem,
    newPost,
    publish,
  };
}
