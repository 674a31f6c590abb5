import { act, screen } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { withinBudget } from '@/store/persistence/budget';
import { createEntryStorage } from '@/store/persistence/entry-storage';
import { createSplitStorage } from '@/store/persistence/split-storage';
import { userChanged } from '@/store/session';
import { createPhone, pass, renderApp, renderPart } from '../../support/app';
import { aChat, aMessage, endingWith, phoneWith } from '../chats/samples';

const MEGABYTE = 1_000_000;
const largest = (values) => Math.max(...values.map((value) => Buffer.byteLength(value)));

test('with 10,000 long messages received, no stored value is over 1 MB', async () => {
  const chats = Array.from({ length: 40 }, () => endingWith(aChat(), 1));
  const phone = phoneWith(...chats);
  await renderPart(phone, <></>);
  await phone.receive('chat:ready');

  for (let seq = 2; seq <= 251; seq++) {
    const body = `${seq}:`.padEnd(4_000, 'ẹ');
    await act(async () =>
      chats.forEach((chat) => phone.socket.deliver('message:new', aMessage(chat, seq, { body }))),
    );
  }

  const stored = await phone.storedValues();
  expect(largest(stored)).toBeLessThan(MEGABYTE);
  expect(Buffer.byteLength(stored.join(''))).toBeLessThan(3 * MEGABYTE);
  await phone.setOnline(false);
  await renderApp(phone, `chats/${chats[0].id}`);
  expect(screen.getByText('251:'.padEnd(4_000, 'ẹ'))).toBeOnTheScreen();
});

test('a received message writes only the entries of its own chat', async () => {
  const [chat, otherChat] = [endingWith(aChat(), 1), endingWith(aChat(), 1)];
  const phone = phoneWith(chat, otherChat);
  await renderPart(phone, <></>);
  await pass(5_000);
  const multiSet = jest.mocked(AsyncStorage.multiSet).mockClear();

  await phone.receive('message:new', aMessage(chat, 2));
  await pass(2_000);

  expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))).toEqual([
    `zagaye.savedChats/byId/${chat.id}`,
    `zagaye.savedChats/threads/${chat.id}`,
  ]);
});

test('an entry whose id has slashes is read back', async () => {
  const state = { byKey: { 'listShops({"search":"a/b"})': { data: 1 } } };

  await createEntryStorage().setItem('cache', state);

  expect(await createEntryStorage().getItem('cache')).toEqual(state);
});

test('a corrupt cache is removed by the next write', async () => {
  await AsyncStorage.multiSet([
    ['cache/byKey/corrupt', '{'],
    ['cache/byKey/valid', '{}'],
  ]);
  const storage = createEntryStorage();
  await expect(storage.getItem('cache')).rejects.toThrow();

  await storage.setItem('cache', { byKey: {} });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a value of any size is stored in whole characters, comes back, and leaves nothing', async () => {
  const storage = createSplitStorage();
  const value = 'ẹ'.repeat(299_999) + '🎉'.repeat(200_000);

  await storage.setItem('outbox', value);
  const parts = await createPhone().storedValues();
  expect(largest(parts)).toBeLessThan(MEGABYTE);
  expect(parts.every((part) => part.isWellFormed())).toBe(true);
  expect((await storage.getItem('outbox')) === value).toBe(true);

  await storage.setItem('outbox', '{}');
  expect(await createPhone().storedValues()).toEqual(['{}', '1']);
});

test('old replies of a busy endpoint give way, and never the wallet', () => {
  const orders = Array.from({ length: 2_000 }, (_, index) => [
    `order${index}`,
    { endpointName: 'getOrder', data: 'x'.repeat(1_000), fetchedAt: 2 + index },
  ]);
  const wallet = { endpointName: 'getWallet', data: 'x'.repeat(5_000), fetchedAt: 1 };

  const kept = withinBudget({ ...Object.fromEntries(orders), wallet });

  expect(JSON.stringify(kept).length).toBeLessThan(MEGABYTE);
  expect(['wallet', 'order1999', 'order0'].map((key) => key in kept)).toEqual([true, true, false]);
});

test('a flush fails when the disk is full, and the next one writes what was owed', async () => {
  const phone = createPhone();
  const { store } = await renderPart(phone, <></>);
  const flush = () => store.dispatch((_, __, { flushStorage }) => flushStorage());
  await pass(2_000);

  const disk = jest.mocked(AsyncStorage.multiSet);
  const write = disk.getMockImplementation();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  disk.mockRejectedValue(new Error('database or disk is full'));
  store.dispatch(userChanged({ ...phone.user, displayName: 'Ada Renamed' }));
  await expect(flush()).rejects.toMatchObject({ code: 'not_saved' });

  disk.mockImplementation(write);
  await flush();
  expect(await AsyncStorage.getItem('zagaye.slices/0')).toContain('Ada Renamed');
});
