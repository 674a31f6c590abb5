import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

/** What one release stored, and what a later release must still read from it. */
export interface Snapshot {
  sqlDump: string;
  /** AsyncStorage values by key. */
  deviceCache: Record<string, string>;
  expected: {
    recordedAt: string;
    /** Responses to the recorded user's requests, by name in the route table. */
    responses: { routeName: string; input: object; body: object }[];
    /** A deep link, and text that its screen renders from the cache. */
    screens: { link: string; text: string }[];
    pendingPaymentId: string;
    queuedMessageBody: string;
    unansweredIdempotencyKey: string;
  };
}

const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');
const DUMP_FILE = 'database.sql.gz';
const DEVICE_CACHE_FILE = 'device-cache.json.gz';
const EXPECTED_FILE = 'expected.json.gz';

export const listSnapshotVersions = () => readdirSync(FIXTURES_DIRECTORY);

export function readSnapshot(version: string): Snapshot {
  const readText = (file: string) =>
    gunzipSync(readFileSync(join(FIXTURES_DIRECTORY, version, file))).toString();
  return {
    sqlDump: readText(DUMP_FILE),
    deviceCache: JSON.parse(readText(DEVICE_CACHE_FILE)),
    expected: JSON.parse(readText(EXPECTED_FILE)),
  };
}

/** Throws if `version` already has a snapshot, because a released one must never change. */
export function writeSnapshot(version: string, { sqlDump, deviceCache, expected }: Snapshot) {
  const directory = join(FIXTURES_DIRECTORY, version);
  const writeText = (file: string, text: string) =>
    writeFileSync(join(directory, file), gzipSync(text), { flag: 'wx' });
  mkdirSync(directory, { recursive: true });
  writeText(DUMP_FILE, sqlDump);
  writeText(DEVICE_CACHE_FILE, JSON.stringify(deviceCache));
  writeText(EXPECTED_FILE, JSON.stringify(expected));
}
