import { defineConfig } from "vitest/config";
import baseConfig from "../../vitest.config.js";

// Separate from `npm test`, because it needs Kannel installed.
export default defineConfig({ test: { ...baseConfig.test, include: ["test/kannel/*.spec.mjs"] } });
