import { randomBytes } from "node:crypto";
import { mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";

/** Longer than the slowest upload or video job. */
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

const removeFolder = (path: string): Promise<void> => rm(path, { recursive: true, force: true });

export function newStorageKey(): string {
  return randomBytes(16).toString("hex");
}

/** The media folder. Each key is a folder of files that appears whole, by one rename. */
export class Storage {
  private readonly root: string;
  private readonly workshops: string;

  constructor(mediaDir: string) {
    this.root = resolve(mediaDir);
    this.workshops = join(this.root, "incoming");
  }

  pathOf(key: string, fileName = ""): string {
    return join(this.root, key.slice(0, 2), key, fileName);
  }

  /** Lends `work` an empty folder, which is gone afterwards unless `work` passed it to `keep`. */
  async inWorkshop<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    const folder = join(this.workshops, newStorageKey());
    await mkdir(folder, { recursive: true });
    try {
      return await work(folder);
    } finally {
      await removeFolder(folder);
    }
  }

  async keep(folder: string, key: string): Promise<void> {
    await mkdir(dirname(this.pathOf(key)), { recursive: true });
    await rename(folder, this.pathOf(key));
  }

  remove(key: string): Promise<void> {
    return removeFolder(this.pathOf(key));
  }

  /** Removes what killed processes left half done. */
  async sweepWorkshops(): Promise<void> {
    await mkdir(this.workshops, { recursive: true });
    for (const name of await readdir(this.workshops)) {
      const folder = join(this.workshops, name);
      const found = await stat(folder).catch(() => null);
      if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await removeFolder(folder);
    }
  }
}
