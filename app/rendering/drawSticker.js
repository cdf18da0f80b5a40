import { FilterMode, MipmapMode } from "@shopify/react-native-skia";
import { getStickerEdge } from "../utils/stickerGeometry";

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Draws one EditRecipe sticker on a photo of `size`, or nothing if its image is not loaded. */
export function drawSticker(canvas, { sticker, stickerImages, size }) {
  "worklet";
  const image = stickerImages[sticker.stickerId];
  if (!image) return;

  const edgePx = image.width();
  const scale = getStickerEdge(sticker, size) / edgePx;
  canvas.save();
  canvas.translate(sticker.x * size.width, sticker.y * size.height);
  canvas.rotate(sticker.rotation * DEGREES_PER_RADIAN, 0, 0);
  canvas.scale(scale, scale);
  // drawImageRectOptions would alias small stickers: its strict bounds disable mipmaps.
  canvas.drawImageOptions(image, -edgePx / 2, -edgePx / 2, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}
