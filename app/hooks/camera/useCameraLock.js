import pLimit from "p-limit";
import { useState } from "react";

function createCameraLock() {
  const queue = pLimit(1);

  return {
    isLocked: () => queue.activeCount + queue.pendingCount > 0,
    runExclusive: (task) => queue(task),
  };
}

/**
 * Serialises access to the camera. A second capture, a flip, a mode change or an unmount would
 * each lose a pending capture, so they wait for it through `runExclusive`.
 */
export function useCameraLock() {
  const [cameraLock] = useState(createCameraLock);
  return cameraLock;
}
