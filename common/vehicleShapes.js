// Each class from the side, facing right, on one scale, so that their sizes can be compared.
import { colors } from "./palette.js";

export const vehicleBox = { width: 72, height: 36 };

const ground = 34;
const disc = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

function layers({ body, glass, lamps, axles, tyre }) {
  const wheels = (radius) => axles.map((x) => disc(x, ground - tyre, radius)).join("");
  return [
    { part: "body", d: body, fill: colors.soft },
    { part: "glass", d: glass, fill: colors.panel },
    { part: "lamps", d: lamps, fill: colors.cyan },
    { part: "arches", d: wheels(tyre + 1.25), fill: colors.panel },
    { part: "tyres", d: wheels(tyre), fill: colors.muted },
    { part: "hubs", d: wheels(tyre / 2), fill: colors.panel }
  ];
}

/** For each class, the SVG paths `{part, d, fill}` to draw in order inside `vehicleBox`. */
export const vehicleShapes = {
  auto: layers({
    body: "M17 30q-2 0-2-2V13q0-8 8-8h22q3 0 4 3l3.5 10q4 1.5 4.5 6v2l-7 4z",
    glass:
      "M27 9h10v17h-5q-1-6-7-7v-8q0-2 2-2zM39 9h6.5q1 0 1.3 1l2.7 8-4 1.5V26H39zM18.5 13q0-3 3-3.5V16h-3z",
    lamps: "M53.5 18.5q2.2 1.2 3 3.5h-3z",
    axles: [24, 53],
    tyre: 4
  }),
  micro: layers({
    body: "M16 30q-2 0-2-2v-7q1-11 8-12 9-1.2 17 0 5 1 12 9 7 2 7 7v3q0 2-2 2z",
    glass: "M19 18q1-6 4.5-6.5L31 11v7zM33 11l5.5.4q3.5.8 8.5 6.6H33z",
    lamps: "M53 21h3.7q.9 1 1.2 2.5H55z",
    axles: [22, 49],
    tyre: 4
  }),
  mini: layers({
    body: "M11 30q-2 0-2-2v-7l5-8.5-2-2q14-2.5 25-1 5 .8 12 7.5 9 1 12 3.5 2 1.5 2 4.5v3q0 2-2 2z",
    glass: "M15.5 17l3.5-5 10-.7v6.2zM31 11.3l5.5.4q3.5.6 8.5 6.1l-14-.2z",
    lamps: "M56 20.5h5q1.3 1 1.7 2.5H59z",
    axles: [19, 52],
    tyre: 4.5
  }),
  prime: layers({
    body: "M4 29.5q-2 0-2-2V20q0-2 2-2l8-.7q7-6.3 13-6.8 8-.8 15 0 4 .6 12 7 11 .8 15.5 3Q70 21.7 70 25v3q0 2-2 2z",
    glass: "M17 17.7q4.5-4.5 8.5-5l6.5-.4v5.5zM34 12.3l5.5.3q3 .5 8.5 5.4l-14-.2z",
    lamps: "M62 21h6.3q1 .8 1.4 2.2H65z",
    axles: [16, 57],
    tyre: 4.5
  }),
  suv: layers({
    body: "M5 29q-2 0-2-2V16l2.5-8Q6.2 6 8 6h33q2 0 3.3 1.5L50.5 14l15 1.5Q69 16 69 19v8q0 2-2 2zM12 3h25l1.5 1.7h-28z",
    glass: "M6.5 14.5l1.8-6H18v6zM20 8.5h11v6H20zM33 8.5h8.3l5.7 6H33z",
    lamps: "M63 18h5.9l.1 2.5h-5z",
    axles: [16, 56],
    tyre: 5.5
  })
};
