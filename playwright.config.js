import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/browser/support/chromium.mjs";

const { executablePath, args } = launchOptions();
// A test's page lives for seconds, so V8's optimizing compilers cost more CPU time than they save.
const DISABLE_OPTIMIZERS = "--js-flags=--max-optimized-bytecode-size=0 --no-maglev";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.mjs",
  globalSetup: "./test/browser/support/build.mjs",
  // The code is plain JavaScript, so Playwright need not transpile it.
  build: { external: ["**/*"] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: process.env.SHOTS_DIR ? 240_000 : 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath, args: [...args, DISABLE_OPTIMIZERS] },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IN",
    // Not the service's zone, so that a time shown in the device's own zone fails its test.
    timezoneId: "America/New_York",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure"
  }
});
