const onCounter = (wall: string, goods: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
    <defs>
      <linearGradient id="round"><stop stop-opacity="0.1"/><stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="0.28"/></linearGradient>
    </defs>
    <rect width="800" height="800" fill="${wall}"/>
    <rect y="560" width="800" height="240" fill="#a9713f"/>
    <path d="M0 620h800M0 700h800" stroke="#8f5c30" stroke-width="3"/>
    <ellipse cx="420" cy="684" rx="250" ry="34" opacity="0.25"/>
    ${goods}
  </svg>`;

const fraction = (value: number) => value % 1;

/** An enamel basin piled with pieces of this size, drawn from the top of the pile down. */
export function basinOf(wall: string, colors: string[], [long, wide]: [number, number]) {
  const count = Math.round(70_000 / (long * wide));
  const pieces = Array.from({ length: count }, (_, index) => {
    const depth = Math.sqrt((index + 0.5) / count);
    const x = 400 + (fraction(index * 0.618) * 2 - 1) * (285 - long) * depth ** 0.7;
    const y = 200 + depth * 240;
    return `<ellipse rx="${long}" ry="${wide}" fill="${colors[index % colors.length]}" transform="translate(${x} ${y}) rotate(${index * 47})"/>`;
  });
  const bowl = 'M100 430Q400 470 700 430Q680 620 540 680Q400 700 260 680Q120 620 100 430';
  return onCounter(
    wall,
    `<path d="M150 460Q400 0 650 460z" fill="${colors[0]}"/>
    <g stroke="#000" stroke-opacity="0.18" stroke-width="${wide / 8}">${pieces.join('')}</g>
    <path d="${bowl}" fill="#f7f5ee"/>
    <path d="M150 540Q400 590 650 540" fill="none" stroke="#c8372d" stroke-width="22" stroke-linecap="round" stroke-dasharray="1 49"/>
    <path d="${bowl}" fill="url(#round)"/>
    <path d="M96 430Q400 474 704 430" fill="none" stroke="#22408f" stroke-width="20" stroke-linecap="round"/>`,
  );
}

export function kegOf(wall: string, oil: string) {
  const keg = 'M270 190h90l20-20h140q50 0 50 60v410q0 44-44 44H274q-44 0-44-44V270z';
  return onCounter(
    wall,
    `<rect x="272" y="136" width="86" height="58" rx="10" fill="#1f7a45"/>
    <path d="${keg}" fill="${oil}"/>
    <rect x="410" y="206" width="120" height="44" rx="22" fill="${wall}"/>
    <rect x="230" y="380" width="340" height="190" fill="#fff6e0"/>
    <path d="M400 410q46 60 46 88a46 46 0 0 1-92 0q0-28 46-88" fill="${oil}"/>
    <path d="${keg}" fill="url(#round)"/>
    <path d="M264 290v60" stroke="#fff" stroke-opacity="0.45" stroke-width="14" stroke-linecap="round"/>`,
  );
}
