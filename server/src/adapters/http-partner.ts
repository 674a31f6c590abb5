import { timingSafeEqual } from 'node:crypto';
import type { Partner } from '../ports/partner';
import {
  BalancesReply,
  BanksReply,
  FoundTransferReply,
  NameReply,
  OpeningReply,
  SIGNATURE_HEADER,
  signWebhook,
  StatementReply,
  TransferReply,
  WebhookEvent,
} from './protocol';
import { createProtocolClient, type ServiceAddress } from './protocol-client';

interface PartnerSettings extends ServiceAddress {
  webhookSecret: string;
  platformAccountRef: string;
}

const statusOrUnknown = <Status>(reply: Promise<{ status: Status }>) =>
  reply.then(
    ({ status }) => status,
    () => 'unknown' as const,
  );

export function createHttpPartner(settings: PartnerSettings): Partner {
  const { call, isAvailable } = createProtocolClient(settings);
  return {
    platformAccountRef: settings.platformAccountRef,
    isAvailable,
    openAccount: (request) => call('/accounts', OpeningReply, request),
    transfer: (order) => statusOrUnknown(call('/transfers', TransferReply, order)),
    findTransfer: (reference) =>
      statusOrUnknown(call(`/transfers/${encodeURIComponent(reference)}`, FoundTransferReply)),
    listBanks: async () => (await call('/banks', BanksReply)).banks,
    findAccountName: async (account) => (await call('/name-checks', NameReply, account)).name,
    readStatement: (cursor) =>
      call(`/statement?${new URLSearchParams(cursor === null ? {} : { cursor })}`, StatementReply),
    readBalances: async (accountRefs) =>
      (await call('/balances', BalancesReply, { accountRefs })).balances,

    readWebhook(rawBody, headers) {
      const given = Buffer.from(String(headers[SIGNATURE_HEADER]));
      const expected = Buffer.from(signWebhook(settings.webhookSecret, rawBody));
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      // A signed event that we can't read throws, so it is logged and the partner sends it again.
      return WebhookEvent.parse(JSON.parse(rawBody.toString()));
    },
  };
}
