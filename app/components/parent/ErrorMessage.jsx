import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { styles } from "./ErrorMessage.styles";

/** An error beside the field or button that it concerns. A screen reader reads it at once. */
export function ErrorMessage({ text }) {
  useAnnouncement(text);

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.dangerLight} />
      <Text variant="captionStrong" color={colors.dangerLight} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
