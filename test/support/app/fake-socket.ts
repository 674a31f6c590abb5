import type { OutgoingMessage, SendReply } from '@zagaye/contract';
import { noAnswer } from '@/services/api/failure';
import type { EventName, EventPayload, LiveEvent, Realtime } from '@/services/realtime/realtime';
import { createSignal } from './signal';

type Acknowledge = (message: OutgoingMessage) => SendReply | Promise<SendReply>;

/** The socket, with the test as its server. */
export function createFakeSocket() {
  const link = createSignal<boolean>();
  const events = createSignal<LiveEvent>();
  const sent: OutgoingMessage[] = [];
  let acknowledge: Acknowledge = () => new Promise(() => {});
  let wanted = false;
  let reachable = true;
  let connected = false;

  function setConnected(value: boolean) {
    if (value === connected) return;
    link.send((connected = value));
    if (connected) events.send({ name: 'chat:ready', payload: undefined });
  }

  function reconnect() {
    setConnected(false);
    void Promise.resolve().then(() => setConnected(wanted && reachable));
  }

  const realtime: Realtime = {
    connect() {
      wanted = true;
      reconnect();
    },
    disconnect() {
      wanted = false;
      setConnected(false);
    },
    reconnect,
    onLinkChange: link.listen,
    onEvent: events.listen,
    async emit(_, message) {
      if (!connected) throw noAnswer('offline');
      sent.push(message);
      return acknowledge(message) as never;
    },
  };

  return {
    ...realtime,
    /** Each `message:send`, oldest first. */
    sent,
    isConnected: () => connected,
    acknowledgeWith: (reply: Acknowledge) => void (acknowledge = reply),
    deliver: <Name extends EventName>(name: Name, payload: EventPayload<Name>) =>
      events.send({ name, payload } as LiveEvent),
    setReachable(value: boolean) {
      reachable = value;
      reconnect();
    },
  };
}
