import { closeOnSignal } from '../../server/src/shutdown';
import { startBackend } from './backend';
import { prepareDatabase } from './prepare-database';
import { playHistory } from './seed/play';
import { readDevSettings } from './settings';
import { exitWith } from './setup-error';

async function main() {
  const withSeed = process.argv.includes('--seed');
  const settings = readDevSettings('info');
  const { databaseUrl, log, port, consolePort } = settings;
  const seed = () => playHistory(databaseUrl, log.child({}, { level: 'warn' }));

  await prepareDatabase(databaseUrl, withSeed ? seed : undefined);
  const backend = await startBackend({ ...settings, openToNetwork: true });
  closeOnSignal(log, backend.close);
  console.log(`API: http://localhost:${port}\nConsole: http://localhost:${consolePort}`);
}

main().catch(exitWith);
