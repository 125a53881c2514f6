import { defineConfig } from "vitest/config";

export default defineConfig({
  // `@/` means backend/src or mobile/src, by the importing file's own tsconfig.
  resolve: { tsconfigPaths: true },
  test: {
    include: ["**/*.test.ts"],
    exclude: ["**/node_modules/**", "**/*.phone.test.*"],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
