import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { naira } from '@zagaye/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/server/seed/cast';
import { chromiumOptions } from '../e2e/support/chromium';
import { signInOnScreen } from '../e2e/support/onboarding';
import { APP_URL, createPhones } from '../e2e/support/phones';
import { serveSite } from '../e2e/support/site';
import { openTab, shown } from '../e2e/support/steps';
import { EXPORTED_API_PORT, exportWebApp } from '../e2e/support/web-export';
import { exportApp } from '../support/expo-export';
import { startWorld } from '../support/server/world';
import { findDevOnlyStrings } from './dev-only';

const PLATFORMS = ['android', 'ios', 'web'];
const API_HOST = `${APP_URL.hostname}:${EXPORTED_API_PORT}`;
// With an empty cache, Metro transforms every module once for each platform.
const EXPORT_TIMEOUT_MS = 1_200_000;

let outputDirectory;

const exportProductionApp = (apiUrl, directory) =>
  exportApp({
    project: 'mobile',
    platforms: PLATFORMS,
    outputDirectory: directory,
    // Minifying is slow, and does not change which modules are bundled.
    flags: ['--no-bytecode', '--no-minify', '--source-maps'],
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_SENTRY_DSN: undefined },
  });

/** Returns the contents of a platform's bundles (`.js`) or source maps (`.map`). */
async function readBundleFiles(directory, platform, extension) {
  const bundleDirectory = path.join(directory, '_expo/static/js', platform);
  const names = (await readdir(bundleDirectory)).filter((name) => name.endsWith(extension));
  return Promise.all(names.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')));
}

/** Returns the path of every bundled module, from the repository root. */
async function listSources(directory, platform) {
  const sourceMaps = await readBundleFiles(directory, platform, '.map');
  return sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

const isDevOrTestSource = (source) => /^\/(dev|test)\//.test(source);

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'zagaye-app-'));
  await exportProductionApp(`http://${API_HOST}`, outputDirectory);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(PLATFORMS)('the %s export', (platform) => {
  test('has no module from dev/ or test/', async () => {
    const sources = await listSources(outputDirectory, platform);
    expect(sources).toContain('/mobile/index.ts');
    expect(sources.filter(isDevOrTestSource)).toEqual([]);
  });

  test('has the configured server address', async () => {
    const bundles = await readBundleFiles(outputDirectory, platform, '.js');
    expect(bundles.some((bundle) => bundle.includes(API_HOST))).toBe(true);
  });
});

test('no export has a test login', async () => {
  expect(await findDevOnlyStrings(outputDirectory)).toEqual([]);
});

test('the module check detects the dev entry', { timeout: EXPORT_TIMEOUT_MS }, async () => {
  const sources = await listSources(await exportWebApp(), 'web');
  expect(sources.filter(isDevOrTestSource)).toContain('/dev/app/local-push.ts');
});

test('the login check detects the seed', async () => {
  const seedDirectory = path.join(__dirname, '../../dev/server/seed');
  expect(await findDevOnlyStrings(seedDirectory)).toContain(TEST_LOGINS.amaka.name);
});

test.each([
  ['missing', undefined],
  ['not HTTPS', 'http://api.zagaye.invalid'],
])('the export fails if the server address is %s', async (_, apiUrl) => {
  await expect(exportProductionApp(apiUrl, path.join(outputDirectory, 'failed'))).rejects.toThrow(
    "EXPO_PUBLIC_API_URL must be the server's https:// URL",
  );
});

test('the web export signs in to a real server and shows the balance', async () => {
  const world = await startWorld();
  onTestFinished(() => world.stop());
  const site = await serveSite(outputDirectory);
  onTestFinished(() => site.close());
  const browser = await chromium.launch(
    chromiumOptions({ [APP_URL.host]: site.host, [API_HOST]: new URL(world.url).host }),
  );
  onTestFinished(() => browser.close());
  const phones = createPhones(browser);
  const member = await world.signUp({ balanceKobo: naira(12_345) });

  const page = await phones.open();
  await signInOnScreen(page, world, member);
  await openTab(page, 'Wallet');

  await shown(page, '₦12,345').first().waitFor();
  expect(phones.errors).toEqual([]);
}, 180_000);
