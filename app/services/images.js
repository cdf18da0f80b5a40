import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import pLimit from "p-limit";
import { runThenRelease } from "./runThenRelease";

const JPEG_QUALITY = 0.85;

// The manipulator decodes at full size, about 50 MB for a 12-megapixel photo.
const enqueueManipulation = pLimit(1);

function manipulateImage(source, task) {
  return enqueueManipulation(() => runThenRelease(ImageManipulator.manipulate(source), task));
}

async function readSize(context) {
  return runThenRelease(await context.renderAsync(), ({ width, height }) => ({ width, height }));
}

async function saveJpeg(context) {
  const { uri } = await runThenRelease(await context.renderAsync(), (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
  );
  return { uri, extension: "jpg" };
}

/** `source` is a file URI or a native image, such as a video frame. */
function createResizedCopy(source, { maxEdgePx }) {
  return manipulateImage(source, async (context) => {
    const { width, height } = await readSize(context);
    const scale = maxEdgePx / Math.max(width, height);
    if (scale < 1) {
      context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
    }
    return { ...(await saveJpeg(context)), sourceWidthPx: width, sourceHeightPx: height };
  });
}

/** Returns a temporary JPEG of the image turned clockwise by `degrees`. */
export function createRotatedCopy(uri, degrees) {
  return manipulateImage(uri, (context) => saveJpeg(context.rotate(degrees)));
}

export const images = { createResizedCopy };
