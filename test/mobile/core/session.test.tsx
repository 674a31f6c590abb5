import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { createTokenStore } from '@/services/token/token-store';
import { api } from '@/store/api';
import { beginSession, signOut } from '@/store/session';
import {
  aNotice,
  aUser,
  createPhone,
  onePage,
  pass,
  renderApp,
  renderPart,
} from '../../support/app';
import { aChat, endingWith, phoneWith, synced } from '../chats/samples';

const REASON = 'Your account was opened on another phone.';

test('a second account on the same phone sees nothing of the first', async () => {
  const chat = endingWith(aChat(), 1, { body: 'First account’s chat' });
  const phone = phoneWith(chat);
  phone.api.reply(routes.listNotices, onePage(aNotice({ body: 'First account’s notice' })));
  const { store } = await renderPart(phone, <></>);
  const everything = async () =>
    String(await phone.storedValues()) + JSON.stringify(store.getState());
  store.dispatch(api.endpoints.listNotices.initiate());
  await phone.receive('chat:ready');
  expect(String(await phone.storedValues())).toMatch(/(?=.*account’s chat)(?=.*account’s notice)/);
  // Only the first account's request, which is still in flight at sign-out, has a version.
  phone.api.reply(routes.syncConversations, ({ version }) => (version ? synced(chat) : synced()));
  phone.api.delay(routes.syncConversations, 1_000);
  await phone.receive('chat:ready');

  await act(async () => {
    store.dispatch(signOut());
    await store.dispatch(
      beginSession({ token: 'second', user: aUser({ displayName: 'Bola Ade' }) }),
    );
  });

  const left = await everything();
  expect(left).toContain('Bola Ade');
  expect(left).not.toContain('First account');
  expect(left).not.toContain(phone.user.id);
});

test('no PIN, code, BVN or token is stored, while its call is under way or after', async () => {
  const phone = createPhone();
  const { store } = await renderPart(phone, <></>);
  phone.api.reply(routes.verifyCode, { token: 'session-token', needsPin: true });
  jest.mocked(AsyncStorage.multiSet).mockClear();

  store.dispatch(api.endpoints.unlock.initiate({ pin: '4821' }));
  store.dispatch(api.endpoints.verifyCode.initiate({ phone: phone.user.phone, code: '905517' }));
  store.dispatch(
    api.endpoints.verifyIdentity.initiate({ bvn: '22212345678', dateOfBirth: '1990-05-01' }),
  );
  await phone.receive('me:update', { ...phone.user, displayName: 'Ada Renamed' });
  await pass(2_000);

  const written = JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls);
  expect(written).toContain('Ada Renamed');
  expect(written).not.toMatch(/"4821\\|"905517\\|22212345678|session-token/);
});

test.each([
  ['the socket says so', (phone) => phone.receive('session:ended', { message: REASON })],
  [
    'a call is refused',
    (phone) => {
      phone.api.refuse(routes.getMe, { code: 'unauthenticated', message: REASON });
      return phone.setOnline(true);
    },
  ],
])('a session ends with its reason when %s', async (_, end) => {
  const phone = createPhone();
  await renderApp(phone);
  expect(phone.socket.isConnected()).toBe(true);

  await end(phone);

  expect(await screen.findByText(REASON)).toBeOnTheScreen();
  expect(phone.socket.isConnected()).toBe(false);
  expect(await createTokenStore().load()).toBeNull();
  expect(String(await phone.storedValues())).not.toContain(phone.user.id);
});

test('a token that the keychain kept through a reinstall signs nobody in', async () => {
  await createTokenStore().save('left-behind');

  await renderApp(createPhone(null));

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(await createTokenStore().load()).toBeNull();
});
