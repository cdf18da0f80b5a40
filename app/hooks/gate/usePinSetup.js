import { useState } from "react";
import { useGateStore, useServices } from "../../context/AppContext";
import { logError } from "../../utils/logError";

/** `step` is "entry" or "confirmation"; `errorCode` is null, "mismatch" or "writeFailed". */
export function usePinSetup(onSaved) {
  const { haptics } = useServices();
  const savePin = useGateStore((state) => state.savePin);
  const [firstEntry, setFirstEntry] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  function restartWithError(code) {
    haptics.playWarning();
    setFirstEntry(null);
    setErrorCode(code);
  }

  function finishSetup() {
    haptics.playSuccess();
    onSaved();
  }

  function enterPin(digits) {
    if (firstEntry === null) {
      setFirstEntry(digits);
      setErrorCode(null);
    } else if (digits !== firstEntry) {
      restartWithError("mismatch");
    } else {
      savePin(digits).then(finishSetup, (error) => {
        logError(error);
        restartWithError("writeFailed");
      });
    }
  }

  return { step: firstEntry === null ? "entry" : "confirmation", errorCode, enterPin };
}
