import { useEffect, useState } from "react";
import { useGateStore, useServices } from "../../context/AppContext";
import { logError } from "../../utils/logError";

/**
 * Moves through the gate and calls `onUnlock` at its end. `step` is "loading", "loadFailed",
 * "problem", "pinRequired", "pinResetCancelled" or "pinResetCompleted".
 */
export function useGate(onUnlock) {
  const { haptics } = useServices();
  const loadGate = useGateStore((state) => state.loadGate);
  const submitAnswer = useGateStore((state) => state.submitAnswer);
  const submitPin = useGateStore((state) => state.submitPin);
  const [step, setStep] = useState("loading");
  const [wasRejected, setWasRejected] = useState(false);

  useEffect(() => {
    if (step !== "loading") return;
    loadGate().then(
      () => setStep("problem"),
      (error) => {
        logError(error);
        setStep("loadFailed");
      },
    );
  }, [step, loadGate]);

  function applyResult(result) {
    setWasRejected(result === "rejected");
    if (result === "rejected") {
      haptics.playWarning();
    } else if (result === "accepted") {
      onUnlock();
    } else {
      setStep(result);
    }
  }

  return {
    step,
    wasRejected,
    retryLoad: () => setStep("loading"),
    enterAnswer: (digits) => applyResult(submitAnswer(Number(digits))),
    enterPin: (digits) => submitPin(digits).then(applyResult, logError),
  };
}
