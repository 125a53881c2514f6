import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";

/**
 * Runs `build` unless the stamp file shows that it already ran on these sources and these
 * versions of the data packages. The stamp then serves as the product's version.
 */
export async function buildIfStale(
  stamp: URL,
  sourceFolders: URL[],
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash("sha256").update(
    await readFile(new URL("../package.json", import.meta.url)),
  );
  for (const folder of sourceFolders) {
    const files = (await readdir(folder, { withFileTypes: true })).filter((entry) =>
      entry.isFile(),
    );
    for (const name of files.map((file) => file.name).sort())
      hash.update(await readFile(new URL(name, folder)));
  }
  const fingerprint = hash.digest("hex").slice(0, 16);
  if (fingerprint === (await readFile(stamp, "utf8").catch(() => null))) return;
  await build();
  await writeFile(stamp, fingerprint);
}
