import { ScrollView, View } from "react-native";
import Animated from "react-native-reanimated";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { colors } from "../../theme";
import { ActionButton } from "./ActionButton";
import { fadeIn } from "./animations";
import { Mascot } from "./Mascot";
import { styles } from "./MascotMessage.styles";
import { Text } from "./Text";

const MASCOT_HEIGHT_FRACTION = 0.32;
const SMALL_MASCOT_HEIGHT_FRACTION = 0.2;

/**
 * An empty, blocked or failed state that fills a child's screen: the mascot, a spoken `title` and
 * one `action` (the props of an ActionButton). `decoration` is drawn behind the mascot, in a box of
 * the mascot's size, and `children` below the text. `isCompact` makes the mascot smaller.
 */
export function MascotMessage({
  pose,
  title,
  message,
  spokenText,
  action,
  decoration,
  isCompact = false,
  children,
}) {
  const { height, isShort } = useScreenLayout();
  const mascotSize = height * (isCompact ? SMALL_MASCOT_HEIGHT_FRACTION : MASCOT_HEIGHT_FRACTION);
  useSpokenPrompt(spokenText ?? title);

  return (
    <Animated.View style={[styles.container, fadeIn]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View>
          {decoration}
          <Mascot pose={pose} size={mascotSize} />
        </View>
        <View style={styles.column}>
          <Text role="heading" variant={isShort ? "title" : "display"} align="center">
            {title}
          </Text>
          {message && (
            <Text color={colors.textMuted} align="center">
              {message}
            </Text>
          )}
          {children}
        </View>
      </ScrollView>
      {action && (
        <View style={[styles.column, !isShort && styles.raisedAction]}>
          <ActionButton {...action} />
        </View>
      )}
    </Animated.View>
  );
}
