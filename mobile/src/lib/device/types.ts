import type { Size } from "@wayflag/contract/media";

/** Small strings, read and written at once. */
export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface SecretStore {
  read(): string | null;
  write(secret: string): void;
  /** Calls back when another browser tab changes it. */
  watch?(listener: () => void): void;
}

/** JSON records that survive the app being killed. Calls take effect in the order they are made. */
export interface RecordStore {
  all(): Promise<string[]>;
  get(id: string): Promise<string | undefined>;
  set(id: string, json: string): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls back when another browser tab changes a record, until `signal` aborts. */
  watch?(listener: (id: string) => void, signal: AbortSignal): void;
}

/** Files kept under keys. A URI is good only for this run: iOS moves the folder on an update. */
export interface FileStore {
  /** Keeps a copy of the file at `uri`. A key ends in the file's extension. */
  save(key: string, uri: string): Promise<void>;
  keys(): Promise<string[]>;
  uriOf(key: string): Promise<string>;
  sizeOf(key: string): Promise<number>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** A file that may be too large to read whole. */
export interface OpenFile {
  size: number;
  read: (start: number, end: number) => Promise<Uint8Array>;
}

export interface FileTransfer {
  uri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentBytes: number, totalBytes: number) => void;
}

/** Posts a file as the multipart field `file`, and gives the reply's body whatever its status. */
export type SendFile = (transfer: FileTransfer) => Promise<string>;

/** Runs `work` once no other copy of the app is running work of this name. */
export type RunAlone = (
  name: string,
  signal: AbortSignal,
  work: () => Promise<void>,
) => Promise<void>;

export interface ScaledPicture {
  uri: string;
  /** The size of the upright picture before scaling. */
  original: Size;
}
