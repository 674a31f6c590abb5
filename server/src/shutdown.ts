import type { Logger } from 'pino';

// A payment waits at most 8 seconds for the partner; orchestrators commonly kill after 30.
const DEADLINE_MS = 25_000;

/** On SIGTERM, Ctrl-C or a closed terminal, runs `close` once and exits. Returns that step. */
export function closeOnSignal(log: Logger, close: () => Promise<unknown>) {
  let closing = false;

  function giveUp(err: unknown) {
    log.error({ err }, 'could not stop cleanly');
    process.exit(1);
  }

  function stop(signal?: NodeJS.Signals) {
    // npm passes on a Ctrl-C that the terminal has already sent.
    if (closing) return;
    closing = true;
    log.info({ signal }, 'stopping');
    setTimeout(() => giveUp(new Error('Work was still in flight at the deadline')), DEADLINE_MS);
    close().then(() => process.exit(0), giveUp);
  }

  process.on('SIGTERM', stop).on('SIGINT', stop).on('SIGHUP', stop);
  return stop;
}
