import { View } from "react-native";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { styles } from "./TileBadge.styles";

/** A status in a tile's bottom right corner. `isRaised` lifts it above a video's duration. */
export function TileBadge({ icon, text, color, isRaised = false }) {
  return (
    <View style={[styles.badge, isRaised && styles.raised]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1}>
        {text}
      </Text>
    </View>
  );
}
