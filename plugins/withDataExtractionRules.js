const { cp } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

async function copyRulesResource(modConfig) {
  const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await cp(join(__dirname, "dataExtractionRules.xml"), join(xmlDirectory, `${RESOURCE_NAME}.xml`));
  return modConfig;
}

function setRulesAttribute(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** Excludes app data from device-to-device transfer, which ignores `allowBackup` from Android 12. */
module.exports = function withDataExtractionRules(config) {
  const configWithResource = withDangerousMod(config, ["android", copyRulesResource]);
  return withAndroidManifest(configWithResource, setRulesAttribute);
};
