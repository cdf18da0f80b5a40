const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Sets the size limit of AsyncStorage on Android. Edit recipes can exceed the default of 6 MB. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return modConfig;
  });
};
