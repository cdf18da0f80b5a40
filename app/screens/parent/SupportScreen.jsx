import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Text } from "../../components/common/Text";
import { Button } from "../../components/parent/Button";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { ParentSheet } from "../../components/parent/ParentSheet";
import { SupportFields } from "../../components/support/SupportFields";
import { SupportIntro } from "../../components/support/SupportIntro";
import { SupportOutcome } from "../../components/support/SupportOutcome";
import { useServices } from "../../context/AppContext";
import { useIsSessionExpired } from "../../context/SessionExpiredContext";
import { useFormScroll } from "../../hooks/support/useFormScroll";
import { useSupportForm } from "../../hooks/support/useSupportForm";
import { colors } from "../../theme";

export function SupportScreen({ navigation }) {
  const { t } = useTranslation();
  const { supportEmail } = useServices().system;
  const { scrollViewRef, onFieldLayout, scrollToTop } = useFormScroll();
  const { draft, errorCodes, outcome, changeFields, submitForm, clearForm } = useSupportForm({
    // With large text, the topic is off screen while the submit button is visible.
    onTopicError: scrollToTop,
  });
  const isSessionExpired = useIsSessionExpired();
  const [blockedAction, setBlockedAction] = useState(null);
  const channelKey = supportEmail ? "parent.support.mail" : "parent.support.share";

  // The gate would hide the question. Closing the gate leaves the stored draft for the next visit.
  usePreventRemove(draft.message.trim() !== "" && !isSessionExpired, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardDraft() {
    clearForm();
    navigation.dispatch(blockedAction);
  }

  const keepEditing = () => setBlockedAction(null);
  const discardSheet = blockedAction && (
    <ParentSheet
      icon="create"
      title={t("parent.support.discard.title")}
      message={t("parent.support.discard.message")}
      actions={[
        { label: t("parent.support.discard.cancel"), onPress: keepEditing },
        { label: t("parent.support.discard.confirm"), tone: "danger", onPress: discardDraft },
      ]}
      onDismiss={keepEditing}
    />
  );

  return (
    <ParentScreen
      title={t("parent.titles.Support")}
      scrollViewRef={scrollViewRef}
      overlay={discardSheet}
    >
      <SupportIntro />
      <SupportFields
        draft={draft}
        errorCodes={errorCodes}
        onChange={changeFields}
        onMessageLayout={onFieldLayout}
      />
      {outcome && <SupportOutcome outcome={outcome} onClear={clearForm} />}
      <Button icon="paper-plane" label={t(`${channelKey}.submit`)} onPress={submitForm} />
      <Text selectable variant="caption" color={colors.textMuted} align="center">
        {t(`${channelKey}.footer`, { email: supportEmail })}
      </Text>
    </ParentScreen>
  );
}
