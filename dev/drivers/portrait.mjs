const skins = ["#B9794F", "#A5673F", "#C98E63", "#8F5836"];
const shirts = ["#C8B07A", "#E9EEF7", "#4F79B8", "#5C8F78", "#A65454"];
const walls = ["#9FC3D9", "#C7BFE3", "#A9D1BF"];

const HAIR = "#1F1A1C";
const moustache = `<path d="M78 122q12-11 22-4q10-7 22 4q-12 3-22 1q-10 2-22-1z" fill="${HAIR}"/>`;

/** A simulated driver's passport photo, as SVG. Each whole number gives its own. */
export function drawPortrait(number) {
  const [skin, shirt, wall] = [skins, shirts, walls].map((choices) => choices[number % choices.length]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 200 200">
    <rect width="200" height="200" fill="${wall}"/>
    <path d="M18 200q4-38 60-46h44q56 8 60 46z" fill="${shirt}"/>
    <path d="M82 130h36v26l-18 20l-18-20z" fill="${skin}"/>
    <path d="M82 130h36v18q-18 12-36 0z" opacity=".18"/>
    <path d="M80 150l20 26l-16 8l-16-26zM120 150l-20 26l16 8l16-26z" fill="${shirt}" stroke="#000" stroke-opacity=".2"/>
    <ellipse cx="60" cy="98" rx="7" ry="11" fill="${skin}"/><ellipse cx="140" cy="98" rx="7" ry="11" fill="${skin}"/>
    <path d="M61 80q0-42 39-42t39 42v26q-4 40-39 42q-35-2-39-42z" fill="${skin}"/>
    <path d="M58 94q-10-58 34-64q56-6 50 64q-6-12-8-30q-30 6-56-6q-14 10-20 36z" fill="${HAIR}"/>
    <path d="M72 84q10-6 20-1M108 83q10-5 20 1" fill="none" stroke="${HAIR}" stroke-width="4" stroke-linecap="round"/>
    <ellipse cx="83" cy="95" rx="7" ry="4" fill="#fff"/><ellipse cx="117" cy="95" rx="7" ry="4" fill="#fff"/>
    <circle cx="83" cy="95" r="3.6" fill="${HAIR}"/><circle cx="117" cy="95" r="3.6" fill="${HAIR}"/>
    <path d="M97 98l-4 14q7 4 14 0" fill="none" stroke="#000" stroke-opacity=".25" stroke-width="2" stroke-linecap="round"/>
    <path d="M88 128q12 9 24 0" fill="none" stroke="#6B2F2A" stroke-width="3" stroke-linecap="round"/>
    ${number % 3 === 2 ? "" : moustache}
  </svg>`;
}
