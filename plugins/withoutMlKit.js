const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const METADATA_NAME = "com.google.mlkit.vision.DEPENDENCIES";

/**
 * Removes expo-camera's manifest entry that makes Google Play download ML Kit's barcode scanner.
 * `barcodeScannerEnabled` in app.json and `buildFromSource` in package.json remove the library.
 */
module.exports = function withoutMlKit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    const otherEntries = (application["meta-data"] ?? []).filter(
      (entry) => entry.$["android:name"] !== METADATA_NAME,
    );
    const removalEntry = { $: { "android:name": METADATA_NAME, "tools:node": "remove" } };

    application["meta-data"] = [...otherEntries, removalEntry];
    return modConfig;
  });
};
