import path from "node:path";
import { entryFor, pages } from "@payana/common/pages.js";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";
import { paletteTokens } from "./plugins/paletteTokens.mjs";
import { precompress } from "./plugins/precompress.mjs";

const root = import.meta.dirname;
const entries = new Set(Object.values(pages).map((page) => path.join(root, entryFor(page))));

export default defineConfig({
  root,
  appType: "mpa",
  plugins: [react(), paletteTokens(), precompress()],
  build: {
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
    rolldownOptions: { input: [...entries] }
  }
});
