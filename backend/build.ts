import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import manifest from "./package.json";
import { WEB_APP_DIR } from "./src/folders";

/** Our own workspaces are TypeScript source. The other two are hundreds of modules, which cost memory one by one. */
const BUNDLED = /^(@wayflag\/.*|drizzle-orm|zod)$/;

/** The server sends these copies as they are, so no request pays for compression. */
async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["src/main.ts", "src/worker.ts", "src/moderator.ts", "src/darkroom.ts"],
  outdir: "dist",
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED.test(name)),
});

const webFiles = await readdir(WEB_APP_DIR, { recursive: true });
await Promise.all(
  webFiles
    .filter((name) => /\.(js|wasm|ttf)$/.test(name))
    .map((name) => precompress(join(WEB_APP_DIR, name))),
);
