import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import createMetroConfig from '../../mobile/metro.config';
import { packages } from '../../package-lock.json';
import { runExpo } from '../support/expo-export';

const ROOT = path.join(__dirname, '../..');
const USES_PERMISSION = /<uses-permission\b[^>]*android:name="([^"]+)"/g;

let androidManifest, infoPlist;

beforeAll(async () => {
  const { stdout } = await runExpo('mobile', ['config', '--type', 'introspect', '--json']);
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  androidManifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

afterEach(() => vi.unstubAllEnvs());

/** Returns the permissions that Gradle merges in from the manifests of npm packages. */
const listLibraryPermissions = () =>
  Object.keys(packages)
    .map((location) => path.join(ROOT, location, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(USES_PERMISSION)])
    .map(([, permission]) => permission);

test('Android declares only the permissions that the app uses', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of androidManifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.READ_CONTACTS',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares only the permissions that the app uses, none with a default text', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const customText = expect.stringMatching(/^Zagaye /);

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: customText,
    NSContactsUsageDescription: customText,
    NSMicrophoneUsageDescription: customText,
    NSPhotoLibraryUsageDescription: customText,
  });
});

test('iOS declares no background mode', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('both platforms register the zagaye:// scheme', () => {
  const intentFilters = androidManifest.application[0].activity[0]['intent-filter'];

  expect(intentFilters.flatMap(({ data = [] }) => data)).toEqual([
    { $: { 'android:scheme': 'zagaye' } },
  ]);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('zagaye');
});

test.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_SENTRY_DSN'])(
  "a new %s invalidates Metro's cache",
  (setting) => {
    vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://staging.zagaye.invalid');
    const previousVersion = createMetroConfig().cacheVersion;

    vi.stubEnv(setting, 'https://production.zagaye.invalid');

    expect(createMetroConfig().cacheVersion).not.toBe(previousVersion);
  },
);
