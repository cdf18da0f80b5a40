import { useEffect, useState } from "react";
import { create } from "zustand";
import { SAMPLE_PHOTOS } from "../../photos";
import { BACK_SCENES } from "../../scenario/scenarioSchema";
import { useScenario } from "../../scenario/scenarioStore";
import { loadImage } from "../canvas";

const FRONT_SCENE = "astronaut";
const SCENE_CHANGE_DELAY_MS = 2000;

const useAutoScene = create(() => ({ index: 0 }));
let sceneChangeTimer;

export function cancelSceneChange() {
  clearTimeout(sceneChangeTimer);
}

/** With `scene=auto`, shows the next scene shortly after a capture, so that a gallery has variety. */
export function scheduleSceneChange() {
  cancelSceneChange();
  sceneChangeTimer = setTimeout(() => {
    useAutoScene.setState(({ index }) => ({ index: (index + 1) % BACK_SCENES.length }));
  }, SCENE_CHANGE_DELAY_MS);
}

/** Returns the image that the camera points at, or null until the first one has loaded. */
export function useSceneImage(facing) {
  const scene = useScenario((scenario) => scenario.scene);
  const autoScene = useAutoScene(({ index }) => BACK_SCENES[index]);
  const backScene = scene === "auto" ? autoScene : scene;
  const { uri } = SAMPLE_PHOTOS[facing === "front" ? FRONT_SCENE : backScene];
  const [image, setImage] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadImage(uri).then((loadedImage) => isCurrent && setImage(loadedImage));
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return image;
}
