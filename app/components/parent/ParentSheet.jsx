import { View } from "react-native";
import { colors } from "../../theme";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { styles } from "./ParentSheet.styles";

/** A question or a result for a parent. Each of `actions` holds the props of a Button. */
export function ParentSheet({
  icon,
  color = colors.accent,
  title,
  message,
  actions,
  onDismiss,
  children,
}) {
  return (
    <Sheet onDismiss={onDismiss}>
      <View style={styles.summary}>
        <IconTile icon={icon} color={color} size={56} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color={colors.textMuted} align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </Sheet>
  );
}
