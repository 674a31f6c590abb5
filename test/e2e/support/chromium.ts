import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH to it.');
  return found;
}

/** `addresses` maps each `host:port` that pages ask for to the one that serves it. No other resolves. */
export function chromiumOptions(addresses: Record<string, string>) {
  const rules = Object.entries(addresses).map(([asked, served]) => `MAP ${asked} ${served}`);
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${[...rules, 'MAP * ~NOTFOUND', 'EXCLUDE 127.0.0.1', 'EXCLUDE localhost'].join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--use-fake-device-for-media-stream',
    ],
  };
}
