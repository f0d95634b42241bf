import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{backend,common,dev,scripts,test,web}/**/*.test.mjs"],
    setupFiles: ["test/support/seedProperties.mjs"],
    // Each file has its own database and no module is mocked, so files can share loaded code.
    isolate: false,
    // Node loads product code itself, which is faster than through Vite.
    server: { deps: { external: [/\/(backend|common)\/(?!.*__tests__).*\.m?js$/] } },
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000
  }
});
