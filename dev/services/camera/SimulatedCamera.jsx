import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { getScenario, useScenario } from "../../scenario/scenarioStore";
import { simulateOperation } from "../../scenario/simulateOperation";
import { createCanvas, saveCanvasAsJpeg } from "../canvas";
import { drawScene, rotateSize } from "./drawScene";
import { startRecording } from "./startRecording";
import { cancelSceneChange, scheduleSceneChange, useSceneImage } from "./useSceneImage";

const PREVIEW_SIZE = { width: 1200, height: 1600 };
const VIDEO_SIZE = { width: 432, height: 768 };
const CANVAS_STYLE = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };

function getPhotoSize() {
  const width = Math.sqrt((getScenario().megapixels * 1_000_000 * 3) / 4);
  return { width, height: (width * 4) / 3 };
}

/** A slow zoom in and out, so that a video of a still scene visibly plays. */
function getVideoZoomFactor(elapsedSec) {
  return 1.08 - 0.08 * Math.cos(elapsedSec);
}

export function SimulatedCamera({ ref, facing, zoomFactor, onReady, onError }) {
  const image = useSceneImage(facing);
  const rotation = useScenario((scenario) => scenario.rotation);
  const isCrashing = useScenario((scenario) => scenario.cameraStart === "crashing");
  const windowSize = useWindowDimensions();
  const interfaceRotation = windowSize.width > windowSize.height ? 90 : 0;
  const [hasStarted, setHasStarted] = useState(false);
  const isReady = hasStarted && image !== null;

  const canvasRef = useRef(null);
  const sceneRef = useRef(null);
  const recordingRef = useRef(null);
  const notifyReady = useEffectEvent(() => onReady());
  const notifyError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    simulateOperation("cameraStart").then(
      () => setHasStarted(true),
      (error) => notifyError(error),
    );
    return () => recordingRef.current?.stop();
  }, []);

  useEffect(() => {
    if (!isReady) return;
    sceneRef.current = { image, zoomFactor, rotation, isMirrored: facing === "front" };
    drawScene(canvasRef.current, sceneRef.current);
  }, [isReady, image, zoomFactor, rotation, facing, interfaceRotation]);

  useEffect(() => {
    if (isReady) notifyReady();
  }, [isReady]);

  // An unlocked capture is upright. A locked one stays portrait, so its scene is rotated.
  function createCaptureTarget(portraitSize, { deviceRotation, isPortraitLocked }) {
    if (!isReady) throw new Error("SimulatedCamera: capture requested before onReady");
    const frameRotation = interfaceRotation + (isPortraitLocked ? 0 : deviceRotation);
    const canvas = createCanvas(rotateSize(portraitSize, frameRotation));
    const drawFrame = (elapsedSec) =>
      drawScene(canvas, {
        ...sceneRef.current,
        zoomFactor: sceneRef.current.zoomFactor * getVideoZoomFactor(elapsedSec),
        rotation: isPortraitLocked ? deviceRotation : 0,
      });
    drawFrame(0);
    return { canvas, drawFrame };
  }

  useImperativeHandle(ref, () => ({
    async takePhoto(options) {
      const { canvas } = createCaptureTarget(getPhotoSize(), options);
      scheduleSceneChange();
      return saveCanvasAsJpeg(canvas);
    },

    async recordVideo({ maxDurationSec, ...options }) {
      const { canvas, drawFrame } = createCaptureTarget(VIDEO_SIZE, options);
      cancelSceneChange();
      recordingRef.current = startRecording(canvas, { drawFrame, maxDurationSec });
      return recordingRef.current.result.finally(scheduleSceneChange);
    },

    stopRecording() {
      recordingRef.current?.stop();
    },
  }));

  if (isCrashing) throw new Error("Simulated failure: cameraStart=crashing");

  return (
    <canvas
      ref={canvasRef}
      data-testid="camera-preview"
      data-ready={isReady}
      data-facing={facing}
      data-zoom-factor={zoomFactor}
      style={CANVAS_STYLE}
      {...rotateSize(PREVIEW_SIZE, interfaceRotation)}
    />
  );
}
