import { StyleSheet } from "react-native";
import { colors, radii, shadows } from "../../theme";
import { HANDLE_HIT_RADIUS } from "../../utils/stickerGeometry";

const HANDLE_DIAMETER = 40;

export const styles = StyleSheet.create({
  hitArea: {
    position: "absolute",
    width: 2 * HANDLE_HIT_RADIUS,
    height: 2 * HANDLE_HIT_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  handle: {
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.full,
    boxShadow: shadows.raised,
  },
  remove: { backgroundColor: colors.danger },
  resize: { backgroundColor: colors.accent },
});
