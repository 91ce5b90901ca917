const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "react-error-boundary",
  "@shopify/flash-list",
  "@noble",
  "@scure",
  "supercluster",
  "kdbush",
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/jest-setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 120_000,
  // Screens and device code run under both platforms' presets; the rest is the same on both.
  projects: [
    createProject("ios", ["app", "constants", "lib", "locales", "store"]),
    createProject("android", ["app", "lib/device"]),
  ],
};
