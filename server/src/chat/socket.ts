import { id, OutgoingMessage, type SendReply } from '@zagaye/contract';
import { z } from 'zod';
import type { Context, UserSocket } from '../platform/context';
import { parseOrRefuse, toApiError } from '../platform/refusal';
import { joinChannels } from './membership';
import { storeMessage } from './send';

const HasClientId = z.object({ clientId: id });

/** Never rejects, whatever was sent. */
async function answerSend(ctx: Context, socket: UserSocket, payload: unknown): Promise<SendReply> {
  try {
    const sent = parseOrRefuse(OutgoingMessage, payload);
    const { message, channels } = await storeMessage(ctx, socket.data.userId, sent);
    if (channels) socket.to(channels).emit('message:new', message);
    socket.emit('message:status', { clientId: sent.clientId, id: message.id, status: 'sent' });
    return { message };
  } catch (thrown) {
    const named = HasClientId.safeParse(payload).data;
    if (named) socket.emit('message:status', { ...named, status: 'failed' });
    return { error: toApiError(thrown, ctx.log) };
  }
}

export async function serveChat(ctx: Context, socket: UserSocket) {
  // One at a time, so that a burst is stored in the order in which it was sent.
  let previous = Promise.resolve();
  socket.on('message:send', (...sent: unknown[]) => {
    const acknowledge = sent.at(-1);
    previous = previous.then(async () => {
      const reply = await answerSend(ctx, socket, sent[0]);
      if (typeof acknowledge === 'function') acknowledge(reply);
    });
  });

  await joinChannels(ctx, socket);
  socket.emit('chat:ready');
}
