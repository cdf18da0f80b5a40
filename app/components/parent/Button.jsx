import { ActivityIndicator } from "react-native";
import { colors, withOpacity } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./Button.styles";

const TONES = {
  primary: { color: colors.onAccent, backgroundColor: colors.accent },
  secondary: { color: colors.text, backgroundColor: colors.surfaceRaised },
  danger: { color: colors.dangerLight, backgroundColor: withOpacity(colors.danger, 0.16) },
  plain: { color: colors.accent, backgroundColor: "transparent" },
};

/** A parent's button. While `isBusy`, it shows a spinner and takes no presses. */
export function Button({
  label,
  icon,
  tone = "primary",
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { color, backgroundColor } = TONES[tone];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      pressedScale={0.96}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={color} />}
      <Text
        variant={isCompact ? "button" : "bodyStrong"}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
