import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Playwright's launch options for the system's own Chromium. */
export function chromiumOptions(...extraArgs: string[]): {
  executablePath: string;
  args: string[];
} {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    console.error("Chromium wasn't found. Install it, or point CHROMIUM_PATH to it.");
    process.exit(1);
  }
  return { executablePath, args: ["--disable-background-networking", ...extraArgs] };
}
