import { View } from "react-native";
import { Text } from "../common/Text";
import { ErrorMessage } from "../parent/ErrorMessage";
import { styles } from "./FormField.styles";

/** Frames an input, with its `label` above and its `error` text, if any, below. */
export function FormField({ label, error, onLayout, children }) {
  return (
    <View style={styles.field} onLayout={onLayout}>
      <Text variant="bodyStrong">{label}</Text>
      <View style={[styles.frame, error && styles.invalidFrame]}>{children}</View>
      {error && <ErrorMessage text={error} />}
    </View>
  );
}
