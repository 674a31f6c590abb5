import { screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { shortNames } from '@/utils/circles/names';
import { createPhone, onePage, renderApp } from '../../support/app';
import { aCircle, summaryOf } from './samples';
import { button } from './steps';

async function openList(...rows) {
  const phone = createPhone();
  const circles = rows.map(([details, me]) => summaryOf(aCircle(phone.user, details), me));
  phone.api.reply(routes.listCircles, onePage(...circles));
  await renderApp(phone, 'circles');
  return { phone, circles };
}

test('with no circles it offers to start one', async () => {
  await openList();
  expect(button('Start a circle')).toBeOnTheScreen();
});

test('puts what needs me first, and counts it on the tab', async () => {
  await openList(
    [{ name: 'Ajo done', state: 'finished' }, { unpaidRound: null }],
    [{ name: 'Ajo paid' }, { unpaidRound: 5 }],
    [{ name: 'Ajo ahead', startDate: '2026-12-17' }],
    [{ name: 'Ajo due' }],
    [{ name: 'Ajo late' }, { unpaidRound: 3 }],
    [{ name: 'Ajo arrears', state: 'finished' }, { unpaidRound: 2 }],
    [
      { name: 'Ajo invited', state: 'forming' },
      { accepted: false, unpaidRound: null },
    ],
  );
  expect(screen.getAllByText(/^Ajo /).map(({ props }) => props.children.slice(4))).toEqual([
    'invited',
    'arrears',
    'late',
    'due',
    'ahead',
    'paid',
    'done',
  ]);
  expect(screen.getByRole('tab', { name: /^Circles/ })).toHaveTextContent(/4/);
});

test("another member's payment changes the card with no request", async () => {
  const {
    phone,
    circles: [circle],
  } = await openList([{ currentRound: 5 }, { unpaidRound: 6 }]);
  const requests = phone.api.callsTo(routes.listCircles).length;
  await phone.receive('circle:update', {
    circleId: circle.id,
    version: 11,
    cell: { round: 5, userId: circle.organiserId, state: 'paid' },
    tally: { paidCount: 11, waitingFor: 'Ife Martins' },
  });

  expect(screen.getByText('11 of 12 paid')).toBeOnTheScreen();
  expect(screen.getByText('₦240,000 when Ife pays')).toBeOnTheScreen();
  expect(phone.api.callsTo(routes.listCircles)).toHaveLength(requests);
});

test('my own payment shows as processing with no request', async () => {
  const { phone, circles } = await openList([{ currentRound: 5 }, { unpaidRound: 5 }]);
  const requestCount = phone.api.callsTo(routes.listCircles).length;

  await phone.receive('circle:update', {
    circleId: circles[0].id,
    version: 11,
    cell: { round: 5, userId: phone.user.id, state: 'due', mark: 'processing' },
  });

  expect(screen.getByText('Processing')).toBeOnTheScreen();
  expect(phone.api.callsTo(routes.listCircles)).toHaveLength(requestCount);
});

test('short names always tell members apart', () => {
  expect(
    shortNames([
      'Bisi Ade',
      'Mama Nkechi Stores',
      'Tunde Bakare',
      'Tunde Ọlá',
      'Ife Obi',
      'Ife Oni',
      'Musa',
      'Musa',
    ]),
  ).toEqual([
    'Bisi',
    'Mama Nkechi',
    'Tunde B.',
    'Tunde Ọ.',
    'Ife Obi',
    'Ife Oni',
    'Musa (7)',
    'Musa (8)',
  ]);
});
