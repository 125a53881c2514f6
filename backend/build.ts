import { rm } from "node:fs/promises";
import { build } from "esbuild";
import manifest from "./package.json";

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["src/main.ts", "src/moderator.ts"],
  outdir: "dist",
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  sourcemap: true,
  // Our own workspaces are TypeScript source, so they go into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@wayflag/")),
});
