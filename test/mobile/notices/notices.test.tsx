import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { createLocalPush } from '../../../dev/app/local-push';
import { aNotice, createPhone, onePage, pass, renderApp, renderScreen } from '../../support/app';

test('the bell counts unread notices until their screen has been opened', async () => {
  const phone = createPhone();
  const notice = aNotice();
  phone.api.reply(routes.countUnreadNotices, { count: 1 });
  phone.api.reply(routes.listNotices, onePage(notice));
  phone.api.reply(routes.markNoticesRead, { count: 0 });
  await renderApp(phone);

  phone.api.reply(routes.countUnreadNotices, { count: 0 });
  fireEvent.press(screen.getByRole('button', { name: 'Notices, 1 unread' }));
  expect(await screen.findByText(notice.body)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Notices' })).toBeOnTheScreen();
  expect(phone.api.callsTo(routes.markNoticesRead)).toEqual([{ upToId: notice.id }]);
});

describe('a notice that the screen has marked read', () => {
  async function openUnreadNotice() {
    const phone = createPhone();
    const notice = aNotice();
    phone.api.reply(routes.listNotices, onePage(notice));
    phone.api.reply(routes.markNoticesRead, { count: 0 });
    await renderApp(phone);
    fireEvent.press(screen.getByRole('button', { name: /^Notices/ }));
    await screen.findByText('New');
    phone.api.reply(routes.listNotices, onePage({ ...notice, read: true, body: 'Refetched' }));
    return phone;
  }

  test('stays new after a refetch', async () => {
    const phone = await openUnreadNotice();
    await phone.setOnline(false);
    await phone.setOnline(true);
    await screen.findByText('Refetched');
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  test('is not new on the next visit', async () => {
    await openUnreadNotice();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    fireEvent.press(await screen.findByRole('button', { name: /^Notices/ }));
    await screen.findByText('Refetched');
    expect(screen.queryByText('New')).toBeNull();
  });
});

describe.each([
  ['chats', 'Conversation', 'conversationId'],
  ['orders', 'Order', 'orderId'],
  ['circles', 'CircleDetail', 'circleId'],
])('news about one of the %s', (kind, name, param) => {
  const id = randomUUID();
  const notice = aNotice({ link: `${kind}/${id}` });

  test('shows as a toast that opens it', async () => {
    const phone = createPhone();
    const { navigation } = await renderScreen(phone, 'Notices');

    await phone.receive('notice:new', notice);
    fireEvent.press(screen.getByText(notice.body));
    await pass();

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { [param]: id } });
  });

  test('opens once from a tapped notification, above the screen that was open', async () => {
    const phone = createPhone();
    const { navigation } = await renderScreen(phone, 'Notices');

    await phone.notify({ ...notice, tapped: true });
    await phone.notify({ ...notice, tapped: true });

    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Notices' },
      { name, params: { [param]: id } },
    ]);
  });
});

test('a notification about the wallet opens its tab, and an unknown link opens nothing', async () => {
  const phone = createPhone();
  const { navigation } = await renderScreen(phone, 'Notices');

  await phone.notify({ ...aNotice({ link: 'loans/7' }), tapped: true });
  expect(navigation.getCurrentRoute().name).toBe('Notices');

  await phone.notify({ ...aNotice({ link: 'wallet' }), tapped: true });
  expect(navigation.getCurrentRoute().name).toBe('Wallet');
});

test('the local push service raises the notices of the socket that it is handed', async () => {
  const { socket } = createPhone();
  const push = createLocalPush(socket);
  const heard = jest.fn();
  const notice = aNotice();
  push.onNotification(heard);

  socket.deliver('notice:new', aNotice({ title: 'Before registering' }));
  await push.register();
  socket.deliver('notice:new', notice);

  const { title, body, link } = notice;
  expect(heard.mock.calls).toEqual([[{ title, body, link, tapped: false }]]);
});
