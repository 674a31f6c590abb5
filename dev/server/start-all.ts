import { once } from 'node:events';
import { createServer } from 'node:net';
import { closeOnSignal } from '../../server/src/shutdown';
import { startBackend } from './backend';
import { startExpo } from './expo';
import { prepareDatabase } from './prepare-database';
import { playHistory } from './seed/play';
import { readDevSettings } from './settings';
import { exitWith } from './setup-error';
import { welcome } from './welcome';

async function requireFreePort(port: number) {
  const probe = createServer().listen(port);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

async function main() {
  const settings = readDevSettings('warn');
  const { databaseUrl, log, port, consolePort, appPort } = settings;
  // Asked first, since the seed takes a while and Expo would move to another port.
  for (const wanted of [port, consolePort, appPort]) await requireFreePort(wanted);

  const seeded = await prepareDatabase(databaseUrl, () => {
    console.log('Filling the database with a month of sample trade. This happens once.');
    return playHistory(databaseUrl, log);
  });
  const backend = await startBackend({ ...settings, openToNetwork: true });
  const expo = startExpo(appPort, port);
  const stop = closeOnSignal(log, () => Promise.all([expo.stop(), backend.close()]));

  await expo.ready();
  console.log(welcome(settings, seeded));
  // In a terminal Expo reads the keys, so Ctrl-C may reach only Expo.
  await expo.exited;
  stop();
}

main().catch(exitWith);
