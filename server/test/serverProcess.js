import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

const ENTRY_PATH = join(import.meta.dirname, "../index.js");

/** Runs the server's entry point on a free port, with `env` as its whole environment. */
export function spawnServer(env) {
  const child = spawn(process.execPath, [ENTRY_PATH], { env: { PORT: "0", ...env } });

  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  const firstOutput = once(child.stdout, "data");
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, output }));

  return {
    async waitForUrl() {
      await Promise.race([firstOutput, exit]);
      const match = output.match(/listening on (\S+)/);
      if (!match) throw new Error(`waitForUrl: expected a URL in the output "${output}"`);
      return match[1];
    },
    waitForExit: () => exit,
    stop() {
      child.kill("SIGTERM");
      return exit;
    },
  };
}
