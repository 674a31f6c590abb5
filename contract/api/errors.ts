import { z } from 'zod';

/** Every refusal's code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_phone: 400,
  wrong_code: 400,
  unauthenticated: 401,
  pin_required: 401,
  forbidden: 403,
  wrong_pin: 403,
  verification_required: 403,
  wallet_frozen: 403,
  payments_paused: 403,
  not_found: 404,
  amount_changed: 409,
  key_reused: 409,
  already_paid: 409,
  already_used: 409,
  out_of_stock: 409,
  wrong_state: 409,
  bid_too_low: 409,
  deletion_blocked: 409,
  too_large: 413,
  identity_mismatch: 422,
  limit_exceeded: 422,
  insufficient_funds: 422,
  recipient_unavailable: 422,
  pin_locked: 423,
  rate_limited: 429,
  server_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const ApiError = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string().describe('Fit to show a user.'),
    field: z.string().optional().describe('The input at fault, as a dotted path.'),
    until: z.iso.datetime().optional().describe('When a lock, a pause or a rate limit ends.'),
    triesLeft: z.int().optional(),
    limitKobo: z.int().optional(),
    shortfallKobo: z.int().optional(),
    amountKobo: z.int().optional().describe('The amount that is right now.'),
    reasons: z.array(z.string()).optional(),
  })
  .meta({ id: 'ApiError' });
export type ApiError = z.infer<typeof ApiError>;
