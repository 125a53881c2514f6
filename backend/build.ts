import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import { WEB_APP_DIR } from "./src/folders";

/** These load files of their own, or share `pg`. The rest are thousands of modules, which cost memory one by one. */
const UNBUNDLED = ["@node-rs/argon2", "graphile-worker", "pg", "pino", "sharp"];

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
  minifyWhitespace: true,
  lineLimit: 200,
  external: UNBUNDLED,
  // The CommonJS libraries among them call `require`.
  banner: {
    js: 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);',
  },
});

const webFiles = await readdir(WEB_APP_DIR, { recursive: true });
await Promise.all(
  webFiles
    .filter((name) => /\.(js|wasm|ttf)$/.test(name))
    .map((name) => precompress(join(WEB_APP_DIR, name))),
);
