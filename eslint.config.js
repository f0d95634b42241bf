import path from "node:path";
import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const root = import.meta.dirname;
const parts = ["backend", "mobile", "web"];
const product = [...parts, "common"];

// The product never reaches into tooling, and its parts meet only in common/.
const zones = product.map((part) => ({
  target: part,
  from: ["dev", "test", "scripts", ...parts.filter((other) => other !== part)]
}));

// Not `globals.browser`: it hides an undefined `name` or `event`, and the import plugin serializes it per import.
const domGlobalNames = [
  "addEventListener",
  "AudioContext",
  "cancelAnimationFrame",
  "document",
  "GainNode",
  "location",
  "matchMedia",
  "OscillatorNode",
  "ProgressEvent",
  "requestAnimationFrame",
  "ResizeObserver",
  "scrollTo",
  "window",
  "XMLHttpRequest"
];
const domGlobals = Object.fromEntries(domGlobalNames.map((name) => [name, "readonly"]));

export default [
  { ignores: ["**/dist/", "**/.expo/", "var/", "test-results/", "mobile/android/", "mobile/ios/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaFeatures: { jsx: true } } },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    plugins: { import: imports },
    settings: {
      "import/extensions": [".js", ".jsx", ".mjs"],
      "import/ignore": ["node_modules/(?!@payana/)", "\\.(json|css|svg|png)$"],
      "import/resolver": {
        alias: {
          map: [
            ["@", path.join(root, "mobile/src")],
            ...product.map((part) => [`@payana/${part}`, path.join(root, part)])
          ],
          extensions: [".js", ".jsx", ".mjs", ".json"]
        }
      }
    },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "object-shorthand": "error",
      "prefer-const": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error"
    }
  },
  {
    files: product.map((part) => `${part}/**`),
    ignores: ["**/__tests__/**"],
    rules: { "import/no-restricted-paths": ["error", { basePath: root, zones }] }
  },
  {
    files: ["**/*.{mjs,cjs}", "**/*.config.js"],
    languageOptions: { globals: globals.node }
  },
  {
    files: ["common/**", "mobile/**"],
    languageOptions: { globals: globals["shared-node-browser"] }
  },
  {
    files: ["web/**", "dev/phone/**", "dev/**/public/**", "test/browser/**"],
    languageOptions: { globals: { ...globals["shared-node-browser"], ...domGlobals } }
  },
  {
    files: ["{mobile,web,dev/phone}/**/*.{js,jsx}"],
    languageOptions: { globals: { require: "readonly", process: "readonly" } },
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19.2" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react/no-danger": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
      "no-restricted-imports": [
        "error",
        { name: "lucide-react-native", message: "Import each icon by its path: the root adds 1.9 MB." }
      ]
    }
  },
  {
    files: ["mobile/**/__tests__/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } }
  }
];
