import { act, fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { beginSession, signOut } from '@/store/session';
import { aUser, onePage, pass, renderApp, renderScreen } from '../../support/app';
import { aChat, aMessage, aPerson, endingWith, phoneWith, synced } from './samples';

jest.mock('expo-audio', () => jest.requireActual('./audio-mock'));

test('each kind of message has its preview, and search ignores accents', async () => {
  const dayo = aPerson('Dayo Cole');
  const phone = phoneWith(
    endingWith(aChat({ peer: aPerson('Túndé Bakare') }), 1, {
      kind: 'voice',
      body: null,
      durationSec: 42,
    }),
    endingWith(aChat(), 1, { kind: 'photo', body: null }),
    endingWith(aChat(), 1, { kind: 'payment', body: 'Sent ₦2,500' }),
    endingWith(aChat({ type: 'room', title: 'Yaba', peer: null, unreadCount: 12 }), 12, {
      body: 'Light\ndon come',
      sender: dayo,
      senderId: dayo.id,
    }),
  );
  await renderApp(phone);
  for (const preview of [
    'Voice note · 0:42',
    'Photo',
    'You received ₦2,500',
    'Dayo: Light don come',
  ]) {
    expect(screen.getByText(preview)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('12 unread')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search'), ' tunde');
  expect(screen.getByText('Túndé Bakare')).toBeOnTheScreen();
  expect(screen.queryByText('Yaba')).toBeNull();
});

test('a reconnect fetches only what was missed, and nothing when nothing was', async () => {
  const chat = endingWith(aChat(), 1);
  const phone = phoneWith(chat);
  await renderApp(phone, `chats/${chat.id}`);

  const later = synced(endingWith({ ...chat, unreadCount: 3 }, 3));
  phone.api.reply(routes.syncConversations, later);
  phone.api.reply(routes.listMessages, onePage(aMessage(chat, 3), aMessage(chat, 2)));
  await phone.receive('chat:ready');
  expect(await screen.findByText('Message 2')).toBeOnTheScreen();

  phone.api.reply(routes.syncConversations, { version: later.version, page: null });
  await phone.setOnline(false);
  await phone.setOnline(true);
  await phone.receive('chat:ready');
  expect(phone.api.callsTo(routes.syncConversations).at(-1)).toEqual({ version: later.version });
  expect(phone.api.callsTo(routes.listMessages)).toMatchObject([{ afterSeq: 1 }]);
  expect(phone.api.callsTo(routes.markConversationRead)).toEqual([{ id: chat.id, seq: 3 }]);
});

test('a chat read offline stays read, and the server is told later', async () => {
  const chat = endingWith(aChat({ unreadCount: 1 }), 1);
  const phone = phoneWith(chat);
  await renderApp(phone);
  await phone.setOnline(false);
  fireEvent.press(screen.getByText('Kemi Sanni'));
  await pass(2_000);

  await renderApp(phone);
  await phone.setOnline(true);
  await phone.receive('chat:ready');
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('1 unread')).toBeNull();
  expect(phone.api.callsTo(routes.markConversationRead)).toEqual([{ id: chat.id, seq: 1 }]);
});

test("a deleted sender's name leaves the screen and the device", async () => {
  const chat = endingWith(aChat(), 1);
  const phone = phoneWith(chat);
  await renderApp(phone, `chats/${chat.id}`);
  await phone.receive('message:new', aMessage(chat, 2));

  const nobody = { sender: null, senderId: null };
  const peer = { ...chat.peer, displayName: 'Deleted account' };
  phone.api.reply(
    routes.getConversation,
    endingWith({ ...chat, peer, memberCount: 1, historyVersion: 1 }, 2, nobody),
  );
  phone.api.reply(routes.listMessages, onePage(aMessage(chat, 1, nobody)));
  await phone.receive('conversation:update', { conversationId: chat.id });

  expect((await phone.storedValues()).join()).not.toContain('Kemi');
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByText('This account has been deleted.')).toBeOnTheScreen();
  expect(screen.queryByText(/Kemi/)).toBeNull();
});

test('after 10,000 messages the whole cache is under 1 MB, and the latest open offline', async () => {
  const chats = Array.from({ length: 20 }, () => aChat());
  const phone = phoneWith(...chats);
  await renderScreen(phone, 'BlockedPeople');
  await phone.receive('chat:ready');
  await act(async () => {
    for (let seq = 1; seq <= 500; seq++) {
      const body = `${'ẹ'.repeat(3_990)} no. ${seq}`;
      for (const chat of chats) phone.socket.deliver('message:new', aMessage(chat, seq, { body }));
    }
  });

  expect(Buffer.byteLength((await phone.storedValues()).join())).toBeLessThan(1_000_000);
  await phone.setOnline(false);
  await renderApp(phone, `chats/${chats[19].id}`);
  expect(screen.getByText(/no\. 500$/)).toBeOnTheScreen();
}, 120_000);

test('a second account on the phone sees and sends nothing of the first', async () => {
  const phone = phoneWith(endingWith(aChat(), 1, { body: 'Secret received' }));
  const { store } = await renderScreen(phone, 'Tabs');
  await phone.setOnline(false);
  fireEvent.press(screen.getByText('Kemi Sanni'));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Secret queued');
  fireEvent.press(screen.getByLabelText('Send message'));
  fireEvent.changeText(screen.getByLabelText('Message'), 'Secret draft');
  expect((await phone.storedValues()).join().match(/Secret (queued|draft)/g)).toHaveLength(2);

  screen.unmount();
  await act(async () => store.dispatch(signOut()));
  await act(() => store.dispatch(beginSession({ token: 'second', user: aUser() })));
  expect((await phone.storedValues()).join()).not.toMatch(/Secret|Kemi/);

  phone.api.reply(routes.syncConversations, synced());
  await phone.setOnline(true);
  await renderApp(phone);
  expect(screen.getByText('No chats yet')).toBeOnTheScreen();
  expect(phone.socket.sent).toEqual([]);
});
