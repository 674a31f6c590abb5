import { randomUUID } from 'node:crypto';
import type { ApiError, ClientEvents, Message, ServerEvents } from '@zagaye/contract';
import { io as openSocket } from 'socket.io-client';

type EventName = keyof ServerEvents;
type Payload<Event extends EventName> = Parameters<ServerEvents[Event]>[0];
type WithOptionalId<Sent> = Sent extends unknown
  ? Omit<Sent, 'clientId'> & { clientId?: string }
  : never;
export type Draft = WithOptionalId<Parameters<ClientEvents['message:send']>[0]>;

const WAIT_MS = 10_000;

/** A connected socket that remembers what it hears. A refused one rejects with the refusal as `data`. */
export async function connectSocket(url: string, token?: string) {
  const io = openSocket(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const history: { event: string; payload: unknown; taken?: true }[] = [];
  io.onAny((event: string, payload: unknown) => history.push({ event, payload }));
  await new Promise<void>((resolve, reject) => {
    // By then it has joined its groups, and misses nothing.
    io.once('chat:ready', resolve).once('connect_error', reject);
    io.once('disconnect', (reason) => reject(new Error(reason)));
  });

  const heard = <Event extends EventName>(event: Event) =>
    history
      .filter((entry) => entry.event === event)
      .map((entry) => entry.payload as Payload<Event>);

  /** The first such event, past or to come, that no earlier `next` has returned. */
  function next<Event extends EventName>(
    event: Event,
    matches: (payload: Payload<Event>) => unknown = () => true,
  ) {
    return new Promise<Payload<Event>>((resolve, reject) => {
      const timer = setTimeout(() => {
        io.offAny(look);
        reject(new Error(`No matching ${event} came. Heard: ${JSON.stringify(heard(event))}`));
      }, WAIT_MS);

      function look() {
        const found = history.find(
          (entry) =>
            !entry.taken && entry.event === event && matches(entry.payload as Payload<Event>),
        );
        if (!found) return;
        found.taken = true;
        clearTimeout(timer);
        io.offAny(look);
        resolve(found.payload as Payload<Event>);
      }
      io.onAny(look);
      look();
    });
  }

  /** Returns the acknowledgement. */
  const send = (draft: Draft): Promise<{ message?: Message; error?: ApiError }> =>
    io.timeout(WAIT_MS).emitWithAck('message:send', { clientId: randomUUID(), ...draft });

  return { io, heard, next, send, close: () => void io.close() };
}
