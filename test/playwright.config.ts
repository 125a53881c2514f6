import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "@wayflag/dev/chromium";

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  // Each has a server with its own connections, and PostgreSQL allows 100 by default.
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "journeys", testDir: "journeys" },
    { name: "record-format", testDir: "stored-data" },
    { name: "files", testDir: "files" },
  ],
});
