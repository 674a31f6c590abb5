import { naira, routes } from '@zagaye/contract';
import type { Dice } from '../dice';
import type { Kind } from '../journal';
import { pay } from '../paying';
import { CAP_KOBO, type Person, TIERS, type Town } from '../town';

const SPREE_PAYMENTS = 8;
const RUSH_PAYERS = 5;

const send = (town: Town, dice: Dice, kind: Kind, from: Person, to: Person, amountKobo: number) =>
  pay(town, dice, kind, from, {
    purpose: 'transfer',
    recipient: { userId: to.id },
    receiverId: to.id,
    amountKobo,
  });

const withdraw = (town: Town, dice: Dice, payer: Person, amountKobo: number) =>
  pay(town, dice, 'withdrawal', payer, {
    purpose: 'withdrawal',
    recipient: { bankCode: '058', accountNumber: '0123456789' },
    amountKobo,
  });

export async function transfer(town: Town, dice: Dice) {
  const [one, other] = dice.several(town.people, 2) as [Person, Person];
  const amount = () => dice.between(1, naira(20_000));
  await Promise.all([
    send(town, dice, 'transfer', one, other, amount()),
    dice.chance(0.4) && send(town, dice, 'transfer', other, one, amount()),
  ]);
}

/** Tops a low wallet up and draws a high one down, so that trade goes on. */
export async function visitBank(town: Town, dice: Dice) {
  const person = dice.chance(0.4) ? dice.pick(town.stalls).seller : dice.pick(town.people);
  const { perPaymentKobo, dailyKobo } = TIERS[person.tier];
  const { balanceKobo, owedKobo } = await person.read(routes.getWallet, {});
  if (balanceKobo > dailyKobo / 2) {
    await withdraw(town, dice, person, dice.between(perPaymentKobo / 2, perPaymentKobo));
    return;
  }
  await town.bank.payIn(person, owedKobo + dice.between(naira(50), dailyKobo / 3), {
    feeKobo: dice.pick([0, 1_075, naira(50)]),
    deliveries: dice.between(0, 3),
    pending: dice.chance(0.2),
  });
}

/** Several payments at once, of which the balance covers only one. */
export async function overspend(town: Town, dice: Dice) {
  const [payer, receiver] = dice.several(town.people, 2) as [Person, Person];
  const { balanceKobo, heldKobo } = await payer.read(routes.getWallet, {});
  const leftKobo = dice.between(naira(100), naira(5_000));
  const spareKobo = balanceKobo + heldKobo - leftKobo;
  if (spareKobo > 0) await town.bank.charge(payer, spareKobo);
  await Promise.all([
    send(town, dice, 'transfer', payer, receiver, leftKobo),
    send(town, dice, 'transfer', payer, receiver, leftKobo),
    withdraw(town, dice, payer, leftKobo),
  ]);
}

/** More of the largest payments at once than a day allows, with the money to cover them all. */
export async function spree(town: Town, dice: Dice) {
  const payer = dice.pick(town.people);
  const uncapped = town.people.filter((person) => person.tier === 2 && person !== payer);
  const { perPaymentKobo } = TIERS[payer.tier];
  const { balanceKobo, heldKobo, owedKobo } = await payer.read(routes.getWallet, {});
  const shortKobo = SPREE_PAYMENTS * perPaymentKobo - balanceKobo - heldKobo + owedKobo;
  if (shortKobo > 0) await town.bank.payIn(payer, shortKobo);
  await Promise.all(
    Array.from({ length: SPREE_PAYMENTS }, (_, index) => {
      const amountKobo = perPaymentKobo + (index === 0 ? 1 : -dice.between(0, 1));
      return send(town, dice, 'transfer near a limit', payer, dice.pick(uncapped), amountKobo);
    }),
  );
}

/** More credits at once than fit under the saver's cap. A charge, being final, makes the room. */
export async function rushTheCap(town: Town, dice: Dice) {
  const { saver } = town;
  const { balanceKobo } = await saver.read(routes.getWallet, {});
  const excessKobo = balanceKobo - (CAP_KOBO - naira(50_000));
  if (excessKobo > 0) await town.bank.charge(saver, excessKobo);
  await Promise.all(
    dice.several(town.people, RUSH_PAYERS).map((payer) => {
      const amountKobo = naira(25_000) + dice.between(-1, 1);
      return send(town, dice, 'transfer near a cap', payer, saver, amountKobo);
    }),
  );
}
