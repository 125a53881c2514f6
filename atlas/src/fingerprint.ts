import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";

const REPOSITORY = new URL("../../", import.meta.url);

async function filesAt(path: string): Promise<URL[]> {
  const source = new URL(path, REPOSITORY);
  if (!path.endsWith("/")) return [source];
  const entries = await readdir(source, { withFileTypes: true });
  const names = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  return names.sort().map((name) => new URL(name, source));
}

/**
 * Runs `build` unless the stamp file shows that it already ran on these sources and these
 * versions of the data packages. The stamp then serves as the product's version. A source is a
 * path from the repository's root, and a folder's ends in a slash.
 */
export async function buildIfStale(
  stamp: URL,
  sources: string[],
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash("sha256");
  for (const source of ["atlas/package.json", ...sources]) {
    for (const file of await filesAt(source)) hash.update(await readFile(file));
  }
  const fingerprint = hash.digest("hex").slice(0, 16);
  if (fingerprint === (await readFile(stamp, "utf8").catch(() => null))) return;
  await build();
  await writeFile(stamp, fingerprint);
}
