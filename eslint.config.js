const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

/** Layers of `src/`, outermost first. A directory imports only from its own and later layers. */
const LAYERS = [
  ["routes"],
  ["pages"],
  ["auth"],
  ["services", "redux"],
  ["components"],
  ["feedback", "hooks", "api"],
  ["domain", "theme", "utils"],
];

/** `api/generated` belongs to no layer, so every directory may use its types. */
const toPaths = (directories) =>
  directories.map((directory) => (directory === "api" ? "./src/api/*" : `./src/${directory}/**`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: "Imports point from outer to inner layers; see docs/architecture.md.",
}));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "server/", "src/api/generated/"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc covers this rule, which parses every imported package.
      "import/namespace": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "parent", "sibling"],
          "newlines-between": "never",
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: [...toPaths(LAYERS.flat()), "./App.tsx"],
              from: "./src/infrastructure",
              message: "Only entry points import native implementations.",
            },
            {
              target: ["./src", "./App.tsx", "./index.ts"],
              from: ["./dev", "./tests"],
              message: "Production code imports nothing from dev/ or tests/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.test.ts", "**/*.test.tsx"],
    rules: { "import/no-restricted-paths": "off" },
  },
]);
