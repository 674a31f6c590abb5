import { appendFileSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { type Page, test } from '@playwright/test';

const APP_DIRECTORY = resolve(__dirname, '../../../mobile');
const TEST_ID_PREFIX = 'route-';
/** A top-level key of a param list type. The type check requires one for every navigator route. */
const PARAM_LIST_KEY = /(?<=^ {2})[A-Z]\w+(?=:)/gm;

const getRouteLogPath = () => join(test.info().project.outputDir, 'captured-routes.txt');
const sortUnique = (names: string[]) => [...new Set(names)].sort();

export function listDeclaredRoutes() {
  const screensDirectory = join(APP_DIRECTORY, 'screens');
  const paramFiles = readdirSync(screensDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => basename(file) === 'params.ts')
    .map((file) => join(screensDirectory, file));
  return sortUnique(
    [...paramFiles, join(APP_DIRECTORY, 'navigation/types.ts')].flatMap(
      (file) => readFileSync(file, 'utf8').match(PARAM_LIST_KEY) ?? [],
    ),
  );
}

/** Appends the routes that `page` displays to the log that all workers of this run share. */
export async function recordVisibleRoutes(page: Page) {
  const testIds = await page
    .locator(`[data-testid^="${TEST_ID_PREFIX}"]:not([aria-hidden="true"] *)`)
    .filter({ visible: true })
    .evaluateAll((frames) => frames.map((frame) => frame.dataset.testid!));
  const logPath = getRouteLogPath();
  mkdirSync(dirname(logPath), { recursive: true });
  for (const testId of testIds) appendFileSync(logPath, `${testId.slice(TEST_ID_PREFIX.length)}\n`);
}

export const listCapturedRoutes = () =>
  sortUnique(readFileSync(getRouteLogPath(), 'utf8').trim().split('\n'));
