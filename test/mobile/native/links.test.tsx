import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { Share } from 'react-native';
import { createApp } from '@/createApp';
import {
  aUser,
  createPhone,
  enterPin,
  onePage,
  openUrl,
  pass,
  pressButton,
  renderApp,
  typeText,
} from '../../support/app';
import { aCircle, NOW } from '../circles/samples';
import { aRoom, shop } from '../market/samples';

const user = aUser();
const room = aRoom();
const circle = aCircle(user, { state: 'forming', currentRound: 1, startDate: '2027-02-01' });
const invitation = {
  ...circle,
  members: circle.members.map((member) => ({ ...member, accepted: member.userId !== user.id })),
};

function createPhoneWithTargets(signedInUser) {
  const phone = createPhone(signedInUser);
  phone.api.reply(routes.getShop, shop);
  phone.api.reply(routes.listShopItems, onePage());
  phone.api.reply(routes.getRoom, room);
  phone.api.reply(routes.getCircle, invitation);
  return phone;
}

async function signIn(phone) {
  phone.api.reply(routes.requestCode);
  phone.api.reply(routes.verifyCode, { token: 'session-token', needsPin: true });
  phone.api.reply(routes.unlock, user);
  await typeText('Phone number', user.phone);
  await pressButton('Send code');
  await typeText('6-digit code', '123456');
  await enterPin('9731');
}

beforeEach(() => jest.setSystemTime(NOW));

describe.each([
  { target: 'shop', path: `shops/${shop.id}`, name: shop.name, shareLabel: 'Share shop' },
  { target: 'room', path: `rooms/${room.id}`, name: room.name, shareLabel: 'Share room' },
  {
    target: 'circle invitation',
    path: `circles/${circle.id}`,
    name: circle.name,
    shareLabel: 'Share invitation link',
  },
])('a $target link', ({ path, name, shareLabel }) => {
  const url = `zagaye://${path}`;
  const queryName = () => screen.queryAllByText(name)[0] ?? null;

  test('opens at launch', async () => {
    await renderApp(createPhoneWithTargets(user), path);
    expect(queryName()).toBeOnTheScreen();
  });

  test('opens in the running app', async () => {
    await renderApp(createPhoneWithTargets(user));
    expect(queryName()).toBeNull();

    await openUrl(url);
    expect(queryName()).toBeOnTheScreen();
  });

  test('opens after a sign-in', async () => {
    const phone = createPhoneWithTargets(null);
    await renderApp(phone);
    await openUrl(url);
    expect(queryName()).toBeNull();

    await signIn(phone);
    expect(queryName()).toBeOnTheScreen();
  });

  test('can be shared from its screen', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const phone = createPhoneWithTargets(user);
    // Only a member who has accepted can share a circle's invitation.
    phone.api.reply(routes.getCircle, circle);
    await renderApp(phone, path);

    await pressButton(shareLabel);

    expect(share).toHaveBeenLastCalledWith({ message: expect.stringContaining(`\n${url}`) });
  });
});

test.each(['at launch', 'while running'])(
  'a link received %s is not opened again when Android recreates the activity',
  async (timing) => {
    const phone = createPhoneWithTargets(user);
    const path = `rooms/${room.id}`;
    await renderApp(phone, timing === 'at launch' ? path : undefined);
    if (timing === 'while running') await openUrl(`zagaye://${path}`);

    // Unlike renderApp, this keeps expo-linking's native state, as the same process does.
    await cleanupAsync();
    const App = createApp(await phone.launch());
    render(<App />);
    await pass();

    expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  },
);

test('an open sheet is hidden while a linked screen covers its own', async () => {
  await renderApp(createPhoneWithTargets(user), `shops/${shop.id}`);
  await pressButton('Report shop');

  await openUrl(`zagaye://rooms/${room.id}`);
  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();

  await pressButton('Back');
  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
});
