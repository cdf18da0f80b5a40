import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { styles } from "./HuntHeader.styles";

/** A back button and a centred `title`. `children` is an optional button on the right. */
export function HuntHeader({ title, onBack, children }) {
  const { t } = useTranslation();
  const { controlSize } = useScreenLayout();

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={t("common.back")} onPress={onBack} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <View style={{ width: controlSize }}>{children}</View>
    </View>
  );
}
