import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';

type RpcMethods = Record<string, (...args: never[]) => Promise<unknown>>;

interface RpcRequest {
  id: string;
  method: string;
  args: never[];
}

interface RpcResponse {
  id: string;
  value?: unknown;
  error?: string;
}

/** Forks `modulePath`, which must call `serveRpc`. `onLine` receives its stdout and stderr. */
export function forkChild<Methods extends RpcMethods>(
  modulePath: string,
  onLine: (line: string) => void,
) {
  const child = fork(modulePath, {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  for (const input of [child.stdout!, child.stderr!]) createInterface({ input }).on('line', onLine);

  const responses = new EventEmitter();
  child.on('message', (response: RpcResponse) => responses.emit(response.id, response));
  const exitResponse = { error: `Process ${child.pid} exited before it responded` };
  const exited = once(child, 'close').then(([code, signal]) => {
    for (const id of responses.eventNames()) responses.emit(id, exitResponse);
    return String(signal ?? `exit code ${code}`);
  });
  let callCount = 0;

  return {
    pid: child.pid!,
    /** Resolves to the signal or the exit code. */
    exited,
    callMethod: <Name extends keyof Methods>(method: Name, ...args: Parameters<Methods[Name]>) =>
      new Promise((resolve, reject) => {
        const id = String(++callCount);
        responses.once(id, ({ value, error }) =>
          error ? reject(new Error(error)) : resolve(value),
        );
        child.send({ id, method, args }, (error) => error && responses.emit(id, exitResponse));
      }) as ReturnType<Methods[Name]>,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** Serves `methods` to the parent over IPC. The process exits when the IPC channel closes. */
export function serveRpc(methods: RpcMethods) {
  process.on('disconnect', () => process.exit());
  process.on('message', ({ id, method, args }: RpcRequest) => {
    methods[method]!(...args).then(
      (value) => process.send!({ id, value }),
      (error: Error) => process.send!({ id, error: `${error.stack}\n${error.cause ?? ''}` }),
    );
  });
}
