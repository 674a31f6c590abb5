import { createHash } from 'node:crypto';

/** Choices that depend only on the label, so that no scene's luck depends on another's timing. */
export function createDice(label: string) {
  let throws = 0;
  const fraction = () =>
    createHash('sha256').update(`${label}:${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (odds: number) => fraction() < odds,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)]!,
    /** Different ones, in any order. */
    several<T>(choices: readonly T[], count: number) {
      const left = [...choices];
      return Array.from({ length: count }, () => left.splice(between(0, left.length - 1), 1)[0]!);
    },
    weighted<Key extends string>(weights: Record<Key, number>) {
      const keys = Object.keys(weights) as Key[];
      let left = fraction() * keys.reduce((sum, key) => sum + weights[key], 0);
      return keys.find((key) => (left -= weights[key]) < 0) ?? keys[0]!;
    },
  };
}

export type Dice = ReturnType<typeof createDice>;
