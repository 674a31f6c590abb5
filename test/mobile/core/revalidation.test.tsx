import { fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { aNotice, createPhone, onePage, pass, renderApp } from '../../support/app';

const newerNotice = aNotice({ body: 'Newer notice', read: true });
const olderNotice = aNotice({ body: 'Older notice', read: true });

async function openNotices() {
  jest.setSystemTime(new Date('2027-01-04T10:05:00+01:00'));
  const phone = createPhone();
  phone.api.reply(routes.revalidate, { staleIndexes: [] });
  phone.api.reply(routes.listNotices, ({ cursor }) =>
    cursor ? onePage(olderNotice) : { items: [newerNotice], nextCursor: 'older' },
  );
  await renderApp(phone, 'notices');
  return phone;
}

const reportStale = (phone, isStale) =>
  phone.api.reply(routes.revalidate, ({ replies }) => ({
    staleIndexes: [...replies.keys()].filter((index) => isStale(replies[index])),
  }));

const reconnect = (phone) => phone.setOnline(true);

test('a reconnect refetches only the replies that the server reports as stale', async () => {
  const phone = await openNotices();
  reportStale(phone, ({ path }) => path === routes.listNotices.path);
  await pass(60_000);

  await reconnect(phone);

  expect(phone.api.callsTo(routes.listNotices)).toHaveLength(2);
  expect(phone.api.callsTo(routes.getMe)).toHaveLength(1);
});

test('a stale second page refetches its list', async () => {
  const phone = await openNotices();
  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));
  await screen.findByText('Older notice');
  reportStale(phone, ({ input }) => input?.cursor === 'older');

  await reconnect(phone);

  const cursors = phone.api.callsTo(routes.listNotices).map(({ cursor }) => cursor);
  expect(cursors).toEqual([undefined, 'older', undefined, 'older']);
});

test('a failed revalidation refetches every query', async () => {
  const phone = await openNotices();
  phone.api.refuse(routes.revalidate, { code: 'server_error', message: 'Try again.' });

  await reconnect(phone);

  expect(phone.api.callsTo(routes.listNotices)).toHaveLength(2);
  expect(phone.api.callsTo(routes.getMe)).toHaveLength(2);
});

test('a screen closed just before a reconnect reopens with what was missed', async () => {
  const phone = await openNotices();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await pass(5_000);
  phone.api.reply(routes.listNotices, onePage(aNotice({ body: 'Missed notice', read: true })));
  reportStale(phone, () => true);

  await reconnect(phone);
  fireEvent.press(screen.getByRole('button', { name: 'Notices' }));

  expect(await screen.findByText('Missed notice')).toBeOnTheScreen();
});

test('the offline strip dates a reply from its last revalidation', async () => {
  const phone = await openNotices();
  await pass(2_000);
  jest.setSystemTime(new Date('2027-01-04T15:30:00+01:00'));
  await reconnect(phone);

  await phone.setOnline(false);

  expect(screen.getByText('You are offline · as of 15:30')).toBeOnTheScreen();
});
