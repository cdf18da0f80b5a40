import { useMediaStore, useSettingsStore } from "../../context/AppContext";
import { selectStorageUsage } from "../../stores/parentMediaSelectors";
import { listStorageWarnings } from "../../utils/storageUsage";

export function useStorageWarnings() {
  const storageUsage = useMediaStore(selectStorageUsage);
  const settings = useSettingsStore((state) => state.settings);
  return listStorageWarnings(storageUsage, settings);
}
