import { Skia, TileMode } from "@shopify/react-native-skia";

/** Spaces `colors` evenly from the point `start` to the point `end`. The caller disposes it. */
export function createGradientShader({ colors, start, end }) {
  const skiaColors = colors.map((color) => Skia.Color(color));
  return Skia.Shader.MakeLinearGradient(start, end, skiaColors, null, TileMode.Clamp);
}
