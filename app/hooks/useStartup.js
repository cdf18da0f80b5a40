import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useServices, useSettingsStore } from "../context/AppContext";
import { checkSchemaVersion } from "../storage/schemaVersion";
import { fonts } from "../theme";

const FONT_ASSETS = {
  ...Ionicons.font,
  [fonts.display]: require("../../assets/fonts/Fredoka-SemiBold.ttf"),
  [fonts.body]: require("../../assets/fonts/Nunito-SemiBold.ttf"),
  [fonts.bodyStrong]: require("../../assets/fonts/Nunito-ExtraBold.ttf"),
};

/**
 * Loads only what the first screen needs, behind the splash screen: fonts, the schema version and
 * the settings. Returns "loading", "ready" or "newerData".
 */
export function useStartup() {
  const { keyValueStore, system } = useServices();
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [dataStatus, setDataStatus] = useState("loading");
  const status = areFontsLoaded || fontError ? dataStatus : "loading";

  useEffect(() => {
    Promise.all([checkSchemaVersion(keyValueStore), loadSettings()]).then(([versionStatus]) =>
      setDataStatus(versionStatus === "newer" ? "newerData" : "ready"),
    );
  }, [keyValueStore, loadSettings]);

  useEffect(() => {
    if (status !== "loading") system.hideSplashScreen();
  }, [system, status]);

  return status;
}
