import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useServices } from "../../context/AppContext";
import { logError } from "../../utils/logError";
import { validateSupportRequest } from "../../utils/supportRequest";
import { useSupportDraft } from "./useSupportDraft";

/** Opens the mail sheet, or else the share sheet. Resolves with the outcome. */
async function openSupportSheet({ mail, sharing, system }, { subject, body }) {
  const recipient = system.supportEmail;
  if (!recipient) {
    await sharing.shareText({ title: subject, message: body });
    return "shared";
  }

  if (!(await mail.isAvailable())) {
    await sharing.shareText({ title: subject, message: `${recipient}\n\n${body}` });
    return "sharedWithoutMailAccount";
  }

  await mail.compose({ recipient, subject, body });
  return "composed";
}

/** `outcome` is null, "composed", "shared", "sharedWithoutMailAccount" or "failed". */
export function useSupportForm({ onTopicError }) {
  const { t } = useTranslation();
  const services = useServices();
  const { draft, hasWriteFailed, updateDraft, clearDraft } = useSupportDraft();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const errorCodes = validateSupportRequest(draft);

  function submitForm() {
    Keyboard.dismiss();
    setWasSubmitted(true);
    if (Object.keys(errorCodes).length > 0) {
      services.haptics.playWarning();
      if (errorCodes.topic) onTopicError();
      return;
    }

    const { appVersion, platform } = services.system;
    const topic = t(`parent.support.topics.${draft.topic}`);
    const signature = t(`parent.support.signature.${platform}`, { appVersion });
    openSupportSheet(services, {
      subject: t("parent.support.subject", { topic }),
      // The message does not pass through `t`, which would interpret its placeholders.
      body: `${draft.message.trim()}\n\n${signature}`,
    }).then(setOutcome, (error) => {
      logError(error);
      setOutcome("failed");
    });
  }

  function changeFields(changes) {
    updateDraft(changes);
    setOutcome(null);
  }

  function clearForm() {
    clearDraft();
    setWasSubmitted(false);
    setOutcome(null);
  }

  return {
    draft,
    hasWriteFailed,
    errorCodes: wasSubmitted ? errorCodes : {},
    outcome,
    changeFields,
    submitForm,
    clearForm,
  };
}
