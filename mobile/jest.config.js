const BABEL = {
  presets: ["babel-preset-expo"],
  plugins: [require.resolve("./src/__tests__/import-as-require")],
};
const WHOLE_APP = "<rootDir>/src/__tests__/";

const on = (platform) => ({
  preset: "jest-expo",
  haste: { defaultPlatform: platform, platforms: [platform, "native"] },
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { ...BABEL, caller: { name: "metro", bundler: "jest", platform } },
    ],
    "\\.mjs$": ["babel-jest", BABEL],
  },
  // These packages ship ES modules.
  transformIgnorePatterns: [
    "/node_modules/(?!.*(react-native|expo|@shopify|standard-navigation|uuid|axios|mediabunny|@mapbox|pbf|supercluster|kdbush|quick-lru|color))",
  ],
});

module.exports = {
  // With a cold cache, the first test compiles the whole app.
  testTimeout: 600_000,
  projects: [
    {
      ...on("ios"),
      displayName: "parts",
      testMatch: ["**/*.phone.test.{ts,tsx}"],
      testPathIgnorePatterns: ["/node_modules/", WHOLE_APP],
    },
    ...["ios", "android"].map((platform) => ({
      ...on(platform),
      displayName: platform,
      testMatch: [`${WHOLE_APP}*.phone.test.{ts,tsx}`],
      testEnvironment: "@shopify/react-native-skia/jestEnv.js",
      testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
      globalSetup: `${WHOLE_APP}start-server.js`,
    })),
  ],
};
