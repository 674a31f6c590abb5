import type { Server as HttpServer } from 'node:http';
import { LIMITS, type ServerEvents } from '@zagaye/contract';
import { Server } from 'socket.io';
import type { Area } from './area';
import type { Authenticate, Context, SocketServer } from './context';
import { admit } from './endpoint';
import { toApiError } from './refusal';
import { createRelay, type RelayContext } from './relay';

// Above the message limit, so that a handler can acknowledge an oversized message with an error.
// A larger frame closes the connection with status 1009.
const MAX_FRAME_BYTES = 10 * LIMITS.bodyBytes;

export const userChannel = (userId: string) => `user:${userId}`;
export const sessionChannel = (sessionId: string) => `session:${sessionId}`;

/**
 * The app connects by WebSocket only, which needs no sticky sessions. Long polling stays enabled
 * because a Socket.IO client with default options starts with it.
 */
export function createSocketServer(http: HttpServer, relayContext: RelayContext): SocketServer {
  const io: SocketServer = new Server(http, {
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    // They may have missed a payment or their own removal. Each connects again and catches up.
    adapter: createRelay(relayContext, () => {
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    }),
  });
  return io;
}

export function serveSockets(ctx: Context, areas: Area[], authenticate: Authenticate) {
  ctx.io.use((socket, next) => {
    admit(ctx, authenticate, socket.handshake.auth.token).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (thrown) => {
        const data = toApiError(thrown, ctx.log);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  const handlers = areas.flatMap((area) => area.createSocketHandler?.(ctx) ?? []);
  ctx.io.on('connection', (socket) => {
    const { userId, sessionId } = socket.data;
    Promise.all([
      Promise.resolve(socket.join([userChannel(userId), sessionChannel(sessionId)])),
      ...handlers.map((handleSocket) => handleSocket(socket)),
    ]).catch((err) => {
      // Closing the transport makes the client connect again, where a half-joined socket would miss events.
      ctx.log.warn({ err }, 'could not set a socket up');
      socket.conn.close();
    });
  });
}

/** Sends an event to every socket in these channels, once the transaction has committed. */
export function emitTo<Event extends keyof ServerEvents>(
  ctx: Context,
  channels: string[],
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
) {
  // To Socket.IO, no channel means everyone.
  if (channels.length === 0) return;
  const io: Server = ctx.io;
  ctx.afterCommit(() => io.to(channels).emit<string>(event, ...payload));
}

export function emitToUsers<Event extends keyof ServerEvents>(
  ctx: Context,
  userIds: string[],
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
) {
  emitTo(ctx, userIds.map(userChannel), event, ...payload);
}
