export const colors = {
  page: "#070B14",
  panel: "#111A2E",
  wash: "rgba(255, 255, 255, 0.06)",
  scrim: "rgba(3, 6, 12, 0.72)",
  hairline: "rgba(147, 177, 255, 0.18)",
  outline: "rgba(147, 177, 255, 0.55)",
  text: "#F6F8FF",
  soft: "#C8D1EA",
  muted: "#8C99BA",
  onAccent: "#070B14",
  cyan: "#00E5FF",
  lavender: "#C7B7FF",
  success: "#33E7A8",
  warning: "#FFD166",
  danger: "#FF6B8A"
};

export const gradients = {
  page: [colors.page, "#09111F", "#101426"],
  card: ["rgba(23, 32, 58, 0.97)", "rgba(13, 19, 36, 0.97)"],
  action: ["#A78BFA", "#6E90FF", colors.cyan]
};

export const mapColors = {
  land: "#0A1322",
  park: "#0C2126",
  water: "#0B2340",
  street: "#1B2848",
  road: "#283A6B",
  highway: "#364D8C",
  label: colors.muted,
  route: colors.cyan,
  pickup: colors.success,
  destination: colors.lavender
};

/** A six-digit hex colour made see-through, as the ground of a badge or a chosen row. */
export const tint = (hex, opacity = 0.14) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");
