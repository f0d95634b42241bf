// Hotel pictures, drawn as SVG on a 480 × 300 canvas.
const moods = [
  { sky: ["#27306B", "#F29E76"], wall: "#EBD9BF", trim: "#B4552D", cloth: "#1F7A7A" },
  { sky: ["#3E8FD6", "#CFEAF7"], wall: "#F4EBDD", trim: "#7A4B2E", cloth: "#C8433B" },
  { sky: ["#1B1F4B", "#8A67B8"], wall: "#D9D2EA", trim: "#4B3F86", cloth: "#E0A030" },
  { sky: ["#2C7C93", "#F6D79B"], wall: "#E9B79A", trim: "#8F3B32", cloth: "#2F5D9E" },
  { sky: ["#101B3D", "#2F6E95"], wall: "#CFDDD3", trim: "#2E5D50", cloth: "#B8456F" }
];

const LAMP = "#FFDD94";
const LEAF = "#17493F";

const box = (x, y, width, height, fill, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
const disc = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
const faint = (opacity, ...parts) => `<g opacity="${opacity}">${parts.join("")}</g>`;
const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join("");

const arch = (x, y, width, height, fill) =>
  shape(`M${x} ${y + height}V${y + width / 2}a1 1 0 0 1 ${width} 0V${y + height}z`, fill);

const palm = (x, ground, height) =>
  shape(`M${x - 4} ${ground}q10 ${-height / 2} 3 ${-height}h4q9 ${height / 2} 2 ${height}z`, "#3B2C2A") +
  repeat(
    7,
    (leaf) =>
      `<g transform="translate(${x} ${ground - height}) rotate(${leaf * 38 - 204})">${shape("M0 0q26-17 54 2q-28-2-54-2z", LEAF)}</g>`
  );

const hills = (y) => faint(0.3, shape(`M0 ${y}q70-55 150-12t170-18t160 20v120H0z`, "#1B2350"));

function front({ wall, trim }, variant) {
  const floors = 2 + (variant % 3 === 0 ? variant % 2 : 1);
  const roof = 196 - floors * 42;
  const pane = (floor, bay) =>
    arch(121 + bay * 36, roof + 10 + floor * 42, 22, 28, (floor * 3 + bay + variant) % 4 ? LAMP : trim);
  return [
    faint(0.85, disc(400, 58, 20, "#FFF3D1")),
    hills(215),
    arch(210, roof - 40, 60, 34, wall),
    repeat(2, (side) => arch(110 + side * 232, roof - 26, 28, 20, wall)),
    box(106, roof, 268, 258 - roof, wall),
    repeat(floors + 1, (floor) => box(100, roof - 4 + floor * 43, 280, 5, trim, 2)),
    repeat(floors, (floor) => repeat(7, (bay) => pane(floor, bay))),
    repeat(5, (bay) => arch(123 + bay * 50, 210, 34, 48, bay === 2 ? LAMP : trim)),
    box(0, 258, 480, 42, "#1D3B36"),
    faint(0.6, shape("M220 258h40l44 42H176z", wall)),
    palm(52, 274, 140),
    palm(428, 274, 116)
  ];
}

const room = ({ wall, trim, cloth }) => [
  hills(170),
  shape("M0 0h480v300H0zM352 84v108h92V84a46 46 0 0 0-92 0z", wall),
  box(396, 38, 4, 154, trim),
  box(344, 190, 108, 7, trim, 2),
  box(0, 238, 480, 62, "#6A4634"),
  faint(0.5, shape("M50 256h270l34 38H16z", cloth)),
  repeat(
    3,
    (frame) =>
      box(122 + frame * 44, 48, 36, 46, trim, 2) + disc(140 + frame * 44, 71, 10, frame === 1 ? cloth : LAMP)
  ),
  box(92, 116, 184, 90, trim, 12),
  repeat(2, (side) => box(108 + side * 80, 152, 72, 34, "#FFFFFF", 12)),
  shape("M94 180h180l22 56v26H72v-26z", "#F7F4EE"),
  shape("M81 212h206l9 24v14H72v-14z", cloth),
  repeat(2, (side) => {
    const x = 54 + side * 260;
    return (
      faint(0.4, disc(x, 156, 32, LAMP)) +
      box(x - 2, 164, 4, 30, trim) +
      shape(`M${x - 10} 142h20l7 26h-34z`, "#FFF3D1") +
      box(x - 19, 194, 38, 46, trim, 3)
    );
  })
];

const courtyard = ({ wall, trim, cloth }) => [
  faint(0.85, disc(96, 48, 18, "#FFF3D1")),
  hills(110),
  box(0, 104, 480, 196, wall),
  box(0, 96, 480, 10, trim),
  repeat(7, (bay) => arch(16 + bay * 67, 120, 46, 76, trim) + disc(39 + bay * 67, 146, 5, LAMP)),
  faint(0.18, box(0, 196, 480, 104, trim)),
  shape("M116 212h248l76 78H40z", "#FFFFFF"),
  shape("M121 217h238l66 68H55z", "#2BA8C4"),
  faint(
    0.45,
    repeat(6, (wave) => box(130 + ((wave * 83) % 190), 226 + wave * 9, 44, 2, "#FFFFFF", 1))
  ),
  repeat(
    2,
    (side) =>
      box(167 + side * 144, 166, 2, 42, "#3B2C2A") + shape(`M${134 + side * 144} 170q34-36 68 0z`, cloth)
  ),
  palm(36, 246, 170),
  palm(446, 246, 186)
];

const scenes = { front, room, courtyard };

export const sceneNames = Object.keys(scenes);

export function drawScene(name, variant) {
  const mood = moods[variant % moods.length];
  const sky = mood.sky
    .map((color, index) => `<stop offset="${index * 0.75}" stop-color="${color}"/>`)
    .join("");
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="600" viewBox="0 0 480 300">
    <linearGradient id="sky" x2="0" y2="1">${sky}</linearGradient>
    ${box(0, 0, 480, 300, "url(#sky)")}${scenes[name](mood, variant).join("")}</svg>`;
}
