import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { DAY_MS } from '@zagaye/contract';
import { exportApp } from '../../support/expo-export';

/** The port that the export calls. Nothing listens there: the browser maps it to a test's server. */
export const EXPORTED_API_PORT = 4999;

const ROOT = resolve(__dirname, '../../..');
const EXPORTS = join(ROOT, '.cache/web');
const SOURCES = ['contract', 'mobile', 'dev/app', 'dev/app.config.ts', 'package-lock.json'];
const NOT_SOURCE = /^(\.|node_modules$|dist$|android$|ios$)|\.tsbuildinfo$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

function hashOfSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function removeOldExports() {
  for (const folder of readdirSync(EXPORTS).map((name) => join(EXPORTS, name))) {
    if (statSync(folder).mtimeMs < Date.now() - DAY_MS) rmSync(folder, { recursive: true });
  }
}

/** Returns the directory of the dev entry's web export, which is cached by a hash of its sources. */
export async function exportWebApp() {
  const directory = join(EXPORTS, hashOfSources());
  if (existsSync(directory)) return directory;

  const temporaryDirectory = `${directory}-${process.pid}`;
  await exportApp({
    project: 'dev',
    platforms: ['web'],
    outputDirectory: temporaryDirectory,
    flags: ['--no-minify', '--source-maps'],
    env: { EXPO_PUBLIC_API_PORT: String(EXPORTED_API_PORT) },
  });
  if (!existsSync(directory)) renameSync(temporaryDirectory, directory);
  removeOldExports();
  return directory;
}
