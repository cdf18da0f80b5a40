// Clips that skip pixels which cannot affect the result. About half of a sticker's square is
// transparent, and most of the rest hides the photo.
import { ClipOp, Skia } from "@shopify/react-native-skia";
import stickerRegions from "../../assets/stickers/regions.json";
import { getStickerEdge } from "../utils/stickerGeometry";
import { getOpaqueBorderWidth } from "./frameCatalog";

const { gridCellCount, regionsById } = stickerRegions;

function clipStickerRegion(canvas, { sticker, size, regionName, clipOp }) {
  const pathData = regionsById[sticker.stickerId]?.[regionName];
  if (!pathData) return;

  const cellSize = getStickerEdge(sticker, size) / gridCellCount;
  const matrix = Skia.Matrix()
    .translate(sticker.x * size.width, sticker.y * size.height)
    .rotate(sticker.rotation)
    .scale(cellSize, cellSize)
    .translate(-gridCellCount / 2, -gridCellCount / 2);
  const gridPath = Skia.Path.MakeFromSVGString(pathData);
  const builder = Skia.PathBuilder.MakeFromPath(gridPath);
  const canvasPath = builder.transform(matrix).detach();
  canvas.clipPath(canvasPath, clipOp, false);
  [canvasPath, builder, gridPath, matrix].forEach((object) => object.dispose());
}

function clipOutOpaqueSticker(canvas, { sticker, size }) {
  clipStickerRegion(canvas, { sticker, size, regionName: "opaque", clipOp: ClipOp.Difference });
}

/** Excludes the transparent part of `sticker`. */
export function clipToVisibleSticker(canvas, { sticker, size }) {
  clipStickerRegion(canvas, { sticker, size, regionName: "visible", clipOp: ClipOp.Intersect });
}

/**
 * Excludes the part of the photo that the frame and the stickers of `recipe` cover. Use it for the
 * photo only: anti-aliased paths draw several times slower through so complex a clip.
 */
export function clipToVisiblePhoto(canvas, { recipe, size }) {
  const inset = Math.floor(getOpaqueBorderWidth(recipe.frameId, size));
  canvas.clipRect(
    { x: inset, y: inset, width: size.width - 2 * inset, height: size.height - 2 * inset },
    ClipOp.Intersect,
    false,
  );
  for (const sticker of recipe.stickers) clipOutOpaqueSticker(canvas, { sticker, size });
}

/** Calls `callback(sticker)` from the bottom up, clipped to what the stickers above leave visible. */
export function forEachClippedSticker(canvas, { recipe, size }, callback) {
  // The clips are stacked from the top down, so that each restore uncovers the next sticker.
  for (const sticker of [...recipe.stickers].reverse()) {
    canvas.save();
    clipOutOpaqueSticker(canvas, { sticker, size });
  }

  for (const sticker of recipe.stickers) {
    canvas.restore();
    canvas.save();
    clipToVisibleSticker(canvas, { sticker, size });
    callback(sticker);
    canvas.restore();
  }
}
