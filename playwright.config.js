import { defineConfig } from "@playwright/test";
import { baseConfig } from "./test/e2e/support/baseConfig";

export default defineConfig(baseConfig, { testDir: "test/e2e" });
