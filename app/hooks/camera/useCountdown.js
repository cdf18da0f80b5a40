import { useState } from "react";
import { useServices } from "../../context/AppContext";
import { useInterval } from "../useInterval";
import { useSound } from "../useSound";
import { useTimeout } from "../useTimeout";

// Children tap twice, and the second tap must not cancel what the first one started.
const CANCEL_DELAY_MS = 700;

/**
 * Runs the self-timer. `countdown` is `{ totalSec, remainingSec }`, or null while idle. It is
 * cancelled when `isAllowed` becomes false.
 */
export function useCountdown({ isAllowed, onFinish }) {
  const { system } = useServices();
  const playSound = useSound();
  const [countdown, setCountdown] = useState(null);
  const [isCancellable, setIsCancellable] = useState(false);
  if (countdown && !isAllowed) setCountdown(null);

  function showCountdown(nextCountdown) {
    setCountdown(nextCountdown);
    playSound("countdown");
    system.announce(String(nextCountdown.remainingSec));
  }

  function handleTick() {
    if (countdown.remainingSec > 1) {
      showCountdown({ ...countdown, remainingSec: countdown.remainingSec - 1 });
    } else {
      setCountdown(null);
      onFinish();
    }
  }

  function startCountdown(totalSec) {
    setIsCancellable(false);
    showCountdown({ totalSec, remainingSec: totalSec });
  }

  function cancelCountdown() {
    if (isCancellable) setCountdown(null);
  }

  useInterval(handleTick, countdown ? 1000 : null);
  useTimeout(() => setIsCancellable(true), countdown ? CANCEL_DELAY_MS : null);

  return { countdown, startCountdown, cancelCountdown };
}
