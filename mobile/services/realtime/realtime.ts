import type { ClientEvents, ServerEvents } from '@zagaye/contract';

export type EventName = keyof ServerEvents;
export type EventPayload<Name extends EventName> = Parameters<ServerEvents[Name]>[0];
export type LiveEvent = {
  [Name in EventName]: { name: Name; payload: EventPayload<Name> };
}[EventName];

type Acknowledgement<Handler> = Handler extends (
  sent: never,
  ack: (reply: infer Reply) => void,
) => void
  ? Reply
  : never;

/** The live link to the server. Each `on...` returns the function that stops listening. */
export interface Realtime {
  /** Connects, and keeps reconnecting with backoff until `disconnect`. */
  connect(token: string): void;
  disconnect(): void;
  /** Drops a link that may have died silently, and opens a new one at once. */
  reconnect(): void;
  onLinkChange(listener: (connected: boolean) => void): () => void;
  onEvent(listener: (event: LiveEvent) => void): () => void;
  /**
   * Resolves with the server's acknowledgement. Rejects with a Failure: `offline` with no link, or
   * `timeout`, after which it reconnects. It queues nothing.
   */
  emit<Name extends keyof ClientEvents>(
    name: Name,
    payload: Parameters<ClientEvents[Name]>[0],
  ): Promise<Acknowledgement<ClientEvents[Name]>>;
}
