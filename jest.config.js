const { availableParallelism } = require("node:os");

/** Name prefixes of the packages that publish ES modules, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "d3-",
  "expo",
  "iconsax-react-nativejs",
  "immer",
  "internmap",
  "its-fine",
  "kdbush",
  "react-error-boundary",
  "react-native",
  "react-redux",
  "standard-navigation",
  "supercluster",
  "victory-native",
];

function createProject(platform, testDirectories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"],
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    testEnvironment: "<rootDir>/tests/support/jest/environment.js",
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jest/setup.ts"],
    moduleNameMapper: {
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      // Skia's CommonJS build saves transpiling several hundred files.
      "^@shopify/react-native-skia/lib/module/mock$":
        "@shopify/react-native-skia/lib/commonjs/mock",
    },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [
    createProject("ios", ["src", "dev", "tests/acceptance"]),
    createProject("android", ["src/infrastructure", "tests/acceptance"]),
  ],
  // Each acceptance file runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // React Native loads modules lazily, so with an empty cache the first test also transpiles them.
  testTimeout: 120_000,
};
