import { fireEvent, screen } from '@testing-library/react-native';
import { naira, type Room, routes } from '@zagaye/contract';
import { RoomForm } from '@/screens/rooms/room-form';
import {
  aNotice,
  aUser,
  createPhone,
  pressButton,
  renderScreen,
  typeText,
} from '../../support/app';
import { aRoom } from '../market/samples';

async function openPaidRoom(details: Partial<Room> = {}, phone = createPhone()) {
  const room = aRoom({ feeKobo: naira(500), ...details });
  phone.api.reply(routes.getRoom, room);
  await renderScreen(phone, 'Room', { roomId: room.id });
  return { phone, room };
}

test.each([
  ['', 0],
  ['0', 0],
  ['₦0.00', 0],
  [' Free ', 0],
  ['N1,500', naira(1_500)],
  ['99', undefined],
  ['-500', undefined],
])('a fee typed as "%s" is read as %s kobo', (typed, kobo) => {
  expect(RoomForm.shape.feeKobo.safeParse(typed).data).toBe(kobo);
});

test('the Room Editor names what is wrong, and creates the room once it is mended', async () => {
  const phone = createPhone();
  const room = aRoom({ myStanding: 'owner' });
  phone.api.reply(routes.createRoom, room);
  const { navigation } = await renderScreen(phone, 'RoomEditor', {});
  await typeText('Room name', 'Balogun Traders');
  await typeText('Joining fee', '50');
  await pressButton('Create room');

  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
  expect(screen.getByText('The fee is ₦0, or between ₦100 and ₦100,000')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Trade' }));
  await typeText('Joining fee', '500');
  await pressButton('Create room');

  expect(phone.api.callsTo(routes.createRoom)).toMatchObject([
    { name: 'Balogun Traders', category: 'trade', feeKobo: naira(500) },
  ]);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Room', params: { roomId: room.id } });
});

test('a paid room cannot be joined offline', async () => {
  const { phone } = await openPaidRoom();
  expect(screen.getByRole('button', { name: 'Join for ₦500' })).toBeEnabled();
  await phone.setOnline(false);
  expect(screen.getByRole('button', { name: 'Join for ₦500' })).toBeDisabled();
});

test('a paid room asks an unverified visitor to verify', async () => {
  await openPaidRoom({}, createPhone(aUser({ tier: 0 })));
  expect(screen.getByRole('button', { name: 'Verify to join' })).toBeOnTheScreen();
});

test('a fee in flight is not offered again', async () => {
  await openPaidRoom({ myStanding: 'joining' });
  expect(screen.getByText(/your money is safe/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Join/ })).toBeNull();
});

test('leaving a paid room first says that it costs the fee', async () => {
  const { phone, room } = await openPaidRoom({ myStanding: 'member' });

  await pressButton('Leave room');
  expect(screen.getByText('No fee is refunded, and joining again costs ₦500.')).toBeOnTheScreen();
  expect(phone.api.callsTo(routes.removeRoomMember)).toEqual([]);

  await pressButton('Leave');
  expect(phone.api.callsTo(routes.removeRoomMember)).toEqual([
    { id: room.id, userId: phone.user.id },
  ]);
});

test('a removal closes the way into the chat while the room is on screen', async () => {
  const { phone, room } = await openPaidRoom({ myStanding: 'member' });
  phone.api.reply(routes.getRoom, { ...room, myStanding: 'removed' });

  await phone.receive('notice:new', aNotice({ link: `rooms/${room.id}` }));

  expect(await screen.findByText(/unless its owner allows you back/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open chat' })).toBeNull();
});
