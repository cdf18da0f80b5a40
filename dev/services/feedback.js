import { recordDeviceEvent } from "./deviceEvents";

export const haptics = {
  playLight: () => recordDeviceEvent("haptic", "light"),
  playSuccess: () => recordDeviceEvent("haptic", "success"),
  playWarning: () => recordDeviceEvent("haptic", "warning"),
};

export const speech = {
  speak(text) {
    recordDeviceEvent("speech", text);
    speechSynthesis.cancel();
    const voice = speechSynthesis
      .getVoices()
      .find(({ lang, localService }) => localService && lang.startsWith("en"));
    if (voice) speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
  },

  stop: () => speechSynthesis.cancel(),
};

export const keepAwake = {
  activate: (tag) => recordDeviceEvent("keepAwake", `${tag} on`),
  deactivate: (tag) => recordDeviceEvent("keepAwake", `${tag} off`),
};
