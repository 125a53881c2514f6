module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.phone.test.{ts,tsx}"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.mjs$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  // These packages ship ES modules.
  transformIgnorePatterns: [
    "/node_modules/(?!.*(react-native|expo|@shopify|standard-navigation|uuid|axios))",
  ],
  testTimeout: 120_000,
};
