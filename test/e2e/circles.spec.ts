import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { lagosDay, naira, routes } from '@zagaye/contract';
import { acceptCircle, dragMember, getCirclePath, payRound, startCircle } from './circle-steps';
import { enterPin, expect, getButton, goOffline, goOnline, openTab, shown, test } from './support';

const NAMES = ['Ada Obi', 'Bola Ade', 'Chi Eze', 'Dayo Cole', 'Efe Oni'];
const DAY_SECONDS = 86_400;

const signUpAll = (world, count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      world.signUp({ name: NAMES[index] ?? `Trader${index + 1} Ade`, balanceKobo: naira(30_000) }),
    ),
  );

async function payOnScreen(page, member) {
  await getButton(page, 'Pay my contribution').click();
  await enterPin(page, member.pin);
  await expect(shown(page, 'Payment successful')).toBeVisible();
  await getButton(page, 'Back to circle').click();
}

test('acceptance: circle payout', async ({ world, phones }) => {
  const members = await signUpAll(world, 3);
  const path = getCirclePath(await startCircle(world, members));
  const pages = await Promise.all(members.map((member) => phones.open(member, { path })));

  for (const payer of [0, 1]) {
    await payOnScreen(pages[payer], members[payer]);
    for (const page of pages) await expect(shown(page, `${payer + 1} of 3 paid`)).toBeVisible();
  }
  await payOnScreen(pages[2], members[2]);

  for (const page of pages) {
    await expect(getButton(page, /, round 1: Paid/)).toHaveCount(3);
    await expect(shown(page, 'Round 2 of 3')).toBeVisible();
  }
  await expect(shown(pages[0], 'You collected ₦15,000', { exact: true })).toBeVisible();
  await getButton(pages[0], 'Back').click();
  await openTab(pages[0], 'Wallet');
  await expect(shown(pages[0], '₦40,000', { exact: true })).toBeVisible();
});

test('five members go from a new circle to a finished one, with one late payer', async ({
  world,
  phones,
}) => {
  test.slow();
  const members = await signUpAll(world, 5);
  const [ada, bola, chi, dayo, efe] = members;
  const [organiser, latePayer] = await Promise.all(
    [ada, efe].map((member) => phones.open(member, { path: '/circles' })),
  );

  await test.step('Ada invites four, and drags Bola into the first turn', async () => {
    await getButton(organiser, 'Start a circle').click();
    await organiser.getByLabel('Circle name').fill('Friday Ajo');
    await organiser.getByLabel('Contribution').fill('5,000');
    await organiser.getByLabel('Start date').fill(lagosDay(world.now()));
    await getButton(organiser, 'Add members').click();
    for (const { phone, name } of members.slice(1)) {
      await organiser.getByRole('searchbox', { name: 'Name or phone number' }).fill(phone);
      await organiser.getByRole('checkbox', { name }).click();
    }
    await getButton(organiser, 'Done').click();

    const dropMember = await dragMember(organiser, 'Bola Ade', -1);
    await dropMember();
    await expect(organiser.getByLabel(/^Bola Ade, turn 1/)).toBeVisible();
    await expect(shown(organiser, 'Each turn collects ₦25,000')).toBeVisible();
    await getButton(organiser, 'Send invitations').click();
    await expect(shown(organiser, 'Waiting for 4 members')).toBeVisible();
  });

  const [circle] = (await ada.call(routes.listCircles)).items;

  await test.step('it starts when the last one accepts', async () => {
    await acceptCircle(circle, [bola, chi, dayo]);
    await expect(shown(organiser, '4 of 5 accepted')).toBeVisible();
    await getButton(latePayer, 'See terms').click();
    await getButton(latePayer, 'Accept and join').click();
    await expect(shown(organiser, 'Bola collects ₦25,000')).toBeVisible();
  });

  await test.step('Efe is late, so Ada reminds her and releases round 1 early', async () => {
    await payRound(circle, 1, [ada, bola, chi, dayo]);
    await world.advance(2 * DAY_SECONDS);
    await Promise.all([organiser.reload(), latePayer.reload()]);
    await expect(getButton(organiser, 'Efe, round 1: Late')).toBeVisible();
    await getButton(organiser, /^Round 1,/).click();
    await getButton(organiser, 'Remind Efe Oni').click();
    await expect(getButton(organiser, 'Reminded Efe Oni')).toBeVisible();
    await getButton(organiser, 'Release early').click();
    await enterPin(organiser, ada.pin);
    await expect(shown(latePayer, 'Ada collects ₦25,000')).toBeVisible();
    await expect.poll(bola.balance).toBe(naira(45_000));
  });

  await test.step('her arrears reach Bola', async () => {
    await expect(shown(latePayer, '₦5,000 for round 1, 2 days late')).toBeVisible();
    await expect(shown(latePayer, 'Goes to Bola')).toBeVisible();
    await payOnScreen(latePayer, efe);
    await expect(getButton(organiser, 'Efe, round 1: Paid late')).toBeVisible();
    await expect.poll(bola.balance).toBe(naira(50_000));
  });

  await test.step('after the last round everyone is level, and the statement adds up', async () => {
    for (const round of [2, 3, 4, 5]) await payRound(circle, round, members);
    for (const page of [organiser, latePayer])
      await expect(shown(page, 'Everyone is level')).toBeVisible();
    for (const member of members) expect(await member.balance()).toBe(naira(30_000));
    expect(await world.audit()).toEqual([]);

    await getButton(organiser, 'More').click();
    const download = organiser.waitForEvent('download');
    await getButton(organiser, /^Share statement/).click();
    const rows = (await readFile(await (await download).path(), 'utf8'))
      .trim()
      .split('\r\n')
      .slice(1);
    const total = (column) => rows.reduce((sum, row) => sum + Number(row.split(',')[column]), 0);
    expect([total(5), total(6), total(7)]).toEqual([125_000, 125_000, 0]);
  });
});

