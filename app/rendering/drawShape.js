import { ClipOp, Skia } from "@shopify/react-native-skia";
import { clipToVisibleSticker } from "./culling";
import { drawSticker } from "./drawSticker";
import { createStrokePaint } from "./drawStroke";
import { createGradientShader } from "./gradient";

function createFillPaint(fill) {
  const paint = Skia.Paint();
  if (typeof fill === "string") {
    paint.setColor(Skia.Color(fill));
  } else {
    const shader = createGradientShader(fill);
    paint.setShader(shader);
    shader.dispose();
  }
  return paint;
}

function drawPath(canvas, { path, fill, stroke, strokeWidth }) {
  const skiaPath = Skia.Path.MakeFromSVGString(path);
  const paints = [];
  if (fill) paints.push(createFillPaint(fill));
  if (stroke) paints.push(createStrokePaint(stroke, strokeWidth));
  for (const paint of paints) {
    canvas.drawPath(skiaPath, paint);
    paint.dispose();
  }
  skiaPath.dispose();
}

function applyClipPath(canvas, clipPath) {
  const skiaPath = Skia.Path.MakeFromSVGString(clipPath);
  canvas.clipPath(skiaPath, ClipOp.Intersect, true);
  skiaPath.dispose();
}

function drawShapeSticker(canvas, { stickerId, edgeLength }, { stickerImages, isCullingEnabled }) {
  const sticker = { stickerId, x: 0, y: 0, scale: 1, rotation: 0 };
  const size = { width: edgeLength, height: edgeLength };
  if (isCullingEnabled) clipToVisibleSticker(canvas, { sticker, size });
  drawSticker(canvas, { sticker, stickerImages, size });
}

/**
 * Draws `shape`, the plain object that frames are made of. Every field is optional:
 * - `x`, `y`, `rotationDeg`, `scale`, `isMirrored`: the transform of the shape and its children
 * - `clipPath`: SVG path data that clips the shape and its children
 * - `path`: SVG path data, painted with `fill` (a colour or a gradient), `stroke` and `strokeWidth`
 * - `stickerId`: a sticker centred on the origin, with an edge of `edgeLength`
 * - `children`: shapes drawn above this one; a sticker has none
 *
 * `stickerOptions` has the `stickerImages` and `isCullingEnabled` of `drawEditRecipe`.
 */
export function drawShape(canvas, shape, stickerOptions) {
  const { x = 0, y = 0, rotationDeg = 0, scale = 1, isMirrored = false, children = [] } = shape;

  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotationDeg, 0, 0);
  canvas.scale(isMirrored ? -scale : scale, scale);
  if (shape.clipPath) applyClipPath(canvas, shape.clipPath);
  if (shape.path) drawPath(canvas, shape);
  if (shape.stickerId) drawShapeSticker(canvas, shape, stickerOptions);
  children.forEach((child) => drawShape(canvas, child, stickerOptions));
  canvas.restore();
}
