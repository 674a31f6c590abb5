import { SECOND_MS, type ApiError } from '@zagaye/contract';
import { io } from 'socket.io-client';
import { noAnswer } from '../api/failure';
import type { LiveEvent, Realtime } from './realtime';

const ACK_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 20 * SECOND_MS;

export function createSocketClient(url: string): Realtime {
  const socket = io(url, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: LONGEST_RETRY_MS,
  });
  const listeners = new Set<(event: LiveEvent) => void>();
  const announce = (event: LiveEvent) => listeners.forEach((listener) => listener(event));
  let wanted = false;
  let rebuffs = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function reconnect() {
    clearTimeout(retry);
    if (wanted) socket.disconnect().connect();
  }

  function disconnect() {
    wanted = false;
    clearTimeout(retry);
    socket.disconnect();
  }

  // Socket.IO retries a broken transport by itself, but gives up once the server turns it away.
  function retryIfRebuffed() {
    if (socket.active || !wanted) return;
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** rebuffs++, LONGEST_RETRY_MS);
    retry = setTimeout(reconnect, delayMs * (0.5 + Math.random()));
  }

  socket.onAny((name, payload) => announce({ name, payload }));
  socket.on('connect', () => (rebuffs = 0));
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && retryIfRebuffed());
  socket.on('connect_error', ({ data }: Error & { data?: ApiError }) => {
    if (data?.code !== 'unauthenticated') return retryIfRebuffed();
    disconnect();
    announce({ name: 'session:ended', payload: { message: data.message } });
  });

  return {
    connect(token) {
      wanted = true;
      socket.auth = { token };
      reconnect();
    },
    disconnect,
    reconnect,
    onLinkChange(listener) {
      const report = () => listener(socket.connected);
      socket.on('connect', report).on('disconnect', report);
      return () => void socket.off('connect', report).off('disconnect', report);
    },
    onEvent(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(name, payload) {
      if (!socket.connected) throw noAnswer('offline');
      const link = socket.id;
      try {
        return await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload);
      } catch {
        if (socket.id !== link) throw noAnswer('offline');
        reconnect();
        throw noAnswer('timeout');
      }
    },
  };
}
