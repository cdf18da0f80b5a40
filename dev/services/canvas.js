import { createTemporaryFile } from "./fileSystem";

const JPEG_QUALITY = 0.85;

export function createCanvas({ width, height }) {
  return Object.assign(document.createElement("canvas"), {
    width: Math.round(width),
    height: Math.round(height),
  });
}

export function loadImage(uri) {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`loadImage: cannot decode ${uri}`));
    image.src = uri;
  });
}

export async function saveCanvasAsJpeg(canvas) {
  // `toBlob` encodes during idle time, so a running animation delays it by seconds.
  const response = await fetch(canvas.toDataURL("image/jpeg", JPEG_QUALITY));
  return createTemporaryFile(await response.blob(), "jpg");
}
