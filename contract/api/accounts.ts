import { z } from 'zod';
import { CODE_RULES } from '../rules/accounts';
import { id, instant, phone, pin } from './fields';
import type { Routes } from './route';

// Spaces and dashes that people group digits with, and the invisible marks that a paste brings.
const SEPARATORS = /[\s\u200b-\u2015\u202a-\u202e\u2060-\u2069.-]/g;

/** A number that is really a string of digits, so it may start with 0. */
export const digits = (count: number, message: string) =>
  z
    .string(message)
    .overwrite((typed) => typed.normalize('NFKC').replace(SEPARATORS, ''))
    .regex(new RegExp(`^\\d{${count}}$`), message);

export const oneTimeCode = digits(CODE_RULES.digits, `The code has ${CODE_RULES.digits} digits`);

const EMAIL_NEEDED = 'Enter an e-mail address, like ada@example.com';
const MAX_EMAIL_LENGTH = 254;

export const email = z
  .string(EMAIL_NEEDED)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_NEEDED)
  .pipe(z.email(EMAIL_NEEDED));

export const CodeChannel = z.enum(['sms', 'email']);
export type CodeChannel = z.infer<typeof CodeChannel>;

export const User = z
  .object({
    id,
    phone: z.string(),
    displayName: z.string().describe('Empty until sign-up has asked for it.'),
    photoUrl: z.string().nullable(),
    email: z.string().nullable(),
    codeChannel: CodeChannel.describe('Where one-time codes go.'),
    tier: z.literal([0, 1, 2]),
    bvnVerified: z.boolean(),
    ninVerified: z.boolean(),
    hasPin: z.boolean(),
    pinLockedUntil: instant.nullable(),
    paymentsPausedUntil: instant.nullable(),
    createdAt: instant,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof User>;

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp',
    summary: 'Send a one-time code',
    access: 'public',
    input: z.object({ phone }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a code for a session',
    access: 'public',
    input: z.object({
      phone,
      code: oneTimeCode,
      clientId: id
        .optional()
        .describe(
          'Random and secret. It lets this client, and no other, retry after a lost reply.',
        ),
    }),
    reply: z.object({
      token: z.string(),
      user: User.optional(),
      needsPin: z.literal(true).optional(),
    }),
  },
  unlock: {
    method: 'POST',
    path: '/auth/unlock',
    summary: 'Finish signing in with the PIN',
    access: 'locked',
    input: z.object({ pin }),
    reply: User,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'locked',
  },
  getMe: { method: 'GET', path: '/me', summary: 'Read my account', reply: User },
  setPin: {
    method: 'PUT',
    path: '/me/pin',
    summary: 'Set or change my PIN',
    input: z.object({ pin, currentPin: pin.optional() }),
  },
  requestPhoneCode: {
    method: 'POST',
    path: '/me/phone/code',
    summary: 'Send a code to the number that I am moving to',
    input: z.object({ phone, pin }),
  },
  changePhone: {
    method: 'PUT',
    path: '/me/phone',
    summary: 'Move my account to a new number',
    input: z.object({ phone, code: oneTimeCode }),
    reply: User,
  },
  requestEmailCode: {
    method: 'POST',
    path: '/me/email/code',
    summary: 'Send a code to the e-mail address that I am adding',
    input: z.object({ email, pin }),
  },
  saveEmail: {
    method: 'PUT',
    path: '/me/email',
    summary: 'Add or replace my e-mail address',
    input: z.object({ email, code: oneTimeCode }),
    reply: User,
  },
  removeEmail: {
    method: 'DELETE',
    path: '/me/email',
    summary: 'Remove my e-mail address, so that codes come by SMS',
    reply: User,
  },
} as const satisfies Routes;

export interface AccountEvents {
  /** Sent just before the server closes the socket of a session that has ended. */
  'session:ended': (reason: { message: string }) => void;
  /** The account changed without this device asking, as when a pending verification ends. */
  'me:update': (user: User) => void;
}
