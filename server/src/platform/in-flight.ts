import type { EventEmitter } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

const waitForClose = (emitter: EventEmitter) =>
  new Promise((resolve) => emitter.once('close', resolve));

function disableKeepAlive(response: ServerResponse) {
  if (!response.headersSent) response.setHeader('Connection', 'close');
}

/** Tracks the connections, responses and handlers of `http`, so that a shutdown can drain them. */
export function trackInFlightWork(http: Server) {
  const connections = new Set<Socket>();
  // Responses on one connection finish in order, so the latest one is enough.
  const openResponses = new Map<Socket, ServerResponse>();
  const tasks = new Set<Promise<unknown>>();
  let isDraining = false;

  function trackTask<Result>(task: Promise<Result>): Promise<Result> {
    const removeTask = () => tasks.delete(task);
    tasks.add(task);
    task.then(removeTask, removeTask);
    return task;
  }

  http.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => {
      connections.delete(connection);
      openResponses.delete(connection);
    });
  });
  http.prependListener('request', ({ socket: connection }, response) => {
    if (isDraining) disableKeepAlive(response);
    openResponses.set(connection, response);
    response.once('close', () => {
      if (openResponses.get(connection) === response) openResponses.delete(connection);
    });
  });

  /** Waits for every task and response, then destroys all connections. */
  async function drain() {
    isDraining = true;
    openResponses.forEach(disableKeepAlive);
    while (tasks.size > 0 || openResponses.size > 0) {
      const closeEvents = [...openResponses].map(([connection, response]) =>
        Promise.race([waitForClose(connection), waitForClose(response)]),
      );
      await Promise.allSettled([...tasks, ...closeEvents]);
    }
    // `http.close` would wait for an unused connection, or a WebSocket whose peer is unreachable.
    for (const connection of connections) connection.destroy();
  }

  return { trackTask, drain };
}
