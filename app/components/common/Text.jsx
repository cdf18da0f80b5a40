import { Text as NativeText } from "react-native";
import { colors, fonts, typography } from "../../theme";

// Display text is large already, and sits in controls that a child recognises by their shape.
const MAX_DISPLAY_FONT_SCALE = 1.3;
const MAX_BODY_FONT_SCALE = 2;

/** Text in one of the theme's `typography` variants. */
export function Text({ variant = "body", color = colors.text, align, style, ...textProps }) {
  const font = typography[variant];
  const isDisplayFont = font.fontFamily === fonts.display;

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayFont ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE}
      style={[font, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
