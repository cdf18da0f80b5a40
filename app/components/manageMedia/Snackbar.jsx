import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useMediaStore } from "../../context/AppContext";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { logError } from "../../utils/logError";
import { getItemIds } from "../../utils/mediaItems";
import { slideIn, useMotion } from "../common/animations";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Button } from "../parent/Button";
import { styles } from "./Snackbar.styles";

/** Shows the message of `snackbar`, a result of `useSnackbar`, over the bottom of its parent. */
export function Snackbar({ snackbar: { message, showMessage }, hasBottomInset }) {
  const { t } = useTranslation();
  const restoreItems = useMediaStore((state) => state.restoreItems);
  const { insets } = useScreenLayout();
  const entrance = useMotion(slideIn);
  if (!message) return null;

  const { text, isError, removedItems } = message;

  async function undoRemoval() {
    try {
      await restoreItems(getItemIds(removedItems));
      showMessage({ text: t("storage.restore.done", { count: removedItems.length }) });
    } catch (error) {
      logError(error);
      showMessage({ text: t("storage.restore.failed"), isError: true, removedItems });
    }
  }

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
        {removedItems && (
          <Button isCompact tone="plain" label={t("storage.undo")} onPress={undoRemoval} />
        )}
      </Animated.View>
    </View>
  );
}
