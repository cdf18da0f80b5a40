import { View } from "react-native";
import { colors, withOpacity } from "../../theme";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { Button } from "./Button";
import { styles } from "./Callout.styles";
import { IconTile } from "./IconTile";

/** A tinted card for a status or a suggestion, with an optional `action` (the props of a Button). */
export function Callout({ icon, picture, color = colors.accent, title, message, action }) {
  const tint = { borderColor: withOpacity(color, 0.45), backgroundColor: withOpacity(color, 0.1) };

  return (
    <View style={[styles.callout, tint]}>
      <View accessible style={styles.summary}>
        {icon && <IconTile icon={icon} color={color} />}
        {picture && <Picture name={picture} size={40} />}
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {message && (
            <Text variant="caption" color={colors.textMuted}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button isCompact style={styles.action} {...action} />}
    </View>
  );
}
