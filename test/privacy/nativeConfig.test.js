import { existsSync } from "node:fs";
import { join } from "node:path";
import { XML } from "expo/config-plugins";
import appConfig from "../../app.json";
import { introspectNativeFiles, listNativePackages, PROJECT_ROOT } from "./expoCli";

const ALLOWED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.RECORD_AUDIO",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

let android;
let ios;

beforeAll(async () => {
  ({ android, ios } = await introspectNativeFiles());
});

const getName = (element) => element.$["android:name"];
const isRemoval = (element) => element.$["tools:node"] === "remove";
const getApplication = () => android.manifest.manifest.application[0];
const getGradleProperty = (key) => android.gradleProperties.find((item) => item.key === key)?.value;

function getPermissionElements({ manifest }) {
  return ["uses-permission", "uses-permission-sdk-23"].flatMap((tag) => manifest[tag] ?? []);
}

function getBlockedPermissions() {
  return getPermissionElements(android.manifest).filter(isRemoval).map(getName);
}

async function readDependencyPermissions() {
  const manifestPaths = (await listNativePackages("android"))
    .map(({ directory }) => join(directory, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path));
  const manifests = await Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
  return manifests.flatMap(getPermissionElements).map(getName);
}

describe("Android", () => {
  test("the manifest requests exactly the allowed permissions", () => {
    const requests = getPermissionElements(android.manifest).filter((item) => !isRemoval(item));

    expect(requests.map(getName).sort()).toEqual(ALLOWED_ANDROID_PERMISSIONS);
  });

  test("every permission that a dependency declares is allowed or blocked", async () => {
    const handledPermissions = [...ALLOWED_ANDROID_PERMISSIONS, ...getBlockedPermissions()];

    const declaredPermissions = await readDependencyPermissions();

    expect(declaredPermissions).toContain("android.permission.CAMERA");
    expect(declaredPermissions.filter((name) => !handledPermissions.includes(name))).toEqual([]);
  });

  test("the advertising ID permission is blocked", () => {
    expect(getBlockedPermissions()).toContain("com.google.android.gms.permission.AD_ID");
  });

  test("the manifest disables backup and refers to the data extraction rules", () => {
    expect(getApplication().$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])("%s excludes files and records", async (tag) => {
    const path = join(PROJECT_ROOT, "plugins/dataExtractionRules.xml");
    const { "data-extraction-rules": rules } = await XML.readXMLAsync({ path });

    expect(rules[tag][0].exclude.map((element) => element.$)).toEqual(
      expect.arrayContaining([
        { domain: "file", path: "." },
        { domain: "database", path: "." },
      ]),
    );
  });

  test("the barcode scanner is disabled", () => {
    expect(getGradleProperty("expo.camera.barcode-scanner-enabled")).toBe("false");
  });

  test("the manifest removes ML Kit's download request", () => {
    const removedNames = getApplication()["meta-data"].filter(isRemoval).map(getName);

    expect(removedNames).toContain("com.google.mlkit.vision.DEPENDENCIES");
  });

  test("AsyncStorage is limited to 200 MB", () => {
    expect(getGradleProperty("AsyncStorage_db_size_in_MB")).toBe("200");
  });
});

describe("iOS", () => {
  test("Info.plist has exactly the allowed purpose strings", () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.includes("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      // Added by expo-dev-client, whose build phase removes it from a release build.
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(["UIBackgroundModes", "UIFileSharingEnabled", "LSSupportsOpeningDocumentsInPlace"])(
    "Info.plist does not set %s",
    (key) => {
      expect(ios.infoPlist).not.toHaveProperty(key);
    },
  );

  test("the app has no entitlements", () => {
    expect(ios.entitlements).toEqual({});
  });

  test("the privacy manifest declares no tracking and only unlinked usage data", () => {
    expect(appConfig.expo.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeProductInteraction",
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
        },
      ],
    });
  });
});
