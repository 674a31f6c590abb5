import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

// Android can't read back a value over 2 MB. This many characters are at most 0.9 MB.
const PART_CHARACTERS = 300_000;
const FIRST_HALF_OF_PAIR = /[\ud800-\udbff]/;

function split(value: string): string[] {
  const parts = [];
  for (let start = 0; start < value.length;) {
    let end = start + PART_CHARACTERS;
    if (FIRST_HALF_OF_PAIR.test(value.charAt(end - 1))) end--;
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

async function partKeysOf(key: string): Promise<string[]> {
  const length = Number(await AsyncStorage.getItem(key));
  return Array.from({ length }, (_, index) => `${key}/${index}`);
}

/** AsyncStorage, with each value cut into parts. The key itself holds the number of parts. */
export function createSplitStorage(): Storage {
  let last: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(step: () => Promise<Result>) => (last = last.then(step, step));

  return {
    getItem: (key: string) =>
      inTurn(async () => {
        const keys = await partKeysOf(key);
        if (keys.length === 0) return null;
        return (await Promise.all(keys.map((partKey) => AsyncStorage.getItem(partKey)))).join('');
      }),
    setItem: (key: string, value: string) =>
      inTurn(async () => {
        const parts = split(value).map((part, index): [string, string] => [
          `${key}/${index}`,
          part,
        ]);
        const spare = (await partKeysOf(key)).slice(parts.length);
        await AsyncStorage.multiSet([...parts, [key, String(parts.length)]]);
        if (spare.length > 0) await AsyncStorage.multiRemove(spare);
      }),
    removeItem: (key: string) =>
      inTurn(async () => AsyncStorage.multiRemove([key, ...(await partKeysOf(key))])),
  };
}
