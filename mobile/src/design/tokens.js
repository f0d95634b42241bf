export { colors, gradients, mapColors, tint } from "@payana/common/palette.js";

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28, xxl: 36, gutter: 20 };
export const radii = { control: 12, card: 16, sheet: 22, pill: 999 };
export const sizes = { target: 44, control: 54, navigation: 68 };
export const shadows = { card: "0 12px 28px rgba(0, 0, 0, 0.28)" };

export const type = {
  display: { fontSize: 28, lineHeight: 38, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 30, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 16 }
};
