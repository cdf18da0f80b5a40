import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  controls: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  notice: { flex: 1, justifyContent: "center" },
});
