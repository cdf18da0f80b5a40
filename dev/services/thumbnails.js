import { createCanvas, loadImage, saveCanvasAsJpeg } from "./canvas";
import { getExistingFile } from "./fileSystem";

async function saveResizedCopy(source, { sourceWidthPx, sourceHeightPx, maxEdgePx }) {
  const scale = Math.min(1, maxEdgePx / Math.max(sourceWidthPx, sourceHeightPx));
  const canvas = createCanvas({ width: sourceWidthPx * scale, height: sourceHeightPx * scale });
  const context = canvas.getContext("2d");
  context.imageSmoothingQuality = "medium";
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return { ...(await saveCanvasAsJpeg(canvas)), sourceWidthPx, sourceHeightPx };
}

function loadFirstFrame(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement("video");
    // A frame is not drawable at `loadeddata`, but it is after a seek.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`loadFirstFrame: cannot decode ${uri}`));
    video.preload = "auto";
    video.src = uri;
  });
}

export async function createResizedCopy(uri, { maxEdgePx }) {
  const image = await loadImage(uri);
  return saveResizedCopy(image, {
    sourceWidthPx: image.width,
    sourceHeightPx: image.height,
    maxEdgePx,
  });
}

export async function createPoster(uri, { maxEdgePx }) {
  const { durationSec } = getExistingFile(uri);
  const video = await loadFirstFrame(uri);
  const poster = await saveResizedCopy(video, {
    sourceWidthPx: video.videoWidth,
    sourceHeightPx: video.videoHeight,
    maxEdgePx,
  });
  return { ...poster, durationSec };
}
