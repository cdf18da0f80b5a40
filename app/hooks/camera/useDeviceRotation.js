import { useEffect, useState } from "react";
import { useServices } from "../../context/AppContext";
import { useIsScreenActive } from "../useIsScreenActive";

/** Returns the degrees that the phone is turned clockwise: 0, 90, 180 or 270. */
export function useDeviceRotation() {
  const { orientation } = useServices();
  const isScreenActive = useIsScreenActive();
  const [deviceRotation, setDeviceRotation] = useState(0);

  useEffect(() => {
    if (isScreenActive) return orientation.subscribe(setDeviceRotation);
  }, [orientation, isScreenActive]);

  return deviceRotation;
}
