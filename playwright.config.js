import { defineConfig } from "@playwright/test";
import { baseConfig } from "./test/e2e/support/baseConfig";

export default defineConfig(baseConfig, {
  testDir: "test/e2e",
  // `npm test` runs Jest at the same time.
  workers: 2,
  // Looping animations add about two thirds to the CPU time. Tests of gestures turn them back on.
  use: { reducedMotion: "reduce" },
});
