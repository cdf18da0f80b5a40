import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useBackPress } from "../../hooks/useBackPress";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors, sizes } from "../../theme";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { styles } from "./GateFrame.styles";

/** The full-screen frame of each gate step. Its Close button and Android's Back call `onClose`. */
export function GateFrame({
  illustration,
  title,
  message,
  headerAction,
  background,
  overlay,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { isShort } = useScreenLayout();
  useBackPress(onClose);

  return (
    <Screen background={background} overlay={overlay}>
      <View style={styles.header}>
        <IconButton
          icon="close"
          label={t("common.close")}
          size={sizes.parentControl}
          onPress={onClose}
        />
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, isShort && styles.shortContent]}
      >
        {title && (
          <View style={styles.summary}>
            {illustration}
            <Text role="heading" variant={isShort ? "heading" : "title"} align="center">
              {title}
            </Text>
            <Text color={colors.textMuted} align="center">
              {message}
            </Text>
          </View>
        )}
        {children}
      </ScrollView>
    </Screen>
  );
}
