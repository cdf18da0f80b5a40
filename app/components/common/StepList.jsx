import { View } from "react-native";
import { colors } from "../../theme";
import { styles } from "./StepList.styles";
import { Text } from "./Text";

/** Numbered instructions for a parent. */
export function StepList({ steps }) {
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color={colors.accent}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}
