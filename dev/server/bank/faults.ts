import { z } from 'zod';

// `none` lets one call through, so that a fault can be aimed at a later one.

export const TransferFault = z.enum([
  'decline',
  'drop_request',
  'drop_reply',
  'pending',
  'reverse',
  'rate_limit',
  'pending_decline',
  'webhook_first',
  'stall',
  'none',
]);
export const WebhookFault = z.enum(['lose', 'repeat', 'delay', 'reorder', 'none']);
export const ServiceFault = z.enum(['pending', 'unavailable', 'none']);

/** What the next calls of each kind meet, one each. */
export const createFaults = () => ({
  down: false,
  transfers: [] as z.infer<typeof TransferFault>[],
  webhooks: [] as z.infer<typeof WebhookFault>[],
  openings: [] as z.infer<typeof ServiceFault>[],
  identityChecks: [] as z.infer<typeof ServiceFault>[],
});

export type Faults = ReturnType<typeof createFaults>;
