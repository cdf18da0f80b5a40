import { View } from "react-native";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { ActionButton } from "./ActionButton";
import { Mascot } from "./Mascot";
import { styles } from "./MascotSheet.styles";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

/** A failure shown over a child's work: the mascot, a spoken `title` and one main `action`. */
export function MascotSheet({ title, action, onDismiss, children }) {
  useSpokenPrompt(title);

  return (
    <Sheet onDismiss={onDismiss}>
      <View style={styles.message}>
        <Mascot pose="error" size={140} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
      </View>
      <ActionButton {...action} />
      {children}
    </Sheet>
  );
}
