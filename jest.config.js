const { availableParallelism } = require("node:os");

// These need Expo's Babel preset: for Flow, for the constants that it inlines, or for worklets.
const BABEL_PACKAGES = [
  "@expo",
  "@react-native",
  "expo",
  "react-native/",
  "react-native-zoom-toolkit",
];

// These need only JSX, TypeScript or ES modules compiled, which SWC does many times faster.
const SWC_PACKAGES = [
  "@react-navigation",
  "@shopify",
  "p-limit",
  "p-timeout",
  "pretty-bytes",
  "react-error-boundary",
  "react-native-",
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

/** Matches the scripts of each package whose name starts with one of `prefixes`. */
function createPackagePattern(prefixes) {
  return `/node_modules/(${prefixes.join("|")}).*\\.[jt]sx?$`;
}

const sharedConfig = {
  // Reading a global is slow in Jest's sandbox, and the pixel tests call Math for each byte.
  sandboxInjectedGlobals: ["Math"],
  transform: {
    [createPackagePattern(BABEL_PACKAGES)]: ["babel-jest", { caller: METRO_CALLER }],
    [createPackagePattern(SWC_PACKAGES)]: ["@swc/jest", SWC_OPTIONS],
    // The app is compiled as for a phone, with its worklets and the React Compiler.
    "\\.[jt]sx?$": ["babel-jest", { caller: { ...METRO_CALLER, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...BABEL_PACKAGES, ...SWC_PACKAGES].join("|")}))`,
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
      testEnvironment: "<rootDir>/test/setup/skiaEnvironment.js",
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
      ],
    },
  ],
};
