import { runInThisContext } from "node:vm";

// CanvasKit is loaded outside Jest's sandbox, so its `instanceof Array` check rejects a colour
// array made inside it.
const OuterArray = runInThisContext("Array");
const { Shader } = global.CanvasKit;
const { MakeLinearGradient } = Shader;

Shader.MakeLinearGradient = (start, end, colors, ...options) =>
  MakeLinearGradient(start, end, OuterArray.from(colors), ...options);
