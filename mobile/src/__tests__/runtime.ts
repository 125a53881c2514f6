import { request } from "node:http";
import { text } from "node:stream/consumers";
import { phone } from "./phone";

// What Node has and Hermes hasn't.
for (const [owner, ...names] of [
  [globalThis, "crypto"],
  [Array.prototype, "toSorted"],
  [Intl, "DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
])
  for (const name of names) delete owner[name];

/** Jest replaces React Native's networking with nothing, so this reaches the test server. */
export function exchange(url, { body, ...options } = {}) {
  return new Promise((resolve, reject) => {
    phone.requested.add(new URL(url).origin);
    if (!phone.online || !url.startsWith(`${process.env.EXPO_PUBLIC_API_URL}/`))
      throw new Error("Network request failed");
    request(url, { ...options, agent: false }, (reply) => resolve(text(reply)))
      .on("error", reject)
      .end(body);
  });
}

export async function fetch(url) {
  // CanvasKit, which draws in place of the phone's Skia, fetches its files.
  if (url.startsWith("file:")) return new (require("expo-file-system").File)(url);
  const body = await exchange(url);
  return { json: async () => JSON.parse(body) };
}

globalThis.XMLHttpRequest = class {
  headers = {};
  onloadend = null;
  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name] = value);
  send = (body) =>
    exchange(this.url, { method: this.method, headers: this.headers, body }).then(
      (responseText) => Object.assign(this, { status: 200, responseText }).onloadend(),
      (error) => this.onerror(error),
    );
};

const { setTimeout, setInterval } = globalThis;

/** Gives a function that stops every timer set from now on, as killing an app does. */
export function trackTimers() {
  const timers = [];
  const tracked =
    (start) =>
    (...given) =>
      timers[timers.push(start(...given).unref()) - 1];
  Object.assign(globalThis, { setTimeout: tracked(setTimeout), setInterval: tracked(setInterval) });
  timers.push(setInterval(() => "keeps Node running", 60_000));
  return () => timers.forEach((timer) => clearTimeout(timer));
}
