import AsyncStorage from '@react-native-async-storage/async-storage';
import { shallowEqual } from 'react-redux';

/** A slice's state, in which each field is a record or null. */
type RecordState = Record<string, Record<string, unknown> | null>;

/**
 * A redux-persist storage for one slice, which keeps `state[field][id]` in AsyncStorage under
 * `key/field/id`. It serializes and writes only the entries that changed.
 */
export function createEntryStorage() {
  const storedValues = new Map<string, unknown>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function getItem(key: string) {
    const allKeys = await AsyncStorage.getAllKeys();
    const entryKeys = allKeys.filter((entryKey) => entryKey.startsWith(`${key}/`));
    if (entryKeys.length === 0) return undefined;
    // If reading fails, the next write must still remove these keys.
    for (const entryKey of entryKeys) storedValues.set(entryKey, undefined);

    const state: RecordState = {};
    for (const [entryKey, json] of await AsyncStorage.multiGet(entryKeys)) {
      const [, field = '', ...idParts] = entryKey.split('/');
      const value: unknown = JSON.parse(json ?? '');
      (state[field] ??= {})[idParts.join('/')] = value;
      storedValues.set(entryKey, value);
    }
    return state;
  }

  async function writeChanges(values: Map<string, unknown>) {
    const removedKeys = [...storedValues.keys()].filter((entryKey) => !values.has(entryKey));
    if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
    for (const entryKey of removedKeys) storedValues.delete(entryKey);

    const changedEntries = [...values].filter(
      ([entryKey, value]) => !shallowEqual(value, storedValues.get(entryKey)),
    );
    if (changedEntries.length === 0) return;
    await AsyncStorage.multiSet(
      changedEntries.map(([entryKey, value]) => [entryKey, JSON.stringify(value)]),
    );
    for (const [entryKey, value] of changedEntries) storedValues.set(entryKey, value);
  }

  function setItem(key: string, state: RecordState) {
    const values = new Map<string, unknown>();
    for (const [field, record] of Object.entries(state)) {
      for (const [id, value] of Object.entries(record ?? {}))
        values.set(`${key}/${field}/${id}`, value);
    }
    const write = () => writeChanges(values);
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return { getItem, setItem, removeItem: (key: string) => setItem(key, {}) };
}
