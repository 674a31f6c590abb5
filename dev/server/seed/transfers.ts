import { naira, routes } from '@zagaye/contract';
import type { Member } from '../client/member';
import type { SeedPart } from './part';

const send = (from: Member, to: Member, amount: number, note?: string) => () =>
  from.pay({ purpose: 'transfer', recipient: { userId: to.id }, amountKobo: naira(amount), note });

const withdraw = (member: Member, amount: number, bankCode: string, accountNumber: string) => () =>
  member.pay({
    purpose: 'withdrawal',
    recipient: { bankCode, accountNumber },
    amountKobo: naira(amount),
  });

export const seedTransfers: SeedPart = ({ cast, at, fund, console }) => {
  const { amaka, kemi, tunde, chidi, hauwa, ngozi, dayo, musa, femi } = cast;

  at(24, '13:20', send(tunde, amaka, 7_000, 'For the generator fuel'));
  at(19, '18:05', send(amaka, ngozi, 12_000, 'My share of the aso ebi'));
  at(16, '09:40', send(chidi, musa, 4_500, 'Offloading, 9 bags'));
  at(13, '17:30', withdraw(kemi, 120_000, '058', '0123456789'));
  at(11, '11:15', send(dayo, femi, 3_000));
  at(9, '15:45', withdraw(amaka, 20_000, '044', '0690417723'));
  at(6, '10:10', send(kemi, musa, 6_000, 'Deliveries this week'));
  at(2, '16:25', send(amaka, hauwa, 2_500, 'Thank you for the pepper'));

  at(1, '08:30', () => fund(amaka, naira(30_000), { feeKobo: naira(25) }));
  at(1, '08:31', async () => {
    const { accountNumber } = await amaka.call(routes.getWallet);
    await console('POST', '/bank/charge', { accountNumber, amountKobo: naira(50) });
  });
};
