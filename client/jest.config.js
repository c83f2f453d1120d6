const { availableParallelism } = require("node:os");

// Packages that ship only as modules or as untransformed source.
const transformed = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "react-redux",
  "@reduxjs",
  "immer",
  "@noble",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${transformed.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 120_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
