import { useEffect, useState } from "react";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { drawStroke } from "../../rendering/drawStroke";
import { recordPicture } from "../../rendering/recordPicture";
import {
  applyBrushTouch,
  dropCommittedStrokes,
  INITIAL_BRUSH_STATE,
  listLiveStrokes,
} from "../../utils/brushGesture";
import { usePictureDisposal } from "./usePictureDisposal";

/**
 * Draws strokes on the UI thread. A finished stroke stays in `picture` until the React commit that
 * adds it to the recipe, so that no frame lacks it.
 */
export function useBrushLayer({ brush, photoRect, maxPointCount, onStroke }) {
  const brushState = useSharedValue(INITIAL_BRUSH_STATE);
  const [committedCount, setCommittedCount] = useState(0);

  const picture = useDerivedValue(() => {
    const strokes = listLiveStrokes(brushState.get());
    return recordPicture((canvas) => {
      strokes.forEach((stroke) => drawStroke(canvas, { stroke, size: photoRect }));
    });
  });
  usePictureDisposal(picture);

  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      brushState.set(dropCommittedStrokes(brushState.get(), committedCount));
    });
  }, [brushState, committedCount]);

  const commitStroke = (stroke, finishedCount) => {
    onStroke(stroke);
    setCommittedCount(finishedCount);
  };

  const handleTouch = (touch) => {
    "worklet";
    const options = { brush, photoRect, maxPointCount };
    const { state, finishedStroke } = applyBrushTouch(brushState.get(), touch, options);
    brushState.set(state);
    if (finishedStroke) scheduleOnRN(commitStroke, finishedStroke, state.finishedCount);
  };

  return { picture, handleTouch };
}
