import { colors } from "../../theme";

export const BRUSH_COLORS = {
  red: colors.danger,
  yellow: colors.accent,
  green: colors.success,
  blue: colors.blue,
  purple: colors.violet,
  white: colors.text,
};

// Fractions of the photo's shorter edge.
export const BRUSH_WIDTHS = { small: 0.015, medium: 0.032, large: 0.07 };

export const DEFAULT_BRUSH = { color: BRUSH_COLORS.red, width: BRUSH_WIDTHS.medium };
