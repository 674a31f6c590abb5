import { createHmac } from 'node:crypto';
import { Bank } from '@zagaye/contract';
import { z } from 'zod';

// The wire forms of docs/partner-protocol.md.

export const SIGNATURE_HEADER = 'x-partner-signature';

export const signWebhook = (secret: string, rawBody: Buffer | string) =>
  createHmac('sha256', secret).update(rawBody).digest('hex');

const transferStatus = z.enum(['succeeded', 'pending', 'failed', 'reversed']);

// Said in the body, because any proxy on the way can answer 404.
const NotFound = z.object({ status: z.literal('not_found') });

export const TransferReply = z.object({ status: transferStatus });
export const FoundTransferReply = TransferReply.or(NotFound);

export const OpeningReply = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('open'),
    accountRef: z.string().min(1),
    accountNumber: z.string().regex(/^\d{10}$/),
    bankName: z.string().min(1),
  }),
  z.object({ status: z.literal('pending') }),
]);

export const VerdictReply = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('matched'),
    legalName: z.string().min(1),
    personRef: z.string().min(1),
  }),
  z.object({ status: z.literal('mismatched') }),
  z.object({ status: z.literal('pending') }),
]);
export const FoundVerdictReply = VerdictReply.or(NotFound);

const posting = {
  id: z.string().min(1),
  accountRef: z.string().min(1),
  amountKobo: z.int().positive(),
};

// Other banks write this text, and PostgreSQL can't store all that they might put in it.
const foreignText = z.string().overwrite((text) => text.replace(/\p{Cc}+/gu, ' ').trim());

const Movement = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('transfer'),
    reference: z.string(),
    status: z.enum([...transferStatus.options, 'unknown']).catch('unknown'),
  }),
  z.object({
    type: z.literal('inflow'),
    ...posting,
    status: z.enum(['pending', 'succeeded', 'reversed']),
    feeKobo: z.int().nonnegative(),
    senderName: foreignText,
  }),
  z.object({ type: z.literal('charge'), ...posting, description: foreignText }),
]);

const StatementLine = Movement.or(
  z.unknown().transform((given) => ({ type: 'unreadable' as const, given })),
);

export const BanksReply = z.object({ banks: z.array(Bank) });
export const NameReply = z.object({ name: z.string().min(1).nullable() });
export const BalancesReply = z.object({ balances: z.record(z.string(), z.int()) });
export const StatementReply = z.object({
  lines: z.array(StatementLine),
  cursor: z.string().nullable(),
});

export const WebhookEvent = z.discriminatedUnion('type', [
  ...Movement.options,
  z.object({ type: z.literal('account'), reference: z.string(), opening: OpeningReply }),
  z.object({ type: z.literal('identity'), reference: z.string(), verdict: VerdictReply }),
]);
