// CanvasKit is loaded outside Jest's sandbox, so its `instanceof Array` check rejects a colour
// array made inside it. structuredClone also comes from outside, and returns an array from there.
const { Shader } = global.CanvasKit;
const { MakeLinearGradient } = Shader;

Shader.MakeLinearGradient = (start, end, colors, ...options) =>
  MakeLinearGradient(start, end, structuredClone(colors), ...options);
