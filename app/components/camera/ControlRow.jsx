import { View } from "react-native";
import { styles } from "./ControlRow.styles";

/** Three slots that keep their positions when one is empty. */
export function ControlRow({ left, center, right }) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>{left}</View>
      <View style={styles.center}>{center}</View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}
