import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { Icon } from "./Icon";
import { styles } from "./IconButton.styles";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  surface: colors.text,
  overlay: colors.text,
  active: colors.accent,
  success: colors.onSuccess,
};

/**
 * A rounded square with an `icon`, or with `children` in its place. The "overlay" tone is for use
 * over a photo. `size` defaults to a child's control.
 */
export function IconButton({ icon, tone = "surface", size, style, children, ...touchableProps }) {
  const { controlSize } = useScreenLayout();
  const edge = size ?? controlSize;
  const shape = { width: edge, height: edge, borderRadius: edge / 3 };

  return (
    <Touchable style={[styles.button, styles[tone], shape, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={edge / 2} color={ICON_COLORS[tone]} />}
      {children}
    </Touchable>
  );
}
