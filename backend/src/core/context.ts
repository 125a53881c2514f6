import type { Logger } from "pino";
import type { Size } from "@wayflag/contract/media";
import type { Database } from "./database";
import type { Mailer } from "./mail";
import type { Settings } from "./settings";
import type { Sockets } from "./sockets";
import type { Storage } from "./storage";

export interface Picture extends Size {
  thumbhash: string;
}

/** Writes the served copies of the picture at `path` into `folder`. */
export type RenderPhoto = (path: string, folder: string) => Promise<Picture>;

/** What services work with. An entry point builds the parts and hands them in. */
export interface Context {
  settings: Settings;
  db: Database;
  storage: Storage;
  renderPhoto: RenderPhoto;
  mailer: Mailer;
  sockets: Sockets;
  log: Logger;
}

export interface Viewer {
  memberId: string;
  sessionId: string;
}

/** Who an answer is for. A guest has no `viewer`. */
export interface Reader {
  viewer: Viewer | null;
  /** The scheme and host that were called, for the URLs in the answer. */
  origin: string;
}

export interface Caller extends Reader {
  viewer: Viewer;
}
