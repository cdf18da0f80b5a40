import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import { getInterfaceRotation } from "../../../modules/interface-rotation";
import { logError } from "../../utils/logError";
import { normalizeDegrees } from "../../utils/rotation";

const ROTATION_BY_IOS_ORIENTATION = {
  portrait: 0,
  landscapeRight: 90,
  portraitUpsideDown: 180,
  landscapeLeft: 270,
};

/**
 * expo-camera has no prop for a capture's orientation: it assumes a rotation of the device, and
 * makes the capture upright for that. This hook tracks the assumption, so that the file can be
 * turned by the difference afterwards. Rotations are clockwise degrees from the device's natural
 * orientation, except `deviceRotation`, which is relative to the interface.
 */
export function useRotationCorrection({ facing, mode }) {
  const iosRotationRef = useRef(0);
  const androidVideoRotationRef = useRef(0);

  // Android video ignores gravity. It keeps the interface's rotation from when the camera was
  // bound, which happens on every change of facing or mode.
  useEffect(() => {
    getInterfaceRotation().then((interfaceRotation) => {
      androidVideoRotationRef.current = interfaceRotation;
    }, logError);
  }, [facing, mode]);

  function handleOrientationChange({ orientation }) {
    iosRotationRef.current = ROTATION_BY_IOS_ORIENTATION[orientation];
  }

  function getAssumedRotation(physicalRotation) {
    if (Platform.OS === "ios") return iosRotationRef.current;
    return mode === "video" ? androidVideoRotationRef.current : physicalRotation;
  }

  // Front captures are mirrored like their preview, so both cameras turn in the same direction.
  async function getCorrectionDegrees({ deviceRotation, isPortraitLocked }) {
    const interfaceRotation = await getInterfaceRotation();
    const physicalRotation = interfaceRotation + deviceRotation;
    const targetRotation = isPortraitLocked ? interfaceRotation : physicalRotation;
    return normalizeDegrees(targetRotation - getAssumedRotation(physicalRotation));
  }

  return { getCorrectionDegrees, handleOrientationChange };
}
