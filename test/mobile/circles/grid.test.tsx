import { fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { pass } from '../../support/app';
import { leaveUnpaid } from './samples';
import { openCircle } from './steps';

// Not memoised, so that it counts every cell of each row that is drawn again.
const mockDrawn = jest.fn();
jest.mock('@/components/circles/grid/GridCell', () => {
  const { GridCell } = jest.requireActual('@/components/circles/grid/GridCell');
  return {
    GridCell(props) {
      mockDrawn(props.position);
      return <GridCell {...props} />;
    },
  };
});

const cell = (label) => screen.queryByLabelText(label);
const drawnCells = () => screen.getAllByLabelText(/, round \d+: /).length;

const payment = (circle, version) => ({
  circleId: circle.id,
  version,
  cell: { round: 4, userId: circle.members[1].userId, state: 'paid' },
});

test('says every state in words, and marks the collectors and the current round', async () => {
  await openCircle({}, (circle) => {
    leaveUnpaid(circle, 3, 2);
    circle.rounds[1].marks[2] = 'paid_late';
    circle.rounds[3].marks[0] = 'processing';
  });
  for (const label of [
    'Tunde, round 1: Paid, collector',
    'Hauwa, round 2: Paid late',
    'Chidi, round 3: Late',
    'Tunde, round 4: Processing',
    'You, round 4: Due',
    'You, round 5: Not due, collector',
    'Round 4, 4 Jan, current',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('one payment redraws one row, with no request', async () => {
  const { phone, circle } = await openCircle();
  const requests = phone.api.callsTo(routes.getCircle).length;
  mockDrawn.mockClear();
  await phone.receive('circle:update', payment(circle, 11));

  expect(cell('Chidi, round 4: Paid')).toBeOnTheScreen();
  expect(screen.getByText('1 of 12 paid')).toBeOnTheScreen();
  expect(new Set(mockDrawn.mock.calls.flat())).toEqual(new Set([2]));
  expect(phone.api.callsTo(routes.getCircle)).toHaveLength(requests);
});

test('an old update is ignored, and a gap fetches the circle again', async () => {
  const { phone, circle } = await openCircle();
  await phone.receive('circle:update', payment(circle, 10));
  expect(cell('Chidi, round 4: Due')).toBeOnTheScreen();

  circle.version = 12;
  circle.rounds[3].states.fill('paid', 0, 2);
  await phone.receive('circle:update', payment(circle, 12));
  expect(screen.getByText('2 of 12 paid')).toBeOnTheScreen();
});

test('a slow, older reply does not wipe a payment that overtook it', async () => {
  const { phone, circle } = await openCircle();
  const replies = [JSON.parse(JSON.stringify(circle))];
  phone.api.reply(routes.getCircle, () => replies.pop() ?? circle);
  phone.api.delay(routes.getCircle, 1_000);
  await phone.setOnline(false);
  await phone.setOnline(true);

  circle.version = 11;
  circle.rounds[3].states[1] = 'paid';
  await phone.receive('circle:update', payment(circle, 11));
  await pass(3_000);
  expect(replies).toEqual([]);
  expect(cell('Chidi, round 4: Paid')).toBeOnTheScreen();
});

test('a due cell turns late at midnight in Lagos, by itself', async () => {
  jest.setSystemTime(new Date('2027-01-05T23:59:00+01:00'));
  await openCircle();
  expect(cell('You, round 4: Due')).toBeOnTheScreen();
  await pass(61_000);
  expect(cell('You, round 4: Late')).toBeOnTheScreen();
});

test('50 × 50 opens on the current round, and draws only what is near the screen', async () => {
  await openCircle({ memberCount: 50, currentRound: 30, startDate: '2026-06-15' });
  expect(cell('You, round 30: Due')).toBeOnTheScreen();
  expect(drawnCells()).toBeLessThan(100);

  const scroll = (id, contentOffset) =>
    fireEvent.scroll(screen.getByTestId(id), { nativeEvent: { contentOffset } });
  scroll('grid-rows', { y: 45 * 46 });
  scroll('grid-columns', { x: 0 });
  expect(cell('Trader50, round 1: Paid')).toBeOnTheScreen();
  expect(cell('You, round 30: Due')).toBeNull();
  expect(drawnCells()).toBeLessThan(250);
});
