import { z } from 'zod';
import { id, instant, name, phone, pin } from './fields';
import type { Routes } from './route';

export const User = z
  .object({
    id,
    phone: z.string(),
    displayName: z.string().describe('Empty until sign-up has asked for it.'),
    photoUrl: z.string().nullable(),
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
    input: z.object({ phone, code: z.string().regex(/^\d{6}$/, 'The code has 6 digits') }),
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
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my profile',
    input: z.object({ displayName: name.optional() }),
    reply: User,
  },
  setPin: {
    method: 'PUT',
    path: '/me/pin',
    summary: 'Set or change my PIN',
    input: z.object({ pin, currentPin: pin.optional() }),
  },
} as const satisfies Routes;

export interface AccountEvents {
  /** Sent just before the server closes the socket of a session that has ended. */
  'session:ended': (reason: { message: string }) => void;
}
