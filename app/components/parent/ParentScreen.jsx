import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { sizes, spacing } from "../../theme";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { styles } from "./ParentScreen.styles";
import { SettingsError } from "./SettingsError";

/**
 * The frame of every parent screen: a header, and `children` in a scrolling column. The root screen
 * shows Close in place of Back. A screen with its own list sets `isScrollable` to false.
 */
export function ParentScreen({
  title,
  isRoot = false,
  isScrollable = true,
  headerAction,
  overlay,
  snackbar,
  scrollViewRef,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { insets } = useScreenLayout();
  const hasOverlay = Boolean(overlay);

  // An overlay intercepts Android's Back, but not the iOS back swipe.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasOverlay });
  }, [navigation, hasOverlay]);

  return (
    <Screen overlay={overlay} hasBottomInset={false}>
      <View style={[styles.header, isScrollable && styles.column]}>
        <IconButton
          icon={isRoot ? "close" : "chevron-back"}
          label={t(isRoot ? "common.close" : "common.back")}
          size={sizes.parentControl}
          onPress={() => navigation.goBack()}
        />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {headerAction}
      </View>
      {isScrollable ? (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <SettingsError style={[styles.settingsError, styles.column]} />
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              styles.column,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      ) : (
        children
      )}
      {snackbar}
    </Screen>
  );
}
