import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';

type Calls = Record<string, (...given: never[]) => Promise<unknown>>;

interface Answer {
  id: string;
  value?: unknown;
  error?: string;
}

/** Runs a file that ends in `answerParent` as a process of its own. */
export function startChild<Offered extends Calls>(file: string, onLine: (line: string) => void) {
  const child = fork(file, {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  for (const input of [child.stdout!, child.stderr!]) createInterface({ input }).on('line', onLine);

  const answers = new EventEmitter();
  child.on('message', (answer: Answer) => answers.emit(answer.id, answer));
  const gone = { error: `Process ${child.pid} has ended` };
  const ended = once(child, 'close').then(([code, signal]) => {
    for (const id of answers.eventNames()) answers.emit(id, gone);
    return String(signal ?? `exit code ${code}`);
  });
  let callCount = 0;

  return {
    pid: child.pid!,
    /** Gives the signal or the exit code. */
    ended,
    ask: <Name extends keyof Offered>(name: Name, ...given: Parameters<Offered[Name]>) =>
      new Promise((resolve, reject) => {
        const id = String(++callCount);
        answers.once(id, ({ value, error }) => (error ? reject(new Error(error)) : resolve(value)));
        child.send({ id, name, given }, (unsent) => unsent && answers.emit(id, gone));
      }) as ReturnType<Offered[Name]>,
    async kill() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}

/** The child's side. It ends with its parent, however the parent ends. */
export function answerParent(calls: Calls) {
  process.on('disconnect', () => process.exit());
  process.on('message', ({ id, name, given }: { id: string; name: string; given: never[] }) => {
    calls[name]!(...given).then(
      (value) => process.send!({ id, value }),
      (error: Error) => process.send!({ id, error: `${error.stack}\n${error.cause ?? ''}` }),
    );
  });
}
