import { id, LIMITS, OutgoingMessage, type SendReply } from '@zagaye/contract';
import { z } from 'zod';
import type { Context, UserSocket } from '../platform/context';
import { parseOrRefuse, Refusal, toApiError } from '../platform/refusal';
import { joinChannels } from './membership';
import type { StoreMessage } from './send';

// Bounds the memory held for a client that sends without waiting for acknowledgements.
const MAX_QUEUED_MEGABYTES = 1;

const HasClientId = z.object({ clientId: id });

/** Returns the size of `payload` as JSON, or Infinity if it is nested too deeply to serialise. */
function measureBytes(payload: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(payload) ?? '');
  } catch {
    return Infinity;
  }
}

function checkSize(payloadBytes: number, queuedBytes: number) {
  if (payloadBytes > LIMITS.bodyBytes) {
    throw new Refusal('too_large', `A message can be ${LIMITS.bodyBytes / 1024} KB at most.`);
  }
  if (queuedBytes + payloadBytes > MAX_QUEUED_MEGABYTES * 2 ** 20) {
    throw new Refusal(
      'rate_limited',
      `Only ${MAX_QUEUED_MEGABYTES} MB of messages can wait to be sent. Try again in a moment.`,
    );
  }
}

/** Returns a function that stores one socket's messages serially, in the order of its calls. */
function createSendQueue(storeMessage: StoreMessage, senderId: string) {
  let previous: Promise<unknown> = Promise.resolve();
  let queuedBytes = 0;

  return (payload: unknown) => {
    const payloadBytes = measureBytes(payload);
    checkSize(payloadBytes, queuedBytes);
    const outgoing = parseOrRefuse(OutgoingMessage, payload);

    queuedBytes += payloadBytes;
    const stored = previous.then(() => storeMessage(senderId, outgoing));
    const dequeue = () => (queuedBytes -= payloadBytes);
    previous = stored.then(dequeue, dequeue);
    return stored;
  };
}

export async function serveChat(ctx: Context, socket: UserSocket, storeMessage: StoreMessage) {
  const enqueueMessage = createSendQueue(storeMessage, socket.data.userId);

  /** Never rejects, whatever `payload` holds. */
  async function handleSend(payload: unknown): Promise<SendReply> {
    try {
      const { message, channels } = await enqueueMessage(payload);
      if (channels) socket.to(channels).emit('message:new', message);
      socket.emit('message:status', {
        clientId: message.clientId!,
        id: message.id,
        status: 'sent',
      });
      return { message };
    } catch (thrown) {
      const identified = HasClientId.safeParse(payload).data;
      if (identified) socket.emit('message:status', { ...identified, status: 'failed' });
      return { error: toApiError(thrown, ctx.log) };
    }
  }

  socket.on('message:send', (...args: unknown[]) => {
    const lastArg = args.at(-1);
    const acknowledge = typeof lastArg === 'function' ? lastArg : undefined;
    void ctx.trackTask(handleSend(args[0])).then((reply) => acknowledge?.(reply));
  });

  await joinChannels(ctx, socket);
  socket.emit('chat:ready');
}
