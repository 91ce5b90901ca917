const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];
const TOOLING_FILES = ["**/dev/**", "**/bench/**", "**/*.config.{js,ts}"];

// Each layer may import the layers after it, never those before it.
const APP_LAYERS = [
  ["app"],
  ["components"],
  ["hooks", "contexts"],
  ["store"],
  ["lib/services"],
  ["lib/api", "lib/db"],
  ["lib/device", "lib/i18n", "lib/geo", "constants"],
  ["packages"],
];
const APP_DIRECTORIES = APP_LAYERS.flat().filter((directory) => directory !== "packages");

const DIRECTION_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1).flat() })),
  { target: [...APP_LAYERS.flat(), "index.ts", "dev", "e2e"], from: "server" },
  { target: "server", from: [...APP_DIRECTORIES, "dev", "website"] },
  { target: "website", from: [...APP_DIRECTORIES, "locales", "dev", "server"] },
  { target: [...APP_LAYERS.flat(), "index.ts"], from: "website" },
];
const SHIPPED_CODE_ZONE = {
  target: ".",
  from: ["dev", "test", "e2e", "bench", "server/dev", "server/test", "server/bench"],
  message: "Shipped code must not import development or test code.",
};

// The compiler's `lib` declares these, but neither Hermes 250829098 nor a polyfill in the bundle provides them.
const HERMES_MESSAGE = "It is missing or incomplete on a phone, where the app runs on Hermes.";
const UNSUPPORTED_GLOBALS = [
  "Atomics",
  "Buffer",
  "crypto",
  "document",
  "FinalizationRegistry",
  "localStorage",
  "SharedArrayBuffer",
  "WebAssembly",
];
const UNSUPPORTED_PROPERTIES = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { property: "formatRange" },
  { property: "formatRangeToParts" },
  // On iOS, `Intl.NumberFormat`'s aborts the process.
  { property: "formatToParts" },
  { object: "AbortSignal", property: "abort" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/migrations/", ".expo/", "packages/api-types/index.d.ts", "test-results/"]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: DIRECTION_ZONES }],
      // The compiler checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...DIRECTION_ZONES, SHIPPED_CODE_ZONE] },
      ],
    },
  },
  {
    files: ["website/**"],
    settings: { "import/resolver": { typescript: { project: "website/tsconfig.json" } } },
  },
  { files: ["*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["**/*.{ts,tsx}"], extends: [typescriptEslint.configs.strict] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "**/*.config.ts"],
    extends: [typescriptEslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["app/**/*.tsx", "components/**/*.tsx"],
    ignores: TEST_FILES,
    extends: [i18next.configs["flat/recommended"]],
  },
  {
    files: ["index.ts", ...APP_DIRECTORIES.map((directory) => `${directory}/**`), "packages/*/src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...UNSUPPORTED_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["lib/{services,api,db}/**", "store/**", "packages/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
]);
