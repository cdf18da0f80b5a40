import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../theme";
import { Mascot } from "../common/Mascot";
import { Text } from "../common/Text";
import { styles } from "./SupportIntro.styles";

export function SupportIntro() {
  const { t } = useTranslation();

  return (
    <View style={styles.intro}>
      <Mascot size={88} />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {t("parent.support.title")}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {t("parent.support.intro")}
        </Text>
      </View>
    </View>
  );
}
