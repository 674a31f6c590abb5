import { naira, routes } from '@zagaye/contract';
import { createBankClient } from './bank';
import { createRetryingClient } from './client';
import { TIER_LIMITS } from './limits';
import type { Random } from './random';
import type { Runtime } from './runtime';

// The fixture is small so that concurrent payments contend for the same rows.
const USER_TIERS = [1, 2, 1, 1, 2, 1, 1, 2, 1, 1, 2, 1] as const;
const SHOP_COUNT = 3;
const ROOM_FEES_KOBO = [naira(100), 1_234_567];

async function createUser(runtime: Runtime, name: string, tier: 1 | 2) {
  const { id, pin, token, call } = await runtime.cluster.signUp({ name, tier });
  const wallet = await call(routes.getWallet);
  return {
    id,
    pin,
    token,
    tier,
    accountRef: wallet.providerAccountRef!,
    accountNumber: wallet.accountNumber!,
    /** For setup only: it is bound to one server and does not retry. */
    callOnce: call,
    ...createRetryingClient(runtime, name, token),
  };
}

export type User = Awaited<ReturnType<typeof createUser>>;

export interface Shop {
  id: string;
  seller: User;
  activeItemIds: string[];
}

/** Creates the users, shops, rooms and group chat that the workload runs against. */
export async function createContext(runtime: Runtime) {
  const bank = createBankClient(runtime);
  const users = await Promise.all(
    USER_TIERS.map((tier, index) => createUser(runtime, `Trader ${index + 1}`, tier)),
  );
  // Receives only transfers, which the server can refuse, so her balance must never pass the cap.
  const cappedUser = await createUser(runtime, 'Saver', 1);
  const allUsers = [...users, cappedUser];
  for (const user of allUsers)
    await bank.createInflow(user, TIER_LIMITS[user.tier].dailyKobo * 0.7);

  const shops: Shop[] = [];
  for (const seller of users.slice(0, SHOP_COUNT)) {
    const { id } = await seller.callOnce(routes.saveShop, { name: `Shop ${shops.length + 1}` });
    shops.push({ id, seller, activeItemIds: [] });
  }
  const rooms = await Promise.all(
    ROOM_FEES_KOBO.map((feeKobo, index) =>
      users[index]!.callOnce(routes.createRoom, { name: 'Traders', category: 'trade', feeKobo }),
    ),
  );
  const group = await users[0]!.callOnce(routes.createConversation, {
    type: 'group',
    title: 'Market square',
    userIds: users.slice(1).map(({ id }) => id),
  });

  return {
    ...runtime,
    bank,
    users,
    cappedUser,
    allUsers,
    getUser: (id: string) => allUsers.find((user) => user.id === id)!,
    shops,
    rooms,
    groupId: group.id,
    openAuctionIds: new Set<string>(),
  };
}

export type StormContext = Awaited<ReturnType<typeof createContext>>;

/** The context of one scenario execution, with that execution's own generator. */
export type ScenarioContext = StormContext & { random: Random };
