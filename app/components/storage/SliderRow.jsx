import Slider from "@react-native-community/slider";
import { View } from "react-native";
import { useServices } from "../../context/AppContext";
import { colors } from "../../theme";
import { Text } from "../common/Text";
import { styles } from "./SliderRow.styles";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A Section row that selects one of the ascending numbers in `options`. */
export function SliderRow({ title, options, value, valueText, onChange }) {
  const { haptics } = useServices();
  const index = options.findIndex((option) => option >= value);

  function selectIndex(nextIndex) {
    const option = options[Math.round(nextIndex)];
    if (option === undefined || option === value) return;
    haptics.playLight();
    onChange(option);
  }

  return (
    // The row is the accessible control, because the native slider would read out its index.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={title}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(nativeEvent.actionName === "increment" ? index + 1 : index - 1)
      }
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodyStrong" color={colors.accent}>
          {valueText}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          tapToSeek
          step={1}
          maximumValue={options.length - 1}
          value={index}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.trackOff}
          thumbTintColor={colors.white}
          style={styles.slider}
          onValueChange={selectIndex}
        />
      </View>
    </View>
  );
}
