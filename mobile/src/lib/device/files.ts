import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "./types";

export function openFiles(name: string): FileStore {
  const fileOf = (key: string): File => new File(Paths.document, name, key);
  return {
    async save(key, uri) {
      new Directory(Paths.document, name).create({ idempotent: true });
      await new File(uri).copy(fileOf(key), { overwrite: true });
    },
    uriOf: async (key) => fileOf(key).uri,
    sizeOf: async (key) => fileOf(key).size,
    async remove(key) {
      const file = fileOf(key);
      if (file.exists) file.delete();
    },
  };
}

export function readBytes(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

/** Frees a file that the app made for a moment, such as a resized copy. */
export function releaseTemporary(uri: string): void {
  new File(uri).delete();
}
