import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createDiskMediaStore } from '../../../server/src/adapters/disk-media-store';

async function emptyStore() {
  const parent = await mkdtemp(path.join(tmpdir(), 'zagaye-media-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  return { parent, store: createDiskMediaStore(path.join(parent, 'media')) };
}

test('it keeps, reads by range and removes', async () => {
  const { store } = await emptyStore();
  await store.put('note', Buffer.from('0123456789'));
  expect(await text(store.read('note'))).toBe('0123456789');
  expect(await text(store.read('note', { start: 2, end: 4 }))).toBe('234');
  await store.remove('note');
  await store.remove('note');
  await expect(text(store.read('note'))).rejects.toThrow('ENOENT');
});

test("a key can't leave the folder", async () => {
  const { parent, store } = await emptyStore();
  await expect(store.put('../media-beside', Buffer.from('x'))).rejects.toThrow('outside');
  expect(await readdir(parent)).toEqual([]);
});
