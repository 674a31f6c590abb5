import { DAY_MS } from '@zagaye/contract';
import { checkEverything } from './checks';
import { checkLiveness } from './checks/liveness';
import { createDice } from './dice';
import { killAndCut, unsettleBank } from './havoc';
import type { Stage } from './phone';
import { waitForQuiet } from './quiet';
import { printCounts } from './report';
import { playScene } from './scenes';
import { buildTown, type Town } from './town';

export interface Plan {
  seed: string;
  operations: number;
  kills: number;
}

const SCENES_AT_ONCE = 8;
const PROGRESS_EVERY = 2_000;
// A short run goes on for up to this many more, until its rarer kinds have had their turn.
const SPARE_OPERATIONS = 2_500;
const MOST_CUTS_IN_A_ROW = 6;

async function rage(town: Town, { seed, operations, kills }: Plan) {
  const { journal } = town;
  let [sceneCount, reported, blowsAreOver] = [0, 0, false];
  const goesOn = () =>
    !blowsAreOver ||
    journal.operations < operations + (journal.neverSucceeded().length && SPARE_OPERATIONS);

  async function playScenes() {
    while (goesOn()) {
      await playScene(town, createDice(`${seed}:scene:${sceneCount++}`));
      if (journal.operations < reported + PROGRESS_EVERY) continue;
      reported += PROGRESS_EVERY;
      console.log(`${reported} operations, ${town.watch.violations.length} server failures`);
    }
  }
  const [blows] = await Promise.all([
    killAndCut(town, createDice(`${seed}:blows`), operations, kills).finally(() => {
      blowsAreOver = true;
    }),
    ...Array.from({ length: SCENES_AT_ONCE }, playScenes),
  ]);
  return blows;
}

/** Runs one storm, prints its counts, and returns what each check found. */
export async function runStorm(stage: Stage, plan: Plan) {
  const town = await buildTown(stage);
  const startedAt = town.cluster.now();
  const calmBank = await unsettleBank(town, createDice(`${plan.seed}:bank`), plan.operations);
  const { kills, cuts } = await rage(town, plan);
  const days = Math.round((town.cluster.now().getTime() - startedAt.getTime()) / DAY_MS);
  console.log(
    `${town.journal.operations} operations, ${kills} kills and ${cuts} cuts in ${days} days by the clock`,
  );

  const faults = await calmBank();
  const liveness = await checkLiveness(town, Math.min(kills, MOST_CUTS_IN_A_ROW));
  await waitForQuiet(town);
  await printCounts(town, faults);
  return { liveness, ...(await checkEverything(town)) };
}
