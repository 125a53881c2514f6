import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

/** From the top down. A domain imports only from rows below its own. */
const BACKEND_ROWS = [
  ["account", "moderation"],
  ["messages", "travelogues", "nearby", "footprints"],
  ["posts"],
  ["auth"],
  ["members"],
  ["media", "places"],
];
const MOBILE_ROWS = [
  ["profile", "settings"],
  ["feed", "nearby", "footprints", "travelogues", "messages"],
  ["compose"],
  ["posts", "camera", "editor", "library"],
  ["drafts", "places", "safety"],
  ["auth"],
];

const TESTS = ["**/__tests__/**", "test/**"];
const SHIPPED = ["{contract,backend,mobile}/src/**/*.{ts,tsx}"];

function layers(root, rows) {
  return rows.flatMap((row, depth) =>
    row
      .map((name) => ({
        target: `${root}/${name}`,
        from: rows
          .slice(0, depth + 1)
          .flat()
          .filter((other) => other !== name)
          .map((other) => `${root}/${other}`),
        message: `${name} may import only from the layers below it (docs/architecture.md).`,
      }))
      .filter(({ from }) => from.length > 0),
  );
}

const resolver = (project) => ({ "import/resolver": { typescript: { project } } });

const LUCIDE_BARREL = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import each icon from lucide-react-native/icons/<name>: the barrel adds 237 kB.",
};

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".data", "test-results", "mobile/{ios,android}"]),
  expo,
  {
    settings: resolver("tsconfig.json"),
    rules: {
      // TypeScript checks these, and far faster.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["mobile/**"], settings: resolver("mobile/tsconfig.json") },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TESTS, "*.config.ts"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    // These tests restart the app, and so load each module anew.
    files: ["mobile/src/__tests__/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layers(".", [
              ["test", "bench"],
              ["dev"],
              ["backend", "mobile", "atlas"],
              ["contract"],
            ]),
            ...layers("backend/src", [["modules"], ["http"], ["core"]]),
            ...layers("backend/src/modules", BACKEND_ROWS),
            ...layers("mobile/src", [
              ["app"],
              ["features"],
              ["canvas"],
              ["components"],
              ["lib"],
              ["constants"],
            ]),
            ...layers("mobile/src/features", MOBILE_ROWS),
          ],
        },
      ],
    },
  },
  {
    files: ["backend/src/modules/**/routes.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { group: ["drizzle-orm", "pg", "**/models"], message: "Routes hold HTTP only." },
          ],
        },
      ],
    },
  },
  {
    files: ["mobile/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [LUCIDE_BARREL],
          patterns: [
            {
              group: [
                "@shopify/react-native-skia",
                "react-native-gesture-handler",
                "react-native-reanimated*",
                "@/canvas/chunk",
                "@/canvas/skia",
                "@/canvas/viewer",
              ],
              allowTypeImports: true,
              message:
                "This loads lazily, and Skia only after CanvasKit. Reach it through @/canvas.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["mobile/src/canvas/{skia,viewer}/**", "mobile/src/canvas/canvaskit.web.ts"],
    rules: { "no-restricted-imports": ["error", { paths: [LUCIDE_BARREL] }] },
  },
);
