import { StyleSheet } from "react-native";
import { durations, spacing } from "../../theme";

export const styles = StyleSheet.create({
  entry: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
});

export const shake = {
  animationName: {
    "0%": { transform: [{ translateX: 0 }] },
    "20%": { transform: [{ translateX: -spacing.md }] },
    "45%": { transform: [{ translateX: spacing.md }] },
    "75%": { transform: [{ translateX: -spacing.xs }] },
    "100%": { transform: [{ translateX: 0 }] },
  },
  animationDuration: durations.slow,
};
