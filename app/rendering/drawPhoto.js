import { BlendMode, FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";
import { findFilter } from "./filterCatalog";
import { createGradientShader } from "./gradient";

/** Returns the centred part of `photo` that has the aspect ratio of `size`. */
function getCenteredSourceRect(photo, size) {
  const scale = Math.min(photo.width() / size.width, photo.height() / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (photo.width() - width) / 2, y: (photo.height() - height) / 2, width, height };
}

function getPointInRect(rect, fraction) {
  return { x: rect.x + fraction.x * rect.width, y: rect.y + fraction.y * rect.height };
}

function createPhotoShader(photo, gradient, sourceRect) {
  const photoShader = photo.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    // On a CPU surface this mode builds mipmaps only for a photo drawn below half its size.
    MipmapMode.Nearest,
  );
  if (!gradient) return photoShader;

  const gradientShader = createGradientShader({
    colors: gradient.colors,
    start: getPointInRect(sourceRect, gradient.start),
    end: getPointInRect(sourceRect, gradient.end),
  });
  const blendShader = Skia.Shader.MakeBlend(BlendMode.HardLight, photoShader, gradientShader);
  photoShader.dispose();
  gradientShader.dispose();
  return blendShader;
}

/** Covers `size` with `photo`, scaling and filtering it in one pass over the pixels. */
export function drawPhoto(canvas, { photo, filterId, size }) {
  const filter = findFilter(filterId);
  const sourceRect = getCenteredSourceRect(photo, size);
  const shader = createPhotoShader(photo, filter?.gradient, sourceRect);
  const colorFilter = filter && Skia.ColorFilter.MakeMatrix(filter.matrix);
  const paint = Skia.Paint();
  paint.setShader(shader);
  if (colorFilter) paint.setColorFilter(colorFilter);

  const scale = size.width / sourceRect.width;
  canvas.save();
  canvas.scale(scale, scale);
  canvas.translate(-sourceRect.x, -sourceRect.y);
  canvas.drawRect(sourceRect, paint);
  canvas.restore();

  paint.dispose();
  colorFilter?.dispose();
  shader.dispose();
}
