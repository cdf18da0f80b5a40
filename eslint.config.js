const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{js,jsx}", "test/**"];

// A layer imports only from its own row and the rows below it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["context"],
  ["stores"],
  ["storage", "rendering"],
  ["utils"],
].map((directories) => directories.map((directory) => `./app/${directory}`));

const DEVICE_MODULES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "expo-asset",
  "expo-audio",
  "expo-camera",
  "expo-constants",
  "expo-crypto",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-keep-awake",
  "expo-mail-composer",
  "expo-media-library",
  "expo-sensors",
  "expo-sharing",
  "expo-speech",
  "expo-splash-screen",
  "expo-system-ui",
  "expo-video",
];

const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "coverage", "test-results"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/default": "error",
      "import/named": "error",
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["*.config.js", "**/*.mjs", "dev/*.config.js", "plugins/**", "server/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["index.js", "app/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./app", "./index.js"], from: ["./dev", "./test"] },
            { target: LAYERS.flat(), from: "./app/services" },
            { target: "./app/services", from: LAYERS.slice(0, -1).flat() },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1).flat(),
            })),
          ],
        },
      ],
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage"],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Intl", property: "ListFormat", message: HERMES_MESSAGE },
        { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
        { object: "Intl", property: "RelativeTimeFormat", message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        {
          // Iterator helpers, such as map.values().filter(predicate).
          selector:
            "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ["app/**"],
    ignores: ["app/services/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: DEVICE_MODULES, message: "Use an adapter in app/services." }] },
      ],
    },
  },
]);
