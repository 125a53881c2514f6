import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

const folder = resolve(process.env.INIT_CWD ?? ".", process.argv[2] ?? "");
if (!existsSync(join(folder, "expected.json"))) {
  console.error("Give a folder that holds expected.json: npm run test:files -- DIR");
  process.exit(1);
}

const { status } = spawnSync(
  "npm run build -w atlas -w mobile && playwright test -c test --project files",
  {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, CAMERA_FILES_DIR: folder },
  },
);
process.exit(status ?? 1);
