import { SECOND_MS } from '@zagaye/contract';

/** Deadlines count from the server's time, because a phone's clock is often wrong. */
export function createServerClock() {
  let offsetMs = 0;
  const listeners = new Set<() => void>();
  return {
    now: () => new Date(Date.now() + offsetMs),
    fromPhoneTime: (phoneMs: number) => new Date(phoneMs + offsetMs),

    /** Takes a reply's Date header, and the phone's time when its request left. */
    adjust(dateHeader: string, sentAt: number) {
      // The header was written at some point of the round trip, and drops the milliseconds.
      const stamped = Date.parse(dateHeader);
      const least = stamped - Date.now();
      const most = stamped + SECOND_MS - sentAt;
      if (!(offsetMs < least || offsetMs > most)) return;
      offsetMs = Math.round((least + most) / 2);
      listeners.forEach((listener) => listener());
    },

    onAdjusted(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
