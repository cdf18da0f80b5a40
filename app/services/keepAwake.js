import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { logError } from "../utils/logError";

export const keepAwake = {
  activate(tag) {
    activateKeepAwakeAsync(tag).catch(logError);
  },
  deactivate(tag) {
    deactivateKeepAwake(tag).catch(logError);
  },
};
