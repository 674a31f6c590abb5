import { clear, createStore, del, get, set } from 'idb-keyval';

const files = createStore('zagaye', 'outbox');
const addresses = new Map<string, string>();

function forgetAddress(name: string) {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export async function keepFile(name: string, uri: string): Promise<void> {
  await set(name, await (await fetch(uri)).blob(), files);
  addresses.set(name, uri);
}

export async function keptFileUri(name: string): Promise<string | null> {
  const bytes = await get<Blob>(name, files);
  if (bytes && !addresses.has(name)) addresses.set(name, URL.createObjectURL(bytes));
  return addresses.get(name) ?? null;
}

export async function dropKeptFile(name: string): Promise<void> {
  await del(name, files);
  forgetAddress(name);
}

export async function dropAllKeptFiles(): Promise<void> {
  await clear(files);
  [...addresses.keys()].forEach(forgetAddress);
}
