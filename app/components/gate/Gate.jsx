import { useTranslation } from "react-i18next";
import { useGateStore } from "../../context/AppContext";
import { useGate } from "../../hooks/gate/useGate";
import { useSessionExpiry } from "../../hooks/gate/useSessionExpiry";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { PIN_RESET_DELAY_HOURS } from "../../utils/gateRules";
import { LoadingIndicator } from "../common/LoadingIndicator";
import { Button } from "../parent/Button";
import { GateFrame } from "./GateFrame";
import { LockoutStep } from "./LockoutStep";
import { MessageStep } from "./MessageStep";
import { PinStep } from "./PinStep";
import { ProblemStep } from "./ProblemStep";

/**
 * Asks an arithmetic problem, then the PIN if one is set, and calls `onUnlock`. `purpose` selects
 * the wording: "parentArea", "expiredSession" or "systemSettings".
 */
export function Gate({ purpose, onUnlock, onClose }) {
  const { t } = useTranslation();
  const { step, wasRejected, retryLoad, enterAnswer, enterPin } = useGate(onUnlock);
  const isLockedOut = useGateStore((state) => state.lockoutRemainingSec > 0);
  const hasResetNotice = step === "pinResetCancelled" || step === "pinResetCompleted";
  // Each step makes its own announcement.
  useSpokenPrompt(t("gate.spokenPrompt"), { isAnnounced: false });
  // The notice is one tap from unlocking, so it does not stay longer than a session would.
  useSessionExpiry(hasResetNotice, onClose);

  if (step === "loading") {
    return (
      <GateFrame onClose={onClose}>
        <LoadingIndicator />
      </GateFrame>
    );
  }

  if (step === "loadFailed") {
    return (
      <MessageStep
        pose="error"
        title={t("gate.loadFailed.title")}
        message={t("gate.loadFailed.message")}
        onClose={onClose}
      >
        <Button label={t("common.tryAgain")} onPress={retryLoad} />
      </MessageStep>
    );
  }

  if (hasResetNotice) {
    return (
      <MessageStep
        pose="idle"
        title={t(`gate.${step}.title`)}
        message={t(`gate.${step}.message`, { hourCount: PIN_RESET_DELAY_HOURS })}
        onClose={onClose}
      >
        <Button label={t("gate.continue")} onPress={onUnlock} />
      </MessageStep>
    );
  }

  if (isLockedOut) return <LockoutStep onClose={onClose} />;

  if (step === "pinRequired") {
    return <PinStep wasRejected={wasRejected} onSubmit={enterPin} onClose={onClose} />;
  }

  return (
    <ProblemStep
      purpose={purpose}
      wasRejected={wasRejected}
      onSubmit={enterAnswer}
      onClose={onClose}
    />
  );
}