test('names and round headers stay with their cells on a small phone, offline too', async ({
  world,
  phones,
}) => {
  const members = await signUpAll(world, 12);
  const path = getCirclePath(await startCircle(world, members));
  const page = await phones.open(members[0], {
    path,
    width: 320,
    height: 640,
    timezoneId: 'Pacific/Pago_Pago',
  });

  async function expectLinedUp(cell, name, round) {
    for (const label of [cell, name, round]) await expect(getButton(page, label)).toBeInViewport();
    await expect(async () => {
      const [at, row, column] = await Promise.all(
        [cell, name, round].map((label) => getButton(page, label).boundingBox()),
      );
      expect([at.x, at.y]).toEqual([column.x, row.y]);
    }).toPass();
  }

  await getButton(page, /^Round 4,/).press('Tab');
  await expectLinedUp('You, round 5: Not due', 'You, turn 1', /^Round 5,/);
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);

  await page.getByTestId('grid-rows').hover({ position: { x: 200, y: 20 } });
  await page.mouse.wheel(2_000, 0);
  await page.getByTestId('grid-rows').hover({ position: { x: 60, y: 20 } });
  await page.mouse.wheel(0, 2_000);
  await expectLinedUp(
    'Trader12, round 12: Not due, collector',
    'Trader12 Ade, turn 12',
    /^Round 12,/,
  );

  await goOffline(page);
  await page.reload();
  await expect(shown(page, /as of/)).toBeVisible();
  await expectLinedUp('You, round 1: Due, collector', 'You, turn 1', /^Round 1,/);
  await expect(getButton(page, 'Pay my contribution')).toBeDisabled();
});

test('the grid keeps its scroll position when the offline strip resizes it', async ({
  world,
  phones,
}) => {
  const members = await signUpAll(world, 12);
  const path = getCirclePath(await startCircle(world, members));
  const page = await phones.open(members[11], { path, width: 320, height: 568 });
  await expect(getButton(page, 'You, turn 12')).toBeInViewport();
  const rows = page.getByTestId('grid-rows');
  await rows.hover({ position: { x: 60, y: 20 } });
  await page.mouse.wheel(0, -2_000);
  await expect(getButton(page, 'Ada Obi, turn 1')).toBeInViewport();

  await goOffline(page);
  await expect(shown(page, /as of/)).toBeVisible();
  await goOnline(page);
  await expect(shown(page, /as of/)).toBeHidden();
  expect(await rows.evaluate((element) => element.scrollTop)).toBe(0);
});
