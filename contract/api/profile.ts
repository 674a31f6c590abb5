import { z } from 'zod';
import { CodeChannel, digits, oneTimeCode, User } from './accounts';
import { day, id, name, pin, text } from './fields';
import type { Routes } from './route';

const bvn = digits(11, 'A BVN has 11 digits');
const nin = digits(11, 'A NIN has 11 digits');

export const IdentityDetails = z.object({ bvn, nin, dateOfBirth: day });

export const Verification = z
  .object({
    status: z
      .enum(['none', 'pending', 'failed', 'verified'])
      .describe('How the latest try stands. A failed NIN leaves tier 1 in place.'),
    tier: User.shape.tier,
    legalName: z.string().nullable(),
    bvnLastFour: z.string().nullable(),
    ninLastFour: z.string().nullable(),
    problem: z.string().nullable().describe('Why the latest try failed, fit to show.'),
  })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof Verification>;

export const ReportSubject = z.object({ kind: z.enum(['user', 'message', 'shop']), id });
export type ReportSubject = z.infer<typeof ReportSubject>;

export const ReportReason = z.enum(
  ['scam', 'abuse', 'spam', 'illegal', 'other'],
  'Choose what is wrong',
);
export type ReportReason = z.infer<typeof ReportReason>;

export const profileRoutes = {
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my profile',
    input: z.object({
      displayName: name.optional(),
      photoUrl: z.string().max(200).nullable().optional(),
      codeChannel: CodeChannel.optional(),
    }),
    reply: User,
  },
  getVerification: {
    method: 'GET',
    path: '/me/verification',
    summary: 'Read what I have verified',
    reply: Verification,
  },
  verifyIdentity: {
    method: 'POST',
    path: '/me/verification',
    summary: 'Verify my BVN, my NIN or both',
    input: z.object({
      bvn: bvn.optional().describe('It can be left out once it is verified.'),
      nin: nin.optional(),
      dateOfBirth: day,
    }),
    reply: Verification.pick({ status: true, tier: true }),
  },
  requestPinReset: {
    method: 'POST',
    path: '/auth/pin-reset/code',
    summary: 'Send a code for replacing a forgotten PIN',
    access: 'locked',
    reply: z.object({
      sentBy: CodeChannel,
      needsIdentity: z.boolean().describe('The reset also takes the BVN and date of birth.'),
    }),
  },
  resetPin: {
    method: 'POST',
    path: '/auth/pin-reset',
    summary: 'Replace a forgotten PIN, which pauses outgoing payments',
    access: 'locked',
    input: z.object({ code: oneTimeCode, pin, bvn: bvn.optional(), dateOfBirth: day.optional() }),
    reply: User,
  },
  getDeletionBlockers: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'List every reason that my account cannot be deleted yet',
    reply: z.object({ reasons: z.array(z.string()) }),
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account',
    input: z.object({ pin }),
  },
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a user, a message or a shop',
    input: z.object({
      subject: ReportSubject,
      reason: ReportReason,
      details: text('The details', { max: 500, mayBeEmpty: true, multiline: true }).optional(),
    }),
  },
} as const satisfies Routes;
