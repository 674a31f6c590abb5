import { createHash } from 'node:crypto';

/** A deterministic generator. Each scenario gets its own, so scheduling can't shift its values. */
export function createRandom(seed: string) {
  let counter = 0;
  const nextFloat = () =>
    createHash('sha256').update(`${seed}:${counter++}`).digest().readUInt32BE() / 2 ** 32;
  const nextInt = (min: number, max: number) => min + Math.floor(nextFloat() * (max - min + 1));

  return {
    /** Both bounds are inclusive. */
    nextInt,
    nextBoolean: (probability: number) => nextFloat() < probability,
    pickOne: <T>(choices: readonly T[]) => choices[nextInt(0, choices.length - 1)]!,
    /** Samples without replacement. */
    pickMany<T>(choices: readonly T[], count: number) {
      const pool = [...choices];
      return Array.from({ length: count }, () => pool.splice(nextInt(0, pool.length - 1), 1)[0]!);
    },
    pickWeighted<Key extends string>(weights: Record<Key, number>) {
      const keys = Object.keys(weights) as Key[];
      let offset = nextFloat() * keys.reduce((sum, key) => sum + weights[key], 0);
      return keys.find((key) => (offset -= weights[key]) < 0) ?? keys[0]!;
    },
  };
}

export type Random = ReturnType<typeof createRandom>;
