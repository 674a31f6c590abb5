import { MINUTE_MS } from '@zagaye/contract';

export const BANK_NAME = 'Practice Bank';

/** Where the protocol is served, beside the console. */
export const BANK_PATH = '/partner';

export const BANK_CREDENTIALS = {
  apiKey: 'practice-bank-api-key-0123456789abcdef',
  webhookSecret: 'practice-bank-webhook-secret-0123456789abcdef',
  platformAccountRef: 'platform',
};

/** How long anything pending or delayed waits, by the movable clock. */
export const DELAY_MS = MINUTE_MS;
