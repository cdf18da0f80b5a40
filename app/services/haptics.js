import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { logError } from "../utils/logError";

export const haptics = {
  playLight() {
    impactAsync(ImpactFeedbackStyle.Light).catch(logError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
  },
  playWarning() {
    notificationAsync(NotificationFeedbackType.Warning).catch(logError);
  },
};
