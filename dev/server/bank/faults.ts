import { z } from 'zod';

/** `none` lets one call through, so that a fault can be aimed at a later one. */
const oneOf = <Name extends string>(names: Name[]) =>
  z.enum([...names, 'none'], {
    error: ({ input }) => `${JSON.stringify(input)} is not one of ${names.join(', ')} or none`,
  });

export const TransferFault = oneOf([
  'decline',
  'drop_request',
  'drop_reply',
  'pending',
  'reverse',
  'rate_limit',
  'pending_decline',
  'webhook_first',
  'stall',
]);
export const WebhookFault = oneOf(['lose', 'repeat', 'delay', 'reorder']);
export const ServiceFault = oneOf(['pending', 'unavailable']);

/** What the next calls of each kind meet, one each. */
export const createFaults = () => ({
  down: false,
  transfers: [] as z.infer<typeof TransferFault>[],
  webhooks: [] as z.infer<typeof WebhookFault>[],
  openings: [] as z.infer<typeof ServiceFault>[],
  identityChecks: [] as z.infer<typeof ServiceFault>[],
});

export type Faults = ReturnType<typeof createFaults>;
