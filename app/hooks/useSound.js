import { useServices, useSettingsStore } from "../context/AppContext";

/** Returns `playSound(name)`, which is silent while the parent has switched sounds off. */
export function useSound() {
  const { audio } = useServices();
  const soundsEnabled = useSettingsStore((state) => state.settings.soundsEnabled);

  return (name) => {
    if (soundsEnabled) audio.playSound(name);
  };
}
