import { routes } from '@zagaye/contract';
import { dragMember, getCirclePath } from '../e2e/circle-steps';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  expect,
  getButton,
  shown,
  test,
  WIDE_VIEWPORTS,
} from './support';

async function findCirclePath(member, name) {
  const { items } = await member.call(routes.listCircles);
  return getCirclePath(items.find((circle) => circle.name === name));
}

const openCircle = async (phones, member, name) =>
  phones.open(member, { path: await findCirclePath(member, name) });

test('list', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/circles' });
  await expect(shown(page, 'Family Ajo')).toBeVisible();
  await captureScreen(page, 'circles/list');
  await captureOffline(page, 'circles/list-offline');
  await getButton(page, 'Decline').click();
  await captureScreen(page, 'circles/decline');
  await captureFailing(phones, cast.amaka, '/circles', 'circles/list-failing');
});

test('an unverified user with no circles', async ({ cast, phones }) => {
  const path = await findCirclePath(cast.amaka, 'Family Ajo');
  const page = await phones.open(cast.sade, { path });
  await expect(shown(page, 'You are not in this circle')).toBeVisible();
  await captureScreen(page, 'circles/not-a-member');
  await getButton(page, 'See my circles').click();
  await expect(shown(page, 'No circles yet')).toBeVisible();
  await captureScreen(page, 'circles/list-empty');
  await getButton(page, 'Start a circle').click();
  await captureScreen(page, 'circles/editor-unverified');
});

test('grid', async ({ cast, phones }) => {
  const path = await findCirclePath(cast.amaka, 'Balogun Traders');
  const page = await phones.open(cast.amaka, { path });
  await expect(shown(page, '9 of 12 paid')).toBeVisible();
  await captureScreen(page, 'circles/grid');
  await captureScreen(page, 'circles/grid-wide', { viewports: WIDE_VIEWPORTS });
  await captureOffline(page, 'circles/grid-offline');
  await captureFailing(phones, cast.amaka, path, 'circles/grid-failing');
});

test('grid with arrears', async ({ cast, phones }) => {
  const page = await openCircle(phones, cast.chidi, 'Balogun Traders');
  await expect(shown(page, /Goes to Hauwa/)).toBeVisible();
  await captureScreen(page, 'circles/grid-arrears');
});

test('grid with nothing to pay', async ({ cast, phones }) => {
  const page = await openCircle(phones, cast.hauwa, 'Balogun Traders');
  await expect(shown(page, 'You are paid up')).toBeVisible();
  await captureScreen(page, 'circles/grid-paid-up');
  await getButton(page, 'Circle chat').click();
  await expect(shown(page, 'Femi Alabi paid round 4')).toBeVisible();
  await captureScreen(page, 'circles/chat');
});

const SHEETS = [
  { name: 'cell-paid', buttons: ['You, round 3: Paid'], expectedText: 'Reference' },
  { name: 'cell-due', buttons: ['You, round 4: Due'], expectedText: 'Amount' },
  { name: 'cell-late', buttons: ['Chidi, round 3: Late'], expectedText: 'Remind' },
  { name: 'round', buttons: [/^Round 3,/], expectedText: /^Sent / },
  { name: 'member', buttons: ['Chidi Eze, turn 2'], expectedText: 'Paid in' },
  { name: 'menu', buttons: ['More'], expectedText: 'Share statement' },
  { name: 'debts', buttons: ['More', 'Who owes whom'], expectedText: 'To Hauwa' },
  { name: 'terms', buttons: ['More', 'Terms'], expectedText: 'First payment' },
];

test('sheets', async ({ cast, phones }) => {
  const page = await openCircle(phones, cast.amaka, 'Balogun Traders');
  for (const { name, buttons, expectedText } of SHEETS) {
    for (const label of buttons) await getButton(page, label).click();
    await expect(page.getByRole('dialog').getByText(expectedText)).toBeVisible();
    await captureScreen(page, `circles/sheet-${name}`);
    await getButton(page, 'Close').click();
  }
});

test('invitation', async ({ cast, phones }) => {
  const page = await openCircle(phones, cast.amaka, 'Choir Esusu');
  await expect(getButton(page, 'Accept and join')).toBeVisible();
  await captureScreen(page, 'circles/invitation');
  await shown(page, /^Once it starts/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'circles/invitation-rules');
});

test('forming', async ({ cast, phones }) => {
  const page = await openCircle(phones, cast.ngozi, 'Choir Esusu');
  await expect(shown(page, '5 of 6 accepted')).toBeVisible();
  await captureScreen(page, 'circles/forming');
  await getButton(page, 'More').click();
  await captureScreen(page, 'circles/forming-menu');
  await getButton(page, 'Edit circle').click();
  await getButton(page, 'Add members').scrollIntoViewIfNeeded();
  await dragMember(page, 'Dayo Cole', -1.7);
  await captureScreen(page, 'circles/editor-dragging');
});

test('editor', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/circles' });
  await getButton(page, 'New circle').click();
  await captureScreen(page, 'circles/editor-empty');
  await getButton(page, 'Add members').click();
  for (const member of [cast.hauwa, cast.tunde, cast.kemi]) {
    await page.getByRole('checkbox', { name: member.name }).click();
  }
  await captureScreen(page, 'circles/editor-members');
  await getButton(page, 'Done').click();
  await getButton(page, 'Send invitations').click();
  await captureScreen(page, 'circles/editor-invalid');

  await page.getByLabel('Circle name').fill('Friday Ajo');
  await page.getByLabel('Contribution').fill('50,000');
  await captureScreen(page, 'circles/editor-filled');
});
