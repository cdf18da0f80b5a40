import { ScrollView } from "react-native";
import { colors } from "../../theme";
import { Mascot } from "../common/Mascot";
import { Text } from "../common/Text";
import { Button } from "../parent/Button";
import { styles } from "./MediaMessage.styles";

/** An empty or failed state that fills a parent's screen. `action` holds the props of a Button. */
export function MediaMessage({ pose, title, message, action }) {
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <Mascot pose={pose} size={160} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color={colors.textMuted} align="center">
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  );
}
