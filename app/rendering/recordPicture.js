import { Skia } from "@shopify/react-native-skia";

/** Like Skia's createPicture, which would leave one recorder a frame to the garbage collector. */
export function recordPicture(drawContent) {
  "worklet";
  const recorder = Skia.PictureRecorder();
  drawContent(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
