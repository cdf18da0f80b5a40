import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

export const PROJECT_ROOT = join(__dirname, "../..");

async function runJsonCommand(executable, args) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...args, "--json"],
    { cwd: PROJECT_ROOT, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  return JSON.parse(stdout);
}

/** Returns the native files, by platform, as `expo prebuild` would write them. */
export async function introspectNativeFiles() {
  const config = await runJsonCommand("cli", ["config", "--type", "introspect"]);
  return config._internal.modResults;
}

/** Returns what autolinking passes to the build for `platform`, "android" or "ios". */
export function resolveExpoModules(platform) {
  return runJsonCommand("autolinking", ["resolve", "--platform", platform]);
}

/** Returns `{ name, directory }` for each package that links native code on `platform`. */
export async function listNativePackages(platform) {
  const [expoModules, { dependencies }] = await Promise.all([
    runJsonCommand("autolinking", ["search", "--platform", platform]),
    runJsonCommand("autolinking", ["react-native-config", "--platform", platform]),
  ]);
  return [
    ...Object.values(expoModules).map(({ name, path }) => ({ name, directory: path })),
    ...Object.values(dependencies).map(({ name, root }) => ({ name, directory: root })),
  ];
}
