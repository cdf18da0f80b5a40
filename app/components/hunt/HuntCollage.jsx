import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useHuntStore, useServices } from "../../context/AppContext";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { colors } from "../../theme";
import { ActionButton } from "../common/ActionButton";
import { popIn, useMotion } from "../common/animations";
import { Confetti } from "../common/Confetti";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { styles } from "./HuntCollage.styles";

/** Celebrates a finished card. A trophy stands in for a `collage` that has since been removed. */
export function HuntCollage({ huntId, collage }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const resetCard = useHuntStore((state) => state.resetCard);
  const entrance = useMotion(popIn);
  useSpokenPrompt(t("hunt.collage.title"));

  return (
    <>
      <Animated.View style={[styles.stage, entrance]}>
        {collage ? (
          <Image
            accessible
            accessibilityLabel={t("hunt.collage.label")}
            source={{ uri: files.getUri(collage.filePath) }}
            contentFit="contain"
            cachePolicy="memory"
            style={styles.collage}
          />
        ) : (
          <Picture name="trophy" size={180} />
        )}
      </Animated.View>
      <View style={styles.footer}>
        <View>
          <Text role="heading" variant="title" color={colors.accent} align="center">
            {t("hunt.collage.title")}
          </Text>
          {collage && (
            <Text color={colors.textMuted} align="center">
              {t("hunt.collage.message")}
            </Text>
          )}
        </View>
        <ActionButton
          icon="refresh"
          label={t("hunt.collage.playAgain")}
          onPress={() => resetCard(huntId)}
        />
      </View>
      <Confetti />
    </>
  );
}
