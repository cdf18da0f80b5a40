import { useTranslation } from "react-i18next";
import {
  useGateStore,
  useMediaStore,
  useServices,
  useSettingsStore,
} from "../../context/AppContext";
import { selectHasPin } from "../../stores/gateStore";
import {
  selectActiveIds,
  selectIsMediaReady,
  selectRemovedItems,
} from "../../stores/mediaSelectors";
import { LOCALE } from "../../utils/format";

/** Returns the current value that the parent home shows for each route. */
export function useHomeRowValues() {
  const { t } = useTranslation();
  const { usage } = useServices();
  const settings = useSettingsStore((state) => state.settings);
  const hasPin = useGateStore(selectHasPin);
  const isMediaReady = useMediaStore(selectIsMediaReady);
  const activeCount = useMediaStore((state) => selectActiveIds(state).length);
  const removedCount = useMediaStore((state) => selectRemovedItems(state).length);

  const formatSwitch = (isOn) => t(isOn ? "parent.values.on" : "parent.values.off");
  const formatCount = (count) => (isMediaReady ? count.toLocaleString(LOCALE) : undefined);

  function formatSounds({ soundsEnabled, voiceEnabled }) {
    if (soundsEnabled === voiceEnabled) return formatSwitch(soundsEnabled);
    return t(soundsEnabled ? "parent.values.soundsOnly" : "parent.values.voiceOnly");
  }

  return {
    ManageMedia: formatCount(activeCount),
    Storage: t(`storage.schedules.${settings.cleanupSchedule}`),
    RecentlyRemoved: formatCount(removedCount),
    TurnTimer: t("parent.values.turnMinutes", { count: settings.turnMinutes }),
    Sounds: formatSounds(settings),
    Pin: formatSwitch(hasPin),
    UsageSharing: usage.isAvailable
      ? formatSwitch(settings.usageSharing)
      : t("parent.values.unavailable"),
  };
}
