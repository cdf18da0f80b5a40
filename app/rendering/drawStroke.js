import { PaintStyle, Skia, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";

/** Returns a paint with round caps and joins. The caller disposes it. */
export function createStrokePaint(color, strokeWidth) {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Curves through the midpoints of consecutive `points`, so that a fast stroke has no corners. */
function createStrokePath(points, size) {
  "worklet";
  const builder = Skia.PathBuilder.Make();
  let x = points[0] * size.width;
  let y = points[1] * size.height;
  builder.moveTo(x, y);
  for (let index = 2; index < points.length; index += 2) {
    const nextX = points[index] * size.width;
    const nextY = points[index + 1] * size.height;
    builder.quadTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
    x = nextX;
    y = nextY;
  }
  // For a single point this segment has zero length, and its round caps form a dot.
  builder.lineTo(x, y);

  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Draws one EditRecipe stroke on a photo of `size`. */
export function drawStroke(canvas, { stroke, size }) {
  "worklet";
  if (stroke.points.length === 0) return;

  const path = createStrokePath(stroke.points, size);
  const paint = createStrokePaint(stroke.color, stroke.width * Math.min(size.width, size.height));
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}
