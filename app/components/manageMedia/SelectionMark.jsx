import { View } from "react-native";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { styles } from "./SelectionMark.styles";

/** The outline and tick of a selected tile, or the empty circle of another. Fills its parent. */
export function SelectionMark({ isSelected }) {
  return (
    <>
      {isSelected && <View style={styles.outline} />}
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        {isSelected && <Icon name="checkmark" size={18} color={colors.onAccent} />}
      </View>
    </>
  );
}
