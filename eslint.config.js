import { readdirSync } from "node:fs";
import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "e2e/**"];

/** A layer imports only the layers after it. */
const APP_LAYERS = [
  "navigation",
  "features",
  "components",
  "platform",
  "core",
  "theme",
];
const FEATURES = readdirSync(new URL("app/src/features", import.meta.url));

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `app/src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map(
      (upperLayer) => `app/src/${upperLayer}`,
    ),
    message: `Imports run down the layers: ${APP_LAYERS.join(", ")}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: [
      "app/src/navigation",
      ...FEATURES.filter((other) => other !== feature).map(
        (other) => `app/src/features/${other}`,
      ),
    ],
    from: `app/src/features/${feature}`,
    except: ["index.ts"],
    message: "Import another feature through its index.ts.",
  })),
  {
    target: ["app/src/navigation", "app/src/features", "app/src/components"],
    from: "app/src/platform",
    message: "Only entry points import platform/.",
  },
  {
    target: ["app", "server", "domain"],
    from: ["dev", "e2e", "bench"],
    message: "Product source must build without dev tooling.",
  },
  { target: ["domain", "server"], from: "app" },
  { target: ["domain", "app"], from: "server" },
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const MISSING_INTL_APIS = [
  "PluralRules",
  "DisplayNames",
  "RelativeTimeFormat",
  "ListFormat",
  "Locale",
  "Segmenter",
  "supportedValuesOf",
];
const MISSING_METHODS = ["formatToParts", "toSorted", "groupBy"];
const MISSING_GLOBALS = ["structuredClone", "TextDecoder"];

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.cache",
    ".dev-data",
    "test-results",
    "app/android",
    "app/ios",
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.cjs"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-duplicates": "error",
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ["app/**/*.{ts,tsx}", "dev/**/*.tsx"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["app/src/**", "domain/**"],
    ignores: [...TEST_FILES, "app/src/platform/browser/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_INTL_APIS.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
        ...MISSING_METHODS.map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "lucide-react-native",
          allowTypeImports: true,
          message: "Import icons singly: the root module adds 2.2 MB.",
        },
        {
          name: "date-fns",
          message: "Import functions singly: Metro does not tree-shake.",
        },
        {
          name: "react-native",
          importNames: ["Alert"],
          message: "Alert does nothing in a browser: use requestConfirmation.",
        },
      ],
    },
  },
);
