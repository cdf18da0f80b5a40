import { StyleSheet } from "react-native";
import { SIDE_TRAY_WIDTH } from "../../hooks/editor/useEditorLayout";
import { colors, radii, spacing } from "../../theme";

export const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  bottomPanel: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  sidePanel: {
    width: SIDE_TRAY_WIDTH + 2 * spacing.md,
    marginVertical: spacing.md,
    marginRight: spacing.lg,
    paddingBottom: spacing.lg,
    borderRadius: radii.lg,
  },
  sideTray: { flex: 1 },
});
