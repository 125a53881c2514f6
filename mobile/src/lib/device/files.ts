import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileStore, OpenFile } from "./types";

export function openFiles(name: string): FileStore {
  const fileOf = (key: string): File => new File(Paths.document, name, key);
  return {
    async save(key, uri) {
      new Directory(Paths.document, name).create({ idempotent: true });
      await new File(uri).copy(fileOf(key), { overwrite: true });
    },
    async keys() {
      const folder = new Directory(Paths.document, name);
      return folder.exists ? folder.list().map((file) => file.name) : [];
    },
    uriOf: async (key) => fileOf(key).uri,
    sizeOf: async (key) => fileOf(key).size,
    async remove(key) {
      const file = fileOf(key);
      if (file.exists) file.delete();
    },
    async clear() {
      const folder = new Directory(Paths.document, name);
      if (folder.exists) folder.delete();
    },
  };
}

export function readBytes(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

export async function openFile(uri: string): Promise<OpenFile> {
  const file = new File(uri);
  return {
    size: file.size,
    async read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}

export function writeTemporary(name: string, bytes: Uint8Array): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Frees a file that the app made for a moment, such as a resized copy. */
export function releaseTemporary(uri: string): void {
  new File(uri).delete();
}
