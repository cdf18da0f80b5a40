import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useHuntStore } from "../../context/AppContext";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { useTimeout } from "../../hooks/useTimeout";
import { colors } from "../../theme";
import { popIn, useMotion } from "../common/animations";
import { IconButton } from "../common/IconButton";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { styles } from "./HuntBanner.styles";

// Lets the capture's celebration play before the card replaces the Camera.
const CARD_DELAY_MS = 1600;

function SearchBanner({ search: { huntId, prompt, status }, onOpenScreen }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenLayout();
  const isFocused = useIsFocused();
  const endSearch = useHuntStore((state) => state.endSearch);
  const entrance = useMotion(popIn);
  const isFound = status === "found";
  const instruction = t(`hunt.prompts.${prompt.id}.instruction`);
  const title = status === "searching" ? instruction : t(`hunt.${status}`);

  function openCard() {
    endSearch();
    if (isFocused) onOpenScreen("HuntCard", { huntId });
  }

  useSpokenPrompt(isFocused ? title : null);
  useTimeout(openCard, isFound ? CARD_DELAY_MS : null);

  return (
    <Animated.View key={status} style={[styles.banner, isFound && styles.found, entrance]}>
      <Picture name={prompt.picture} size={48} />
      <View style={styles.text}>
        <Text variant={isNarrow ? "subheading" : "heading"}>{title}</Text>
        {status === "missed" && (
          <Text variant="label" color={colors.accent}>
            {instruction}
          </Text>
        )}
      </View>
      {isFound ? (
        <IconButton icon="checkmark" tone="success" label={t("common.done")} onPress={openCard} />
      ) : (
        <IconButton
          icon="close"
          label={t("hunt.stopHunt")}
          style={styles.closeButton}
          onPress={endSearch}
        />
      )}
    </Animated.View>
  );
}

/** Shows on the Camera what the child is looking for, and returns to the card once it is found. */
export function HuntBanner({ onOpenScreen }) {
  const search = useHuntStore((state) => state.search);
  return search && <SearchBanner search={search} onOpenScreen={onOpenScreen} />;
}
