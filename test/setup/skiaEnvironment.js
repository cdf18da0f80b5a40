const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { TestEnvironment } = require("jest-environment-node");

let canvasKitPromise;

async function loadCanvasKit() {
  const canvasKit = await initializeCanvasKit();
  // CanvasKit lives outside Jest's sandbox, so its `instanceof Array` check rejects a colour array
  // made inside it.
  const { MakeLinearGradient } = canvasKit.Shader;
  canvasKit.Shader.MakeLinearGradient = (start, end, colors, ...options) =>
    MakeLinearGradient(start, end, Array.from(colors), ...options);
  return canvasKit;
}

/** Skia's own environment loads CanvasKit for each test file, and never tears its sandbox down. */
module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
