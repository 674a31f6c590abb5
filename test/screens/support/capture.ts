import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import { findAxeViolations, findHorizontalOverflow } from './checks';
import { type Screenshot, writeContactSheet } from './contact-sheet';
import { recordVisibleRoutes } from './routes';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../.cache/screens');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const DEFAULT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
/** The widest phone, and a browser window in which the app is a centred column. */
export const WIDE_VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 800, height: 700 },
];
const MAX_SCREENSHOT_ATTEMPTS = 8;

interface CaptureOptions {
  /** Replaces the default sizes, 320 × 568 and 390 × 844. */
  viewports?: ViewportSize[];
}

/** Repeats the screenshot until two in a row are equal, since layout follows a resize by some frames. */
async function takeStableScreenshot(page: Page) {
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (previous?.equals(image)) return image;
    previous = image;
  }
  throw new Error(`The page was still changing after ${MAX_SCREENSHOT_ATTEMPTS} screenshots`);
}

/**
 * Screenshots the current state of `page` in both colour schemes at each viewport, into
 * `.cache/screens/<name>/`, with a contact sheet at `.cache/screens/<name>.png`. Horizontal overflow
 * and axe violations are soft failures, so the test's later captures are still taken.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { viewports = DEFAULT_VIEWPORTS }: CaptureOptions = {},
) {
  const directory = join(OUTPUT_DIRECTORY, name);
  await mkdir(directory, { recursive: true });
  const initialViewport = page.viewportSize()!;
  const screenshots: Screenshot[] = [];

  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
      const image = await takeStableScreenshot(page);
      await writeFile(join(directory, `${variant}.png`), image);
      screenshots.push({ image, ...viewport });

      expect
        .soft(await findHorizontalOverflow(page), `overflow in ${name}, ${variant}`)
        .toEqual([]);
      if (viewport === viewports.at(-1)) {
        expect.soft(await findAxeViolations(page), `axe in ${name}, ${variant}`).toEqual([]);
      }
    }
  }

  await writeContactSheet(screenshots, `${directory}.png`);
  await recordVisibleRoutes(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(initialViewport);
}
