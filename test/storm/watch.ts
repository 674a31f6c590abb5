const ERROR_LEVEL = 50;
const LOST_CONNECTION = /57P01|Connection terminated|not queryable|ECONNRESET|EPIPE/;
// A busy process can take this long to notice a cut.
const CUT_ECHO_MS = 10_000;
// Run mid-storm, the nightly audit sees movements whose webhooks are still on their way.
const NIGHTLY_AUDIT = 'the audit found problems';

/** Collects violations, among them every failure of a server that the storm did not cause. */
export function createWatch() {
  const violations: string[] = [];
  const warnings = new Map<string, number>();
  const lastCutAt = new Map<string, number>();
  const plainOutput = new Map<string, string>();

  const wasCut = (server: string, sinceMs: number) =>
    (lastCutAt.get(server) ?? 0) > sinceMs - CUT_ECHO_MS;

  return {
    violations,
    warnings,
    noteCut: (server: string) => void lastCutAt.set(server, Date.now()),

    onServerError(server: string, sentAtMs: number, call: string) {
      if (!wasCut(server, sentAtMs)) violations.push(`${server} answered ${call} with a 500`);
    },

    onLine(process: string, line: string) {
      if (!/^\{"level".*\}$/.test(line)) {
        plainOutput.set(process, `${plainOutput.get(process) ?? ''}\n${line}`.slice(-2_000));
        return;
      }
      const level = Number(/\d+/.exec(line));
      const message = /"msg":"([^":;]*)/.exec(line)?.[1] ?? '';
      if (level < ERROR_LEVEL || message === NIGHTLY_AUDIT) {
        const gist = message.replace(/\d+/g, 'N');
        warnings.set(gist, (warnings.get(gist) ?? 0) + 1);
      } else if (!LOST_CONNECTION.test(line) || !wasCut(process, Date.now())) {
        violations.push(`${process} logged an error: ${line}`);
      }
    },

    onUnexpectedExit(server: string, how: string) {
      violations.push(`${server} died by itself (${how})${plainOutput.get(server) ?? ''}`);
    },
  };
}

export type Watch = ReturnType<typeof createWatch>;
