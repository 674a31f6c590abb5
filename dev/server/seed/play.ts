import { routes } from '@zagaye/contract';
import type { Logger } from 'pino';
import { startBackend } from '../backend';
import { createConsoleClient } from '../client/console';
import { fund, type Member, signUp } from '../client/member';
import type { Draft } from '../client/socket';
import { seedAuctions } from './auctions';
import { TEST_LOGINS } from './cast';
import { seedChats } from './chats';
import { seedCircles } from './circles';
import { seedOrders } from './orders';
import type { Cast, Seed } from './part';
import { seedRooms } from './rooms';
import { seedShops } from './shops';
import { createTimeline } from './timeline';
import { seedTransfers } from './transfers';

// Steps planned for the same minute run in this order.
const PARTS = [
  seedShops,
  seedRooms,
  seedChats,
  seedTransfers,
  seedOrders,
  seedCircles,
  seedAuctions,
];

const directChat = async (member: Member, other: Member) =>
  (await member.call(routes.createConversation, { type: 'direct', userId: other.id })).id;

const say: Seed['say'] = async (member, conversationId, content) => {
  const draft = typeof content === 'string' ? { kind: 'text', body: content } : content;
  const socket = await member.connect();
  const sent = await socket.send({ ...draft, conversationId } as Draft).finally(socket.close);
  if (!sent.message) throw new Error(`${member.name}'s message failed: ${sent.error?.message}`);
  return sent.message.id;
};

/**
 * Replays the seed's history through the routes of a private server, ending at real time.
 * Returns the seeded members with their session tokens.
 */
export async function playHistory(databaseUrl: string, log: Logger) {
  const { start, at, day, steps } = createTimeline(new Date());
  const backend = await startBackend({ databaseUrl, log, startAt: start });
  const { clock, settle } = backend.standIns;
  try {
    const members = await Promise.all(
      Object.entries(TEST_LOGINS).map(async ([key, login]) => [key, await signUp(backend, login)]),
    );
    const seed: Seed = {
      cast: Object.fromEntries(members) as Cast,
      at,
      day,
      now: clock.now,
      directChat,
      say,
      fund: fund.bind(null, backend.consoleUrl),
      console: createConsoleClient(backend.consoleUrl).request,
    };
    for (const plan of PARTS) plan(seed);

    for (const { time, step } of steps()) {
      if (time > clock.now()) await clock.moveTo(time).then(settle);
      await step();
      // Or what the step set off, such as a payout, would be dated at the next step.
      await settle();
    }
    await clock.moveTo();
    await settle();

    const problems = await backend.server().audit();
    if (problems.length > 0) throw new Error(`The seed's books are wrong: ${problems.join('; ')}`);
    return seed.cast;
  } finally {
    await backend.close();
  }
}
