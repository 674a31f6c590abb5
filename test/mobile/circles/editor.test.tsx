import { fireEvent, screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import { aUser, createPhone, renderScreen } from '../../support/app';
import { button, openCircle, tap } from './steps';

async function editCircle() {
  const forming = {
    state: 'forming',
    memberCount: 5,
    currentRound: 1,
    startDate: '2027-01-31',
    frequency: 'monthly',
  };
  const opened = await openCircle(
    forming,
    (circle) => (circle.organiserId = circle.members[4].userId),
  );
  opened.phone.api.reply(routes.updateCircle, opened.circle);
  await tap('Edit');
  return opened;
}

test('the dates and the pot follow each edit, and the new order is saved', async () => {
  const { phone, circle, navigation } = await editCircle();
  fireEvent.changeText(screen.getByLabelText('Contribution'), 'N2,500');
  await tap('Remove Chidi Eze');
  await tap('Move You up');
  expect(screen.getByLabelText('You, turn 3, 31 Mar')).toBeOnTheScreen();
  expect(screen.getByText('Each turn collects ₦10,000')).toBeOnTheScreen();

  await tap('Save changes');
  expect(phone.api.callsTo(routes.updateCircle)).toMatchObject([
    {
      amountKobo: naira(2_500),
      memberIds: [0, 2, 4, 3].map((index) => circle.members[index].userId),
    },
  ]);
  expect(navigation.getCurrentRoute().name).toBe('CircleDetail');
});

test('an untouched order is not sent, so nobody who has left is invited back', async () => {
  const { phone } = await editCircle();
  fireEvent.changeText(screen.getByLabelText('Circle name'), 'Friday Ajo');
  await tap('Save changes');
  expect(phone.api.callsTo(routes.updateCircle)).toMatchObject([
    { name: 'Friday Ajo', memberIds: undefined },
  ]);
});

test('a failed save keeps what was typed, and going back asks first', async () => {
  const { phone } = await editCircle();
  phone.api.refuse(routes.updateCircle, { code: 'limit_exceeded', message: 'Above your limit.' });
  fireEvent.changeText(screen.getByLabelText('Contribution'), '60000');
  await tap('Save changes');
  expect(screen.getByText('Above your limit.')).toBeOnTheScreen();

  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Contribution')).toHaveDisplayValue('60000');
});

test('an empty name and amount each show an error, and nothing is sent', async () => {
  const { phone } = await editCircle();
  fireEvent.changeText(screen.getByLabelText('Circle name'), '');
  fireEvent.changeText(screen.getByLabelText('Contribution'), '');
  await tap('Save changes');
  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'A name is needed',
    'Enter an amount',
  ]);
  expect(phone.api.callsTo(routes.updateCircle)).toEqual([]);
});

test('with no invitees the main button is "Add members"', async () => {
  await renderScreen(createPhone(), 'CircleEditor');
  expect(button('Add members')).toBeEnabled();
  expect(button('Send invitations')).toBeNull();
});

test('at tier 0 it asks for verification instead of a form', async () => {
  await renderScreen(createPhone(aUser({ tier: 0 })), 'CircleEditor');
  expect(screen.getByText('Verify to start a circle')).toBeOnTheScreen();
  expect(button('Add members')).toBeNull();
});
