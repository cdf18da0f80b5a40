import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors, shadows } from "../../theme";
import { styles } from "./ActionButton.styles";
import { Icon } from "./Icon";
import { Picture } from "./Picture";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const createEdgeShadow = (color) => `0 6px 0 ${color}`;

const TONES = {
  accent: {
    color: colors.onAccent,
    backgroundColor: colors.accent,
    boxShadow: `${createEdgeShadow(colors.accentShade)}, ${shadows.accentGlow}`,
  },
  success: {
    color: colors.onSuccess,
    backgroundColor: colors.success,
    boxShadow: createEdgeShadow(colors.successShade),
  },
  violet: {
    color: colors.onViolet,
    backgroundColor: colors.violet,
    boxShadow: createEdgeShadow(colors.violetShade),
  },
  danger: {
    color: colors.dangerLight,
    backgroundColor: colors.surfaceRaised,
    boxShadow: createEdgeShadow(colors.background),
  },
};

/** The main action of a child's screen: an `icon` or a `picture`, beside or above its `label`. */
export function ActionButton({
  label,
  icon,
  picture,
  tone = "accent",
  isStacked = false,
  style,
  ...touchableProps
}) {
  const { color, ...surfaceStyle } = TONES[tone];
  const { isNarrow } = useScreenLayout();
  const rowVariant = isNarrow ? "heading" : "action";

  return (
    <Touchable
      label={label}
      pressedScale={0.95}
      style={[styles.button, isStacked && styles.stacked, surfaceStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={isStacked ? 60 : 34} color={color} />}
      {picture && <Picture name={picture} size={44} />}
      <Text
        variant={isStacked ? "subheading" : rowVariant}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
