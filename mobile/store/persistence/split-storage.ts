import AsyncStorage from '@react-native-async-storage/async-storage';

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

async function readParts(key: string): Promise<string | null> {
  const keys = await partKeysOf(key);
  if (keys.length === 0) return null;
  return (await Promise.all(keys.map((partKey) => AsyncStorage.getItem(partKey)))).join('');
}

async function writeParts(key: string, value: string) {
  const parts = split(value).map((part, index): [string, string] => [`${key}/${index}`, part]);
  const spare = (await partKeysOf(key)).slice(parts.length);
  await AsyncStorage.multiSet([...parts, [key, String(parts.length)]]);
  if (spare.length > 0) await AsyncStorage.multiRemove(spare);
}

/** AsyncStorage, with each value cut into parts. The key itself holds the number of parts. */
export function createSplitStorage() {
  const unwritten = new Map<string, string>();
  let last: Promise<unknown> = Promise.resolve();

  async function writeLatest(key: string) {
    const value = unwritten.get(key);
    if (value === undefined) return;
    await writeParts(key, value);
    if (unwritten.get(key) === value) unwritten.delete(key);
  }

  /** Resolves once the key's latest value is on the disk, trying again if its write had failed. */
  function ensureWritten(key: string) {
    const write = () => writeLatest(key);
    return (last = last.then(write, write));
  }

  function setItem(key: string, value: string) {
    unwritten.set(key, value);
    return ensureWritten(key);
  }

  return {
    getItem: readParts,
    setItem,
    removeItem: (key: string) => setItem(key, ''),
    ensureWritten,
  };
}
