import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Text } from "../../components/common/Text";
import { Button } from "../../components/parent/Button";
import { ErrorMessage } from "../../components/parent/ErrorMessage";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { ParentSheet } from "../../components/parent/ParentSheet";
import { SupportFields } from "../../components/support/SupportFields";
import { SupportIntro } from "../../components/support/SupportIntro";
import { SupportOutcome } from "../../components/support/SupportOutcome";
import { useServices } from "../../context/AppContext";
import { useFormScroll } from "../../hooks/support/useFormScroll";
import { useSupportForm } from "../../hooks/support/useSupportForm";
import { colors } from "../../theme";

export function SupportScreen() {
  const { t } = useTranslation();
  const { supportEmail } = useServices().system;
  const { scrollViewRef, onFieldLayout, scrollToTop } = useFormScroll();
  // With large text, the topic is off screen while the submit button is visible.
  const form = useSupportForm({ onTopicError: scrollToTop });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const channelKey = supportEmail ? "parent.support.mail" : "parent.support.share";
  const closeSheet = () => setIsConfirmingDiscard(false);

  function requestDiscard() {
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  function discardDraft() {
    form.clearForm();
    closeSheet();
  }

  const discardSheet = isConfirmingDiscard && (
    <ParentSheet
      icon="create"
      title={t("parent.support.discard.title")}
      message={t("parent.support.discard.message")}
      actions={[
        { label: t("parent.support.discard.cancel"), onPress: closeSheet },
        { label: t("parent.support.discard.confirm"), tone: "danger", onPress: discardDraft },
      ]}
      onDismiss={closeSheet}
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
        draft={form.draft}
        errorCodes={form.errorCodes}
        onChange={form.changeFields}
        onMessageLayout={onFieldLayout}
      />
      {form.hasWriteFailed && <ErrorMessage text={t("parent.support.errors.draftWriteFailed")} />}
      {form.outcome && <SupportOutcome outcome={form.outcome} />}
      <Button icon="paper-plane" label={t(`${channelKey}.submit`)} onPress={form.submitForm} />
      <Text selectable variant="caption" color={colors.textMuted} align="center">
        {t(`${channelKey}.footer`, { email: supportEmail })}
      </Text>
      {form.draft.message !== "" && (
        <Button isCompact tone="plain" label={t("parent.support.clear")} onPress={requestDiscard} />
      )}
    </ParentScreen>
  );
}
