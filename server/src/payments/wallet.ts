import { TIER_LIMITS, type Wallet } from '@zagaye/contract';
import type { Context } from '../platform/context';
import { readWallet } from '../wallets/read';
import { getLeftTodayKobo, sumSentTodayKobo } from './payer';

export async function presentWallet(ctx: Context, userId: string): Promise<Wallet> {
  const wallet = await readWallet(ctx, userId);
  const tier = wallet?.tier ?? 0;
  return {
    userId,
    status: wallet?.status ?? 'none',
    providerAccountRef: wallet?.partnerRef ?? null,
    accountNumber: wallet?.accountNumber ?? null,
    accountName: wallet?.legalName ?? null,
    bankName: wallet?.bankName ?? null,
    balanceKobo: wallet?.balanceKobo ?? 0,
    heldKobo: wallet?.heldKobo ?? 0,
    owedKobo: wallet?.receivableKobo ?? 0,
    tier,
    limits: {
      ...TIER_LIMITS[tier],
      leftTodayKobo: wallet ? getLeftTodayKobo(tier, await sumSentTodayKobo(ctx, userId)) : 0,
    },
    asOf: ctx.clock.now().toISOString(),
  };
}
