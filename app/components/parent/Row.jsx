import { View } from "react-native";
import Animated from "react-native-reanimated";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { IconTile } from "./IconTile";
import { styles, switchTransition } from "./Row.styles";

const PRESSED_SCALE = 0.98;

function RowLabel({ icon, color, title, description, value }) {
  return (
    <>
      {icon && <IconTile icon={icon} color={color} />}
      <View style={styles.label}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="caption" color={colors.textMuted}>
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="caption" color={colors.textMuted}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

/** A Section row with a `title`, and optionally an `icon` in a `color`, a `description` and a `value`. */
export function InfoRow(labelProps) {
  return (
    <View accessible style={styles.row}>
      <RowLabel {...labelProps} />
    </View>
  );
}

/** An InfoRow that opens another screen. */
export function LinkRow({ onPress, ...labelProps }) {
  return (
    <Touchable
      label={labelProps.title}
      aria-valuetext={labelProps.value?.toString()}
      pressedScale={PRESSED_SCALE}
      style={styles.row}
      onPress={onPress}
    >
      <RowLabel {...labelProps} />
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

/** An InfoRow that is one large switch. */
export function SwitchRow({ isOn, onChange, ...labelProps }) {
  return (
    <Touchable
      role="switch"
      label={labelProps.title}
      accessibilityHint={labelProps.description}
      aria-checked={isOn}
      pressedScale={PRESSED_SCALE}
      style={styles.row}
      onPress={() => onChange(!isOn)}
    >
      <RowLabel {...labelProps} />
      <Animated.View style={[styles.track, isOn && styles.trackOn, switchTransition]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, switchTransition]} />
      </Animated.View>
    </Touchable>
  );
}
