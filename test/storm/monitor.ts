import { type Counts, incrementCount } from './counts';

const ERROR_LEVEL = 50;
const CONNECTION_ERROR = /57P01|Connection terminated|not queryable|ECONNRESET|EPIPE/;
// Its cron schedule can fire mid-run, when the ledger lags the bank by the undelivered webhooks.
const DAILY_AUDIT_MESSAGE = 'the audit found problems';
const MAX_OUTPUT_LENGTH = 2_000;

/** Records as a violation each crash, 500 and error log that no injected fault accounts for. */
export function createMonitor() {
  const violations: string[] = [];
  const warnings: Counts = new Map();
  const cutServers = new Set<string>();
  const unstructuredOutput = new Map<string, string>();

  function recordViolation(violation: string) {
    // Printed at once, so that a long run need not finish before its failure can be read.
    if (violations.length === 0) console.log(`First server violation: ${violation}`);
    violations.push(violation);
  }

  return {
    violations,
    warnings,
    allowConnectionErrors: (serverName: string) => void cutServers.add(serverName),

    /** On a server whose connections were cut, `onLine` classifies the 500 by its logged cause. */
    onServerError(serverName: string, requestName: string) {
      if (!cutServers.has(serverName))
        recordViolation(`${serverName}: ${requestName} returned 500`);
    },

    onLine(processName: string, line: string) {
      if (!/^\{"level".*\}$/.test(line)) {
        const output = `${unstructuredOutput.get(processName) ?? ''}\n${line}`;
        unstructuredOutput.set(processName, output.slice(-MAX_OUTPUT_LENGTH));
        return;
      }
      const level = Number(/\d+/.exec(line));
      const message = /"msg":"([^":;]*)/.exec(line)?.[1] ?? '';
      if (level < ERROR_LEVEL || message === DAILY_AUDIT_MESSAGE) {
        incrementCount(warnings, message.replace(/\d+/g, 'N'));
      } else if (!(cutServers.has(processName) && CONNECTION_ERROR.test(line))) {
        recordViolation(`${processName} logged an error: ${line}`);
      }
    },

    onUnexpectedExit(serverName: string, exitReason: string) {
      const output = unstructuredOutput.get(serverName) ?? '';
      recordViolation(`${serverName} exited unexpectedly (${exitReason})${output}`);
    },
  };
}
