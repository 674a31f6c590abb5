import { act, fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { AppState } from 'react-native';
import { aNotice, createPhone, onePage, pass, renderApp, renderScreen } from '../../support/app';

const seen = aNotice({ body: 'Seen before', read: true });
const fresh = aNotice({ body: 'Fresh news', read: true });

async function phoneThatSawNotices() {
  jest.setSystemTime(new Date('2027-01-04T10:05:00+01:00'));
  const phone = createPhone();
  phone.api.reply(routes.listNotices, onePage(seen));
  await renderApp(phone, 'notices');
  await pass(2_000);
  return phone;
}

test('a screen seen before draws before any request returns, then refreshes', async () => {
  const phone = await phoneThatSawNotices();
  phone.api.delay(routes.getMe, 5_000);
  phone.api.delay(routes.listNotices, 5_000);
  phone.api.reply(routes.listNotices, onePage(fresh));

  await renderApp(phone, 'notices');
  expect(screen.getByText('Seen before')).toBeOnTheScreen();

  await pass(5_000);
  expect(screen.getByText('Fresh news')).toBeOnTheScreen();
});

test('a failed refresh keeps the data and its age, over any number of restarts', async () => {
  const phone = await phoneThatSawNotices();
  await phone.setOnline(false);
  expect(screen.getByText('You are offline · as of 10:05')).toBeOnTheScreen();

  for (const day of ['05', '06']) {
    jest.setSystemTime(new Date(`2027-01-${day}T08:00:00+01:00`));
    await renderApp(phone, 'notices');
    await pass(2_000);
    expect(screen.getByText('Seen before')).toBeOnTheScreen();
    expect(screen.getByText('You are offline · as of 4 Jan 2027, 10:05')).toBeOnTheScreen();
  }
});

test('news and reconnects while a screen is closed leave it readable offline', async () => {
  const phone = await phoneThatSawNotices();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await phone.receive('notice:new', fresh);
  await phone.setOnline(false);
  await phone.setOnline(true);
  await phone.setOnline(false);

  fireEvent.press(screen.getByRole('button', { name: 'Notices' }));

  expect(await screen.findByText('Seen before')).toBeOnTheScreen();
});

test('what the server no longer shows this user leaves the device', async () => {
  const phone = await phoneThatSawNotices();
  expect(String(await phone.storedValues())).toContain('Seen before');
  phone.api.refuse(routes.listNotices, { code: 'not_found', message: 'We could not find that.' });

  await renderApp(phone, 'notices');

  expect(String(await phone.storedValues())).not.toContain('Seen before');
});

test('what was missed is fetched on reconnect', async () => {
  const phone = await phoneThatSawNotices();
  phone.api.reply(routes.listNotices, onePage(fresh));

  await phone.setOnline(true);

  expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
});

test('a call that was under way when the link came back is made again', async () => {
  const phone = createPhone();
  phone.api.timeOut(routes.listNotices);
  await renderApp(phone, 'notices');
  phone.api.reply(routes.listNotices, onePage(fresh));

  await phone.setOnline(true);
  await pass(15_000);

  expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
});

test('what was missed is fetched on return to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const phone = await phoneThatSawNotices();
  phone.api.reply(routes.listNotices, onePage(fresh));

  for (const status of ['background', 'active']) {
    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, hear]) => hear(status)),
    );
  }

  expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
});

test('a slow call shows a spinner, then "Try again" after 15 seconds', async () => {
  const phone = createPhone();
  phone.api.timeOut(routes.listNotices);
  await renderScreen(phone, 'Notices');

  await pass(14_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();

  await pass(1_100);
  phone.api.reply(routes.listNotices, onePage(fresh));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
});

test('a list loads further pages, and saves only its first', async () => {
  const phone = createPhone();
  phone.api.reply(routes.listNotices, ({ cursor }) =>
    cursor === 'older' ? onePage(seen) : { items: [fresh], nextCursor: 'older' },
  );
  await renderApp(phone, 'notices');

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Seen before')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
  const stored = String(await phone.storedValues());
  expect(stored).toContain('Fresh news');
  expect(stored).not.toContain('Seen before');
});
