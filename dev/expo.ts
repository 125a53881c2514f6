import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";

const MOBILE_DIR = fileURLToPath(new URL("../mobile", import.meta.url));

export const EXPO_PORT = Number(process.env.EXPO_PORT || 8081);

/** Containers, virtual machines and VPNs, whose addresses a phone can't reach. */
const VIRTUAL_ADAPTER =
  /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vm|u?tun|tap|wg|tailscale|zt)/i;

/** Where a phone on the same network reaches this computer. Expo's own setting overrides the guess. */
export function lanAddress(): string {
  const physical = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_ADAPTER.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? physical?.address ?? "localhost";
}

export function startExpo(apiPort: number): { close(): Promise<void> } {
  execFileSync("npm", ["run", "--silent", "canvaskit"], { cwd: MOBILE_DIR, shell: true });
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const expo = spawn(
    process.execPath,
    [cli, "start", "--dev-client", "--port", String(EXPO_PORT)],
    {
      cwd: MOBILE_DIR,
      stdio: "inherit",
      env: {
        EXPO_PUBLIC_API_URL: `http://${lanAddress()}:${apiPort}`,
        EXPO_PUBLIC_WEB_API_URL: `http://localhost:${apiPort}`,
        // Expo's hosted services have no part in Wayflag.
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...process.env,
      },
    },
  );
  const exited = once(expo, "exit");
  // Expo takes over the keyboard, so Ctrl+C reaches it alone.
  void exited.then(() => process.kill(process.pid, "SIGTERM"));
  return {
    async close() {
      expo.kill();
      await exited;
    },
  };
}
