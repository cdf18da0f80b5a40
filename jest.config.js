const { availableParallelism } = require("node:os");

const TRANSFORMED_PACKAGES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@shopify",
  "expo",
  "p-limit",
  "p-timeout",
  "pretty-bytes",
  "react-error-boundary",
  "react-native",
  "standard-navigation",
  "yocto-queue",
];

// Modules that import neither React Native nor Skia. Their tests skip the preset's start-up cost.
const LOGIC_DIRECTORIES = [
  "<rootDir>/app/storage/",
  "<rootDir>/app/stores/",
  "<rootDir>/app/utils/",
  "<rootDir>/plugins/",
  "<rootDir>/test/faults/",
  "<rootDir>/test/privacy/",
];

const METRO_CALLER = { name: "metro", bundler: "metro", platform: "ios", engine: "hermes" };
const SWC_OPTIONS = {
  jsc: {
    target: "es2022",
    parser: { syntax: "typescript", tsx: true },
    transform: { react: { runtime: "automatic" } },
  },
};

const sharedConfig = {
  // Reading a global is slow in Jest's sandbox, and the pixel tests call Math for each byte.
  sandboxInjectedGlobals: ["Math"],
  transform: {
    // React Native is written in Flow, and Expo's packages need constants that its preset inlines.
    "/node_modules/(@?react-native/|@react-native-|@?expo).+\\.[jt]sx?$": [
      "babel-jest",
      { caller: METRO_CALLER },
    ],
    // SWC compiles the other packages many times faster.
    "/node_modules/.+\\.[jt]sx?$": ["@swc/jest", SWC_OPTIONS],
    // The app is compiled as for a phone, with its worklets and the React Compiler.
    "\\.[jt]sx?$": ["babel-jest", { caller: { ...METRO_CALLER, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

module.exports = {
  // The default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testMatch: LOGIC_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
      setupFilesAfterEnv: ["<rootDir>/test/setup/common.js"],
    },
    {
      ...sharedConfig,
      displayName: "app",
      preset: "jest-expo",
      testEnvironment: "@shopify/react-native-skia/jestEnv.js",
      testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
      testMatch: ["<rootDir>/{app,test}/**/*.test.{js,jsx}"],
      testPathIgnorePatterns: LOGIC_DIRECTORIES,
      transform: {
        ...sharedConfig.transform,
        "/assets/.+\\.(webp|wav)$": "<rootDir>/test/setup/assetTransformer.js",
      },
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: [
        "@shopify/react-native-skia/jestSetup.js",
        "<rootDir>/test/setup/common.js",
        "<rootDir>/test/setup/nativeLibraries.js",
        "<rootDir>/test/setup/canvasKit.js",
      ],
    },
  ],
};
