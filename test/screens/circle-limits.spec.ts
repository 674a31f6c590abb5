import { CIRCLE_LIMITS, DAY_MS, naira, routes, SECOND_MS } from '@zagaye/contract';
import { createCircle, getCirclePath, payRound, startCircle } from '../e2e/circle-steps';
import { captureScreen, expect, getButton, shown, test } from './support';

// States that the seed lacks, with the longest names and the largest contribution allowed.
const LONG_NAMES = [
  'Oluwafunmilayomi Adebimpe Olorunfemi-Akinwunmi Babatundeloye',
  'Alhaja Rukayyatu Abdulrahman Muhammadu Danjuma Abubakar Sani',
  'Chukwuemekalum Onyekachukwu Nwachukwu-Okonkwo Ezeanyanwu Obi',
];
const FIRST_NAMES = ['Ada', 'Bolanle', 'Chinedu', 'Damilola', 'Efe', 'Folasade', 'Garba', 'Halima'];
const SURNAMES = ['Obi', 'Ade', 'Eze', 'Cole', 'Musa', 'Bello', 'Yusuf'];
const LARGEST_TERMS = {
  name: 'Balogun and Idumota Amalgamated Textile Traders Thrift Union',
  amountKobo: CIRCLE_LIMITS.maxKobo,
};
const THREE_DAYS_SECONDS = (3 * DAY_MS) / SECOND_MS;

const getMemberName = (index) =>
  LONG_NAMES[index] ??
  `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[Math.floor(index / FIRST_NAMES.length)]}`;

const signUpMembers = (world, count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      world.signUp({ name: getMemberName(index), tier: 2, balanceKobo: naira(4_000_000) }),
    ),
  );

const releaseRound = (circle, round, organiser) =>
  organiser.call(routes.releaseRound, { id: circle.id, round, pin: organiser.pin });

test('50 members', async ({ world, phones }) => {
  const members = await signUpMembers(world, CIRCLE_LIMITS.maxMembers);
  const circle = await startCircle(world, members, { ...LARGEST_TERMS, frequency: 'monthly' });
  const path = getCirclePath(circle);
  await payRound(circle, 1, members.slice(2, 30));

  const memberPage = await phones.open(members[39], { path });
  await expect(shown(memberPage, '28 of 50 paid')).toBeVisible();
  await captureScreen(memberPage, 'circle-limits/grid-50');
  await memberPage.goto('/circles');
  await expect(shown(memberPage, '28 of 50 paid')).toBeVisible();
  await captureScreen(memberPage, 'circle-limits/list');

  await world.advance(THREE_DAYS_SECONDS);
  const organiserPage = await phones.open(members[0], { path });
  await expect(shown(organiserPage, /release early/)).toBeVisible();
  await captureScreen(organiserPage, 'circle-limits/grid-50-late');
  await getButton(organiserPage, /^Round 1,/).click();
  await captureScreen(organiserPage, 'circle-limits/sheet-round');
  await getButton(organiserPage, 'Release early').click();
  await captureScreen(organiserPage, 'circle-limits/sheet-release');
});

test('an invitation above my limits', async ({ world, cast, phones }) => {
  const members = [...(await signUpMembers(world, 2)), cast.ife];
  const circle = await createCircle(world, members, LARGEST_TERMS);
  const page = await phones.open(cast.ife, { path: getCirclePath(circle) });
  await expect(shown(page, 'First payment')).toBeVisible();
  await captureScreen(page, 'circle-limits/invitation');
});

test('a start date that has passed', async ({ world, phones }) => {
  const members = await signUpMembers(world, 3);
  const circle = await createCircle(world, members, LARGEST_TERMS);
  await world.advance(THREE_DAYS_SECONDS);
  const page = await phones.open(members[0], { path: getCirclePath(circle) });
  await expect(getButton(page, 'Pick a new start date')).toBeVisible();
  await captureScreen(page, 'circle-limits/forming-expired');
});

test('a pending contribution, then a cancellation', async ({ world, phones }) => {
  const members = await signUpMembers(world, 3);
  const circle = await startCircle(world, members, LARGEST_TERMS);
  await payRound(circle, 1, [members[1]]);
  await world.faults('pending');
  await payRound(circle, 1, [members[0]]);
  const page = await phones.open(members[0], { path: getCirclePath(circle) });
  await expect(shown(page, /is with the bank/)).toBeVisible();
  await captureScreen(page, 'circle-limits/grid-3-processing');

  await getButton(page, 'More').click();
  await getButton(page, 'Cancel circle').click();
  await expect(getButton(page, 'Keep it')).toBeVisible();
  await captureScreen(page, 'circle-limits/cancel');
  await getButton(page, 'Cancel circle').click();
  await expect(shown(page, 'Cancelled', { exact: true })).toBeVisible();
  await world.advance(120);
  await expect(shown(page, /went back to its payer/)).toBeVisible();
  await captureScreen(page, 'circle-limits/cancelled');
});

test('a declined payout', async ({ world, phones }) => {
  const members = await signUpMembers(world, 3);
  const circle = await startCircle(world, members, LARGEST_TERMS);
  await payRound(circle, 1, members.slice(1));
  await world.faults('none', ...Array(10).fill('decline'));
  await payRound(circle, 1, [members[0]]);
  const page = await phones.open(members[0], { path: getCirclePath(circle) });
  await expect(shown(page, /The bank refused/)).toBeVisible();
  await captureScreen(page, 'circle-limits/grid-3-payout-delayed');
  await world.faults();
});

test('finished', async ({ world, phones }) => {
  const members = await signUpMembers(world, 3);
  const circle = await startCircle(world, members, LARGEST_TERMS);
  for (const round of [1, 2]) await payRound(circle, round, members);
  await payRound(circle, 3, members.slice(1));
  await world.advance(6 * THREE_DAYS_SECONDS);
  await releaseRound(circle, 3, members[0]);

  const page = await phones.open(members[2], { path: getCirclePath(circle) });
  await expect(shown(page, 'Finished', { exact: true })).toBeVisible();
  await captureScreen(page, 'circle-limits/finished-with-arrears');
  await getButton(page, /^Round 3,/).click();
  await expect(shown(page, /^Sent /)).toBeVisible();
  await captureScreen(page, 'circle-limits/sheet-round-released');
  await getButton(page, 'Close').click();
  await getButton(page, 'You, turn 3').click();
  await captureScreen(page, 'circle-limits/sheet-member');
  await getButton(page, 'Close').click();

  await payRound(circle, 3, [members[0]]);
  await expect(shown(page, 'Everyone is level')).toBeVisible();
  await world.settle();
  await captureScreen(page, 'circle-limits/finished');
});
