import { View } from "react-native";
import { withOpacity } from "../../theme";
import { Icon } from "../common/Icon";
import { styles } from "./IconTile.styles";

/** An icon on a rounded square that is tinted with its `color`. */
export function IconTile({ icon, color, size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: withOpacity(color, 0.16) }]}>
      <Icon name={icon} size={size * 0.55} color={color} />
    </View>
  );
}
