/** Name prefixes of the packages that publish ES modules, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify",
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
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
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
  // React Native loads modules lazily, so with an empty cache the first test also transpiles them.
  testTimeout: 120_000,
};
