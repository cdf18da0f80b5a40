import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { startUsageServer } from "./usageServer.mjs";

const port = process.env.PORT ?? "8081";
const expoCliPath = createRequire(import.meta.url).resolve("expo/bin/cli");

const usageServer = await startUsageServer();
console.log(
  usageServer
    ? `Usage server: ${usageServer.url}`
    : "Usage server: not started, because PostgreSQL is unreachable. The app runs without it.",
);
console.log(`Glowbug preview: http://localhost:${port} (the first load compiles the app)`);

const bundler = spawn(
  process.execPath,
  [expoCliPath, "start", import.meta.dirname, "--web", "--port", port],
  {
    stdio: "inherit",
    env: {
      BROWSER: "none",
      EXPO_NO_METRO_LAZY: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_USAGE_URL: usageServer?.url,
      // Skips the download of React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: "1",
      ...process.env,
    },
  },
);

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => bundler.kill(signal));
}

const [exitCode] = await once(bundler, "exit");
await usageServer?.close();
process.exitCode = exitCode ?? 0;
