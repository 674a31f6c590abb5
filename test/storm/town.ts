import { naira, routes } from '@zagaye/contract';
import { createBank, openDatabase } from './bank';
import { createPhone, type Stage } from './phone';

/** Written out here, so that a wrong figure in the product's own rules is caught too. */
export const TIERS = {
  1: { perPaymentKobo: naira(50_000), dailyKobo: naira(300_000) },
  2: { perPaymentKobo: naira(1_000_000), dailyKobo: naira(5_000_000) },
};
export const CAP_KOBO = naira(300_000);
export const feeOn = (kobo: number) => Math.min(Math.floor((kobo * 15) / 1_000), naira(2_000));

// Few of everything, so that payments meet on the same rows.
const TIER_OF_EACH = [1, 2, 1, 1, 2, 1, 1, 2, 1, 1, 2, 1] as const;
const SHOPS = 3;
const ROOM_FEES_KOBO = [naira(100), 1_234_567];

async function moveIn(stage: Stage, name: string, tier: 1 | 2) {
  const { id, pin, token, call } = await stage.cluster.signUp({ name, tier });
  const wallet = await call(routes.getWallet);
  const account = { accountRef: wallet.providerAccountRef!, accountNumber: wallet.accountNumber! };
  return { id, pin, token, tier, ...account, ...createPhone(stage, token) };
}

export type Person = Awaited<ReturnType<typeof moveIn>>;

export interface Stall {
  seller: Person;
  shopId: string;
  onSale: string[];
}

/** Signs up the people of a storm, and opens their shops, rooms and group chat. */
export async function buildTown(stage: Stage) {
  const bank = createBank(stage);
  const people = await Promise.all(
    TIER_OF_EACH.map((tier, index) => moveIn(stage, `Trader ${index + 1}`, tier)),
  );
  // She is only ever sent money that can be turned away, so nothing may take her past the cap.
  const saver = await moveIn(stage, 'Saver', 1);
  const everyone = [...people, saver];
  for (const person of everyone) await bank.payIn(person, TIERS[person.tier].dailyKobo * 0.7);

  const stalls: Stall[] = [];
  for (const seller of people.slice(0, SHOPS)) {
    const shop = await seller.read(routes.saveShop, { name: `Shop ${stalls.length + 1}` });
    stalls.push({ seller, shopId: shop.id, onSale: [] });
  }
  const rooms = await Promise.all(
    ROOM_FEES_KOBO.map((feeKobo, index) =>
      people[index]!.read(routes.createRoom, { name: 'Traders', category: 'trade', feeKobo }),
    ),
  );
  const group = await people[0]!.read(routes.createConversation, {
    type: 'group',
    title: 'Market square',
    userIds: people.slice(1).map(({ id }) => id),
  });

  return {
    ...stage,
    bank,
    query: openDatabase(stage.cluster.databaseUrl),
    people,
    saver,
    everyone,
    person: (id: string) => everyone.find((person) => person.id === id)!,
    stalls,
    /** By item. */
    openingStock: new Map<string, number>(),
    rooms,
    groupId: group.id,
    openAuctionIds: new Set<string>(),
  };
}

export type Town = Awaited<ReturnType<typeof buildTown>>;
