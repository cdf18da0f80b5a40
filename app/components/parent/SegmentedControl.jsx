import { View } from "react-native";
import { colors } from "../../theme";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./SegmentedControl.styles";

/** Selects one of `options`, each `{ value, label }`. With large text, the segments wrap. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  // Segments are nearly equal in width, with a little to spare for a long label.
  const minWidth = `${96 / options.length}%`;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            pressedScale={0.96}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="button" color={isSelected ? colors.onAccent : colors.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
