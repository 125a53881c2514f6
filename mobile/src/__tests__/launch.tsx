import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import { format } from "node:util";
import { phone, resetPhone } from "./phone";
import { exchange, fetch, trackTimers } from "./runtime";

/** What test/support/phone-server.ts made. */
export const world = JSON.parse(process.env.WORLD);

// The library is loaded anew inside each test, where it can't add hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

let kill;
let errors;

beforeEach(() => {
  resetPhone();
  errors = [];
  jest.spyOn(console, "error").mockImplementation((...parts) => errors.push(format(...parts)));
});

afterEach(() => {
  kill?.();
  expect(errors).toEqual([]);
});

/** The system's uploader. */
function createUploadTask(url, options) {
  const uploadAsync = async () => {
    phone.uploads.push(options);
    const opening = `--part\r\nContent-Disposition: form-data; name="${options.fieldName}"; filename="${this.name}"\r\n\r\n`;
    const parts = [opening, await this.bytes(), "\r\n--part--\r\n"];
    const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
    options.onProgress({ bytesSent: body.length / 2, totalBytes: body.length });
    const headers = { ...options.headers, "content-type": "multipart/form-data; boundary=part" };
    return { body: await exchange(url, { method: "POST", headers, body }) };
  };
  return { uploadAsync, release() {} };
}

/** A browser shows such text, and a phone refuses it. */
function looseText({ type, children }) {
  if (/Text|TSpan/.test(type)) return [];
  return (children ?? []).flatMap((child) => (child.type ? looseText(child) : child));
}

/** Starts the real app afresh on `phone`, and ends the run before it. */
export function launch(location = "/") {
  kill?.();
  jest.resetModules();
  const stopTimers = trackTimers();
  const library = require("expo-router/testing-library");
  const { ExpoRoot, router } = require("expo-router");
  const { act, configure, fireEvent, getMockContext, render, waitFor } = library;
  configure({ asyncUtilTimeout: 120_000 });
  Object.assign(require("expo-file-system").File.prototype, { createUploadTask });
  // Loading Expo has just put its own native one there.
  globalThis.fetch = fetch;

  // Not renderRouter, whose fake timers can't wait for a real server.
  const context = getMockContext("src/app");
  const screen = render(require("react").createElement(ExpoRoot, { context, location }));
  const { useCurrentSpace } = require("@/lib/space/current-space");
  kill = () => {
    screen.unmount();
    useCurrentSpace.getState()?.close();
    stopTimers();
    kill = undefined;
  };

  const shown = () => screen.queryAllByText(/./).map(({ children }) => children.join(""));
  const measured = new WeakSet();
  function layOut() {
    const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 900 } };
    for (const view of screen.UNSAFE_root.findAll(({ props }) => props.onLayout))
      if (view.type === "View" && !measured.has(view) && measured.add(view))
        view.props.onLayout({ nativeEvent, persist() {} });
  }
  /** Waits for a text or a label. */
  async function see(words) {
    await waitFor(
      () => {
        layOut();
        const found = [...screen.queryAllByText(words), ...screen.queryAllByLabelText(words)];
        if (found.length === 0) throw new Error(`${words} isn't on the screen`);
      },
      { onTimeout: ({ message }) => new Error(`${message}, which shows: ${shown()}`) },
    );
    expect([screen.toJSON()].flat().flatMap(looseText)).toEqual([]);
  }
  /** Of two with one name, the later is in front. */
  async function press(name, role = "button") {
    fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1), {
      nativeEvent: {},
    });
  }
  async function fill(fields) {
    for (const [label, text] of Object.entries(fields))
      fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  const signedIn = () =>
    waitFor(() => expect(screen.queryAllByLabelText("Password").length).toBe(0));

  return {
    screen,
    act,
    waitFor,
    see,
    press,
    fill,
    go: (path) => act(() => router.navigate(path)),
    async signIn({ email, password }) {
      await press("Sign in");
      await fill({ Email: email, Password: password });
      await press("Sign in");
      await signedIn();
    },
    async signUp() {
      await press("Sign in");
      await press("New here? Sign up");
      await fill({ Name: "Noa", Email: `${randomUUID()}@example.com`, Password: "long enough" });
      await press("Create account");
      await signedIn();
    },
  };
}
