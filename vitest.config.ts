import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  // `@/` means backend/src or mobile/src, by the importing file's own tsconfig.
  resolve: { tsconfigPaths: true },
  test: {
    include: ["**/*.test.ts"],
    exclude: ["**/node_modules/**", "**/*.phone.test.*"],
    // Each file has a server with its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
