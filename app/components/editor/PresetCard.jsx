import { Image } from "expo-image";
import { View } from "react-native";
import { colors, durations } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./PresetCard.styles";

/** One filter or frame, previewed on the photo that is being edited. */
export function PresetCard({ name, thumbnailUri, size, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width: size }}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Image
          testID="preset-thumbnail"
          accessibilityLabel=""
          source={thumbnailUri}
          // A disk cache would keep a copy of an erased photo.
          cachePolicy="memory"
          transition={durations.fast}
          style={styles.thumbnail}
        />
      </View>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={18} color={colors.onAccent} />
        </View>
      )}
      <Text
        variant="label"
        color={isSelected ? colors.accent : colors.textMuted}
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}
