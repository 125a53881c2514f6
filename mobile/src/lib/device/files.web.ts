import { clear, createStore, del, get, keys, set } from "idb-keyval";
import type { FileStore, OpenFile } from "./types";

let persisting: Promise<boolean> | undefined;

export function openFiles(name: string): FileStore {
  const store = createStore(`wayflag.${name}`, "files");
  const objectUrls = new Map<string, string>();

  async function blobOf(key: string): Promise<Blob> {
    const blob = await get<Blob>(key, store);
    if (!blob) throw new Error(`No file is stored under ${key}`);
    return blob;
  }

  function forgetUrl(key: string): void {
    URL.revokeObjectURL(objectUrls.get(key) ?? "");
    objectUrls.delete(key);
  }

  return {
    async save(key, uri) {
      // Unasked, a browser that is short of space may drop a site's data, unsent shots included.
      persisting ??= navigator.storage?.persist();
      await set(key, await (await fetch(uri)).blob(), store);
      forgetUrl(key);
    },
    keys: () => keys<string>(store),
    async uriOf(key) {
      const blob = await blobOf(key);
      const url = objectUrls.get(key) ?? URL.createObjectURL(blob);
      objectUrls.set(key, url);
      return url;
    },
    sizeOf: async (key) => (await blobOf(key)).size,
    async remove(key) {
      await del(key, store);
      forgetUrl(key);
    },
    clear: () => clear(store),
  };
}

export async function readBytes(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

export async function openFile(uri: string): Promise<OpenFile> {
  const blob = await (await fetch(uri)).blob();
  return {
    size: blob.size,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

export function writeTemporary(name: string, bytes: Uint8Array): string {
  return URL.createObjectURL(new File([bytes.slice()], name));
}

export function releaseTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}
