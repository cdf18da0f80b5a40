import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { getMaxZoomFactor } from "../../../modules/camera-zoom-range";
import { logError } from "../../utils/logError";
import { getNormalizedZoom } from "../../utils/normalizedZoom";

/** Returns the `zoom` prop that makes the camera magnify by `zoomFactor`. */
export function useNormalizedZoom({ zoomFactor, facing, mode }) {
  const [maxZoomFactor, setMaxZoomFactor] = useState(1);
  const isZoomed = zoomFactor > 1;

  // The maximum depends on facing and, on iOS, on the format that the mode selects. It is read when
  // a zoom starts, because no event says when a change of either has been applied.
  useEffect(() => {
    if (isZoomed) getMaxZoomFactor(facing).then(setMaxZoomFactor, logError);
  }, [isZoomed, facing, mode]);

  return getNormalizedZoom({ zoomFactor, maxZoomFactor, platform: Platform.OS });
}
