import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { PROJECT_ROOT } from "./expoCli";

const NETWORK_PATTERNS = [
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon)\b/,
  /@react-native-community\/netinfo/,
  // Transfers in expo-file-system. An Asset's downloadAsync() has no URL: it copies a bundled file.
  /(download|upload)(File)?(Async|Task|Resumable)(?!\(\))|\.upload\(/i,
  // Swift and Kotlin.
  /URLSession|NWConnection|java\.net\.|okhttp/,
  // An image, video or font component loads any URL that it is given.
  /["'`](https?|wss?):\/\//,
];

function listSourcePaths(directory) {
  return readdirSync(join(PROJECT_ROOT, directory), { recursive: true })
    .filter((path) => /\.(jsx?|json|swift|kt)$/.test(path) && !path.includes(".test."))
    .map((path) => join(directory, path));
}

function hasNetworkAccess(path) {
  const source = readFileSync(join(PROJECT_ROOT, path), "utf8");
  return NETWORK_PATTERNS.some((pattern) => pattern.test(source));
}

test("only the usage client refers to a network API or a remote URL", () => {
  const sourcePaths = ["index.js", ...listSourcePaths("app"), ...listSourcePaths("modules")];

  expect(sourcePaths.filter(hasNetworkAccess)).toEqual([join("app", "services", "usageClient.js")]);
});
