import { useIsFocused } from "@react-navigation/native";
import { useIsAppActive } from "./useIsAppActive";

/** Returns true while the calling screen has focus and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
