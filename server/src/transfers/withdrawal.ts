import type { BankAccount } from '@zagaye/contract';
import { OUTSIDE } from '../ledger/accounts';
import { BANK_IS_DOWN } from '../payments/pay';
import type { PayablePurpose } from '../payments/purpose';
import type { Context } from '../platform/context';
import { orUnavailable, Refusal } from '../platform/refusal';
import { requireAmount } from './amount';
import { countNameLookup } from './name-lookups';

export const listBanks = (ctx: Context) =>
  orUnavailable(ctx.log, ctx.partner.listBanks(), BANK_IS_DOWN);

/** Money from a wallet to an account at another Nigerian bank. */
export const withdrawal: PayablePurpose<
  BankAccount & { bankName: string; accountName: string },
  null,
  BankAccount
> = {
  name: 'withdrawal',
  shownAs: 'withdrawal',
  load: async () => null,

  async resolve(ctx, payerId, account) {
    const bank = (await listBanks(ctx)).find(({ code }) => code === account.bankCode);
    if (!bank) throw new Refusal('invalid_input', 'Choose a bank', { field: 'recipient.bankCode' });

    await countNameLookup(ctx, payerId, `${account.bankCode}:${account.accountNumber}`);
    const accountName = await orUnavailable(
      ctx.log,
      ctx.partner.findAccountName(account),
      BANK_IS_DOWN,
    );
    if (!accountName) {
      throw new Refusal('recipient_unavailable', `${bank.name} has no account with that number.`, {
        field: 'recipient.accountNumber',
      });
    }
    return { ...account, bankName: bank.name, accountName };
  },

  quote: async (_ctx, { recipient, amountKobo }) => ({
    amountKobo: requireAmount(amountKobo),
    feeKobo: 0,
    to: { accountId: OUTSIDE, name: recipient.accountName },
    toLabel: recipient.bankName,
    description: 'Withdrawal',
    detail: recipient.accountNumber,
  }),
};
