import sharp from 'sharp';

const GAP = 12;
const BACKGROUND = '#808080';

export interface Screenshot {
  image: Buffer;
  width: number;
  height: number;
}

/** Writes `screenshots` side by side into one PNG at `outputPath`. */
export async function writeContactSheet(screenshots: Screenshot[], outputPath: string) {
  const layers: sharp.OverlayOptions[] = [];
  let width = GAP;
  for (const screenshot of screenshots) {
    layers.push({ input: screenshot.image, left: width, top: GAP });
    width += screenshot.width + GAP;
  }
  const height = Math.max(...screenshots.map((screenshot) => screenshot.height)) + 2 * GAP;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(layers)
    .toFile(outputPath);
}
