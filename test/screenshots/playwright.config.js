import { defineConfig } from "@playwright/test";
import { baseConfig } from "../e2e/support/baseConfig";
import { SCREEN_SIZES } from "./screenSizes";

export default defineConfig(baseConfig, {
  use: { deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
  projects: SCREEN_SIZES.map(({ name, viewport }) => ({ name, use: { viewport } })),
});
