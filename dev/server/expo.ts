import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from './setup-error';

const POLL_MS = 250;

/** Starts Expo on the app's dev entry. It shares this terminal, for its QR code and its keys. */
export function startExpo(appPort: number, apiPort: number) {
  const expo = spawn('expo', ['start', '--port', String(appPort)], {
    cwd: path.join(__dirname, '..'),
    stdio: 'inherit',
    // CI would turn hot reload off.
    env: {
      ...process.env,
      CI: undefined,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
  const exited = once(expo, 'exit');
  process.once('exit', () => expo.kill());

  const answers = () =>
    fetch(`http://localhost:${appPort}/status`).then(
      (response) => response.ok,
      () => false,
    );

  return {
    exited,
    async ready() {
      while (!(await answers())) {
        if (expo.exitCode) throw new SetupError('Expo could not start: its reason is above.');
        await sleep(POLL_MS);
      }
    },
    async stop() {
      expo.kill();
      await exited;
    },
  };
}
