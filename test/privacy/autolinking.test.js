import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MEDIA_DIRECTORY } from "../../app/storage/mediaFiles";
import ALLOWED_NATIVE_PACKAGES from "./allowedNativePackages.json";
import { listNativePackages, PROJECT_ROOT, resolveExpoModules } from "./expoCli";

const MODULES_DIRECTORY = join(PROJECT_ROOT, "modules");
const LOCAL_MODULE_NAMES = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

// Add a package to the list only if it has no advertising, analytics or requests of its own.
test.each(["android", "ios"])("%s links only allowed native packages", async (platform) => {
  const allowedNames = [...ALLOWED_NATIVE_PACKAGES, ...LOCAL_MODULE_NAMES];

  const packages = await listNativePackages(platform);

  expect(packages.filter(({ name }) => !allowedNames.includes(name))).toEqual([]);
});

test.each(["android", "ios"])(
  "%s links every local module with sources for it",
  async (platform) => {
    const expectedNames = LOCAL_MODULE_NAMES.filter((name) =>
      readdirSync(join(MODULES_DIRECTORY, name)).includes(platform),
    );

    const { modules } = await resolveExpoModules(platform);

    expect(modules.map(({ packageName }) => packageName)).toEqual(
      expect.arrayContaining(expectedNames),
    );
  },
);

test("iOS registers the backup exclusion as an app delegate subscriber", async () => {
  const { modules } = await resolveExpoModules("ios");

  const subscribers = modules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers);
  expect(subscribers).toContain("BackupExclusionSubscriber");
});

test("the backup exclusion names the directory that holds the media", () => {
  const path = join(MODULES_DIRECTORY, "backup-exclusion/ios/BackupExclusionSubscriber.swift");

  expect(readFileSync(path, "utf8")).toContain(`appendingPathComponent("${MEDIA_DIRECTORY}"`);
});

test("Android builds expo-camera from source, since its prebuilt library links ML Kit", async () => {
  const { configuration } = await resolveExpoModules("android");

  expect(configuration.buildFromSource).toContain("expo-camera");
});
