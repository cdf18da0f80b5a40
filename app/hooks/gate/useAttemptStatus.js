import { useTranslation } from "react-i18next";
import { useGateStore } from "../../context/AppContext";
import { MAX_FAILED_ATTEMPTS } from "../../utils/gateRules";

/** Returns the `status` of a KeypadPrompt: the remaining attempts, as an error after a rejection. */
export function useAttemptStatus(wasRejected) {
  const { t } = useTranslation();
  const failedAttemptCount = useGateStore((state) => state.record.failedAttemptCount);
  // The count is 0 again after a lockout.
  const isError = wasRejected && failedAttemptCount > 0;
  const count = MAX_FAILED_ATTEMPTS - failedAttemptCount;

  return { isError, text: t(isError ? "gate.rejected" : "gate.attemptsLeft", { count }) };
}
