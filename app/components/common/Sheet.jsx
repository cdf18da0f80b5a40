import { ScrollView } from "react-native";
import Animated from "react-native-reanimated";
import { useBackPress } from "../../hooks/useBackPress";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { fadeIn, slideIn, useMotion } from "./animations";
import { styles } from "./Sheet.styles";

/**
 * A modal card, at the bottom on a phone, for a Screen's `overlay`. The system's back action
 * calls `onDismiss`. A tap outside does nothing, since it may be the repeat of the opening tap.
 */
export function Sheet({ onDismiss, children }) {
  const { insets, isTablet } = useScreenLayout();
  const entrance = useMotion(slideIn);
  useBackPress(onDismiss);

  return (
    <Animated.View
      aria-modal
      role="dialog"
      onAccessibilityEscape={onDismiss}
      style={[
        styles.scrim,
        isTablet && styles.tabletScrim,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
        fadeIn,
      ]}
    >
      <Animated.View style={[styles.card, entrance]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}
