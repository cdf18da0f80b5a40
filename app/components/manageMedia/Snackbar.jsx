import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { slideIn, useMotion } from "../common/animations";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Button } from "../parent/Button";
import { styles } from "./Snackbar.styles";

/** Shows the `message` of `useSnackbar` over the bottom of its parent. */
export function Snackbar({ message, hasBottomInset }) {
  const { insets } = useScreenLayout();
  const entrance = useMotion(slideIn);
  if (!message) return null;

  const { text, isError, action } = message;

  return (
    <View style={[styles.container, hasBottomInset && { bottom: insets.bottom }]}>
      <Animated.View key={text} style={[styles.snackbar, entrance]}>
        <Icon
          name={isError ? "alert-circle" : "checkmark-circle"}
          color={isError ? colors.dangerLight : colors.success}
        />
        <Text variant="button" maxFontSizeMultiplier={1.5} style={styles.text}>
          {text}
        </Text>
        {action && <Button isCompact tone="plain" {...action} />}
      </Animated.View>
    </View>
  );
}
