import { SIGNATURE_HEADER, signWebhook } from '../../../server/src/adapters/protocol';
import type { Clock } from '../../../server/src/ports/clock';
import type { PartnerEvent } from '../../../server/src/ports/partner';
import type { Faults } from './faults';
import { BANK_CREDENTIALS, DELAY_MS } from './terms';

interface Waiting {
  event: PartnerEvent;
  dueAt: number;
  attempt: number;
  /** It goes early once a later event has overtaken it. */
  overtaken?: boolean;
}

const MAX_ATTEMPTS = 5;
const REPEATS = 3;
const TIMEOUT_MS = 10_000;

/** What waits is kept in memory: a restart loses it, as real webhooks get lost. */
export function createWebhooks(clock: Clock, faults: Faults, address: () => string) {
  const waiting = new Set<Waiting>();

  function postpone(event: PartnerEvent, attempt: number, overtaken = false) {
    waiting.add({ event, attempt, overtaken, dueAt: clock.now().getTime() + DELAY_MS });
  }

  async function post(event: PartnerEvent) {
    const body = JSON.stringify(event);
    const response = await fetch(address(), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        [SIGNATURE_HEADER]: signWebhook(BANK_CREDENTIALS.webhookSecret, body),
      },
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return response.ok;
  }

  async function deliver(event: PartnerEvent, attempt: number) {
    const taken = await post(event).catch(() => false);
    if (!taken && attempt < MAX_ATTEMPTS) postpone(event, attempt + 1);
  }

  async function release(isReady: (webhook: Waiting) => boolean | undefined) {
    const ready = [...waiting].filter(isReady);
    for (const webhook of ready) waiting.delete(webhook);
    for (const { event, attempt } of ready) await deliver(event, attempt);
    return ready.length;
  }

  return {
    /** Returns once the server has answered each copy. */
    async send(event: PartnerEvent, deliveries = 1) {
      const fault = faults.webhooks.shift();
      if (fault === 'lose') return;
      if (fault === 'delay' || fault === 'reorder') return postpone(event, 1, fault === 'reorder');

      const length = fault === 'repeat' ? REPEATS : deliveries;
      await Promise.all(Array.from({ length }, () => deliver(event, 1)));
      await release((webhook) => webhook.overtaken);
    },

    sendDue: () => release((webhook) => webhook.dueAt <= clock.now().getTime()),
  };
}
