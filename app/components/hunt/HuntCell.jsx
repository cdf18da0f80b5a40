import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors, withOpacity } from "../../theme";
import { popIn, useMotion } from "../common/animations";
import { Icon } from "../common/Icon";
import { MediaThumbnail } from "../common/MediaThumbnail";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./HuntCell.styles";

/** Shows the `photo` that fills the cell, or else its `prompt`. */
export function HuntCell({ prompt, photo, isNext, onPress }) {
  const { t } = useTranslation();
  const { isShort } = useScreenLayout();
  const entrance = useMotion(popIn);
  const name = t(`hunt.prompts.${prompt.id}.name`);

  return (
    <Touchable
      label={photo ? t("hunt.foundCell", { name }) : name}
      pressedScale={0.96}
      style={[
        styles.cell,
        { borderColor: prompt.color },
        isNext && { boxShadow: `0 0 24px ${withOpacity(prompt.color, 0.4)}` },
        !photo && !isNext && styles.pending,
      ]}
      onPress={onPress}
    >
      {photo ? (
        <>
          <MediaThumbnail item={photo} style={styles.photo} />
          <Animated.View style={[styles.check, entrance]}>
            <Icon name="checkmark" size={30} color={colors.onSuccess} />
          </Animated.View>
        </>
      ) : (
        <>
          <Picture name={prompt.picture} size="50%" />
          <Text variant={isShort ? "subheading" : "heading"} color={prompt.color}>
            {name}
          </Text>
        </>
      )}
    </Touchable>
  );
}
