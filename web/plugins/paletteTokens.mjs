import { colors, gradients, mapColors } from "@payana/common/palette.js";

const kebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const tokens = [
  ...Object.entries(colors).map(([name, colour]) => `--${kebabCase(name)}:${colour}`),
  ...Object.entries(gradients).map(([name, stops]) => `--${name}-stops:${stops.join()}`),
  `--land:${mapColors.land}`
];

/** Puts the palette in each page as CSS variables: `--cyan`, `--on-accent`, `--card-stops`. */
export const paletteTokens = () => ({
  name: "payana:palette-tokens",
  transformIndexHtml: () => [
    { tag: "meta", attrs: { name: "theme-color", content: colors.page }, injectTo: "head" },
    { tag: "style", children: `:root{${tokens.join(";")};background:var(--page)}`, injectTo: "head" }
  ]
});
