const tile = (size: number, ground: string, marks: string, turn = 0) =>
  `<pattern id="print" width="${size}" height="${size}" patternUnits="userSpaceOnUse" patternTransform="rotate(${turn})">
    <rect x="-1" y="-1" width="${size + 2}" height="${size + 2}" fill="${ground}"/>${marks}
  </pattern>`;

const rings = (x: number, y: number, radii: number[], style: string) =>
  radii.map((r) => `<circle cx="${x}" cy="${y}" r="${r}" fill="none" ${style}/>`).join('');

const atCorners = (size: number, draw: (x: number, y: number) => string) =>
  [0, size].flatMap((x) => [0, size].map((y) => draw(x, y))).join('');

/** A print that hangs in soft folds, its lines made uneven as dye leaves them. */
const draped = (print: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
    <defs>
      ${print}
      <filter id="dye">
        <feTurbulence type="fractalNoise" baseFrequency="0.012" numOctaves="2"/>
        <feDisplacementMap in="SourceGraphic" scale="22" xChannelSelector="R" yChannelSelector="G"/>
      </filter>
      <linearGradient id="folds" x2="0.36" y2="0.12" spreadMethod="repeat">
        <stop stop-opacity="0.32"/><stop offset="0.3" stop-opacity="0"/>
        <stop offset="0.3" stop-color="#fff" stop-opacity="0"/><stop offset="0.55" stop-color="#fff" stop-opacity="0.14"/>
        <stop offset="0.75" stop-color="#fff" stop-opacity="0"/><stop offset="0.75" stop-opacity="0"/>
        <stop offset="1" stop-opacity="0.32"/>
      </linearGradient>
    </defs>
    <rect width="800" height="800" fill="url(#print)"/>
    <rect x="-40" y="-40" width="880" height="880" fill="url(#print)" filter="url(#dye)"/>
    <rect width="800" height="800" fill="url(#folds)"/>
  </svg>`;

export function adire(ground: string, resist: string) {
  const line = `stroke="${resist}" stroke-width="7"`;
  const dots = `${line} stroke-linecap="round" stroke-dasharray="1 17"`;
  const corners = atCorners(280, (x, y) => rings(x, y, [12, 56], line) + rings(x, y, [34], dots));
  const moon = rings(140, 140, [14, 40, 92, 118], line) + rings(140, 140, [66], dots);
  return draped(tile(280, ground, moon + corners, 12));
}

export function ankara(ground: string, petal: string, heart: string) {
  const petals = [0, 45, 90, 135, 180, 225, 270, 315].map(
    (turn) =>
      `<path d="M150 150Q108 78 150 26Q192 78 150 150" fill="${petal}" stroke="#1d1b24" stroke-width="5" transform="rotate(${turn} 150 150)"/>`,
  );
  const eye = (x: number, y: number) =>
    `<circle cx="${x}" cy="${y}" r="34" fill="${heart}" stroke="#1d1b24" stroke-width="5"/><circle cx="${x}" cy="${y}" r="13" fill="#fff6e0"/>`;
  return draped(tile(300, ground, petals.join('') + eye(150, 150) + atCorners(300, eye), -15));
}

export function asoOke(ground: string, stripe: string, thread: string) {
  const band = (x: number, width: number, color: string) =>
    `<rect x="${x}" width="${width}" height="200" fill="${color}"/>`;
  const diamonds = [0, 50, 100, 150].map(
    (y) => `<path d="M60 ${y + 5}l16 20-16 20-16-20z" fill="${thread}"/>`,
  );
  const bands =
    band(30, 60, stripe) + band(18, 5, thread) + band(97, 5, thread) + band(150, 14, thread);
  return draped(tile(200, ground, bands + diamonds.join(''), 18));
}

export function lace(ground: string, thread: string) {
  const loops = [0, 30, 60, 90, 120, 150].map(
    (turn) =>
      `<ellipse cx="100" cy="100" rx="66" ry="17" fill="none" stroke="${thread}" stroke-width="4" transform="rotate(${turn} 100 100)"/>`,
  );
  const beads = `stroke="${thread}" stroke-width="8" stroke-linecap="round" stroke-dasharray="1 14"`;
  const edging =
    rings(100, 100, [84], beads) + atCorners(200, (x, y) => rings(x, y, [14, 36], beads));
  return draped(tile(200, ground, loops.join('') + edging, 30));
}
