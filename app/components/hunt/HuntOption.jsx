import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHuntItems } from "../../hooks/hunt/useHuntItems";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors, withOpacity } from "../../theme";
import { Icon } from "../common/Icon";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./HuntOption.styles";

const PICTURE_HEIGHT_FRACTION = 0.1;

/** A hunt in the picker, with one dot for each of its prompts. */
export function HuntOption({ hunt, onPress }) {
  const { t } = useTranslation();
  const { height } = useScreenLayout();
  const { photos } = useHuntItems(hunt);
  const name = t(`hunt.names.${hunt.id}`);
  const foundCount = photos.filter(Boolean).length;

  return (
    <Touchable
      label={t("hunt.progress", { name, foundCount, promptCount: photos.length })}
      pressedScale={0.97}
      style={[styles.option, { borderColor: withOpacity(hunt.color, 0.7) }]}
      onPress={onPress}
    >
      <LinearGradient
        colors={[withOpacity(hunt.color, 0.3), withOpacity(hunt.color, 0)]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.tint}
      />
      <Picture name={hunt.picture} size={height * PICTURE_HEIGHT_FRACTION} />
      <View style={styles.details}>
        <Text variant="heading">{name}</Text>
        <View style={styles.dots}>
          {photos.map((photo, index) => (
            <View key={index} style={[styles.dot, photo && { backgroundColor: hunt.color }]}>
              {photo && <Icon name="checkmark" size={16} color={colors.onAccent} />}
            </View>
          ))}
        </View>
      </View>
    </Touchable>
  );
}
