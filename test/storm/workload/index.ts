import type { ScenarioContext, StormContext } from '../context';
import { createRandom } from '../random';
import { advanceAuction } from './auctions';
import { sendChatMessage } from './chat';
import { advanceCircle } from './circles';
import {
  advanceClock,
  chargePot,
  chargeWallet,
  reverseMovement,
  simulateBankOutage,
} from './environment';
import { advanceOrder, placeCompetingOrders } from './orders';
import { toggleRoomMembership } from './rooms';
import {
  exceedBalance,
  exceedBalanceCap,
  exceedDailyLimit,
  rebalanceWallet,
  transferBetweenUsers,
} from './wallets';

type Scenario = (context: ScenarioContext) => Promise<void>;

const SCENARIO_WEIGHTS = new Map<Scenario, number>([
  [transferBetweenUsers, 24],
  [rebalanceWallet, 36],
  [exceedBalance, 3],
  [exceedDailyLimit, 3],
  [exceedBalanceCap, 4],
  [placeCompetingOrders, 30],
  [advanceOrder, 45],
  [advanceCircle, 45],
  [toggleRoomMembership, 15],
  [advanceAuction, 21],
  [sendChatMessage, 45],
  [reverseMovement, 12],
  [chargeWallet, 4],
  [chargePot, 3],
  [simulateBankOutage, 1],
  [advanceClock, 24],
]);

const SCENARIOS = [...SCENARIO_WEIGHTS.keys()];
const WEIGHTED_SCENARIOS = [...SCENARIO_WEIGHTS].flatMap(([scenario, weight]) =>
  Array<Scenario>(weight).fill(scenario),
);

/** The first indexes run each scenario once, so that a short run includes the rare ones. */
export function runScenario(context: StormContext, index: number) {
  const random = createRandom(`${context.seed}:scenario:${index}`);
  const scenario = SCENARIOS[index] ?? random.pickOne(WEIGHTED_SCENARIOS);
  return scenario({ ...context, random });
}
