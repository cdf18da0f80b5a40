import { existsSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // Each browser context would render these hidden pages, at a cost of 1 s of CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This list replaces Playwright's own, so it repeats the entries that stop background requests.
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
];

const CHROMIUM_ARGUMENTS = [
  // The page is composited in software. Only Skia's WebGL runs on the slower SwiftShader emulator.
  "--disable-gpu",
  "--enable-unsafe-swiftshader",
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

const port = process.env.PORT ?? "8090";
const runningServerUrl = process.env.PREVIEW_URL;

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

const exportServer = {
  command: `npm run build:preview && npx sirv dev/dist --quiet --etag --port ${port}`,
  cwd: ROOT_DIRECTORY,
  url: `http://localhost:${port}`,
  timeout: 600_000,
};

/** The Playwright settings that the end-to-end tests, screenshots and benchmarks share. */
export const baseConfig = {
  testMatch: "*.spec.js",
  outputDir: path.join(ROOT_DIRECTORY, "test-results"),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // A test spends much of its time waiting, so three workers suit two cores too.
  workers: 3,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  webServer: runningServerUrl ? undefined : exportServer,
  use: {
    baseURL: runningServerUrl ?? exportServer.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Keeps the compiled bundle between tests. Playwright still clears the stored data.
    reuseContext: true,
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
};
