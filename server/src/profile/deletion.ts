import { lockUser } from '../accounts/me';
import { checkPin } from '../accounts/pin';
import type { Area } from '../platform/area';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { lockWallets } from '../wallets/read';
import { releaseIdentity } from './identity';

export async function deletionBlockers(ctx: Context, areas: Area[], userId: string) {
  const reasons: string[] = [];
  // Lowest floor first, which puts the wallet at the top.
  for (const area of areas.toReversed()) {
    reasons.push(...((await area.deletionBlockers?.(ctx, userId)) ?? []));
  }
  return reasons;
}

export async function deleteAccount(ctx: Context, areas: Area[], userId: string, pin: string) {
  await checkPin(ctx, userId, pin);
  await transaction(ctx, async (tx) => {
    // With the wallet locked, no payment can start between the check and the erasure.
    await lockWallets(tx, userId);
    await lockUser(tx, userId);

    const reasons = await deletionBlockers(tx, areas, userId);
    if (reasons.length > 0) {
      throw new Refusal('deletion_blocked', "Your account can't be deleted yet.", { reasons });
    }
    await releaseIdentity(tx, userId);
    for (const area of areas) await area.forgetUser?.(tx, userId);
  });
}
