import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import { getInterfaceRotation } from "../../modules/interface-rotation";
import { logError } from "../utils/logError";
import { getRotationFromAcceleration, normalizeDegrees } from "../utils/rotation";

const SAMPLE_INTERVAL_MS = 150;

// Filters out shaking, and the moment before a tablet's interface follows a turn.
const STABLE_SAMPLE_COUNT = 3;

function subscribe(listener) {
  let isSubscribed = true;
  let candidateRotation = null;
  let candidateSampleCount = 0;
  let reportedRotation = null;

  function reportIfStable(deviceRotation) {
    candidateSampleCount = deviceRotation === candidateRotation ? candidateSampleCount + 1 : 1;
    candidateRotation = deviceRotation;
    if (candidateSampleCount < STABLE_SAMPLE_COUNT || deviceRotation === reportedRotation) return;

    reportedRotation = deviceRotation;
    listener(deviceRotation);
  }

  async function handleSample(acceleration) {
    const interfaceRotation = await getInterfaceRotation();
    if (!isSubscribed) return;

    const physicalRotation = getRotationFromAcceleration(acceleration, Platform.OS);
    const isFlat = physicalRotation === null;
    if (isFlat) reportIfStable(reportedRotation ?? 0);
    else reportIfStable(normalizeDegrees(physicalRotation - interfaceRotation));
  }

  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = Accelerometer.addListener((sample) => handleSample(sample).catch(logError));

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

export const orientation = { subscribe };
