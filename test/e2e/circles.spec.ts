import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { lagosDay, naira, routes } from '@zagaye/contract';
import { enterPin, expect, goOffline, openTab, shown, test } from './support';

const NAMES = ['Ada Obi', 'Bola Ade', 'Chi Eze', 'Dayo Cole', 'Efe Oni'];
const DAY_SECONDS = 86_400;

const button = (page, name) => page.getByRole('button', { name, exact: true });

const signUpAll = (world, count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      world.signUp({ name: NAMES[index] ?? `Trader${index + 1} Ade`, balanceKobo: naira(30_000) }),
    ),
  );

async function startCircle(world, members) {
  const { id, termsVersion } = await members[0].call(routes.createCircle, {
    name: 'Market Ajo',
    amountKobo: naira(5_000),
    frequency: 'weekly',
    startDate: lagosDay(world.now()),
    memberIds: members.map((member) => member.id),
  });
  for (const member of members.slice(1))
    await member.call(routes.acceptCircle, { id, termsVersion });
  return `/circles/${id}`;
}

async function payOnScreen(page, member) {
  await button(page, 'Pay my contribution').click();
  await enterPin(page, member.pin);
  await expect(shown(page, 'Payment successful')).toBeVisible();
  await button(page, 'Back to circle').click();
}

test('acceptance: circle payout', async ({ world, phones }) => {
  const members = await signUpAll(world, 3);
  const path = await startCircle(world, members);
  const pages = await Promise.all(members.map((member) => phones.open(member, { path })));

  for (const payer of [0, 1]) {
    await payOnScreen(pages[payer], members[payer]);
    for (const page of pages) await expect(shown(page, `${payer + 1} of 3 paid`)).toBeVisible();
  }
  await payOnScreen(pages[2], members[2]);

  for (const page of pages) {
    await expect(button(page, /, round 1: Paid/)).toHaveCount(3);
    await expect(shown(page, 'Round 2 of 3')).toBeVisible();
  }
  await expect(shown(pages[0], 'You collected ₦15,000', { exact: true })).toBeVisible();
  await button(pages[0], 'Back').click();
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
    await button(organiser, 'Start a circle').click();
    await organiser.getByLabel('Circle name').fill('Friday Ajo');
    await organiser.getByLabel('Contribution').fill('5,000');
    await organiser.getByLabel('Start date').fill(lagosDay(world.now()));
    await button(organiser, 'Add members').click();
    for (const { phone, name } of members.slice(1)) {
      await organiser.getByRole('searchbox', { name: 'Name or phone number' }).fill(phone);
      await organiser.getByRole('checkbox', { name }).click();
    }
    await button(organiser, 'Done').click();

    const handle = organiser.getByTestId('drag-Bola Ade');
    await handle.hover();
    const { x, y, height } = await handle.boundingBox();
    await organiser.mouse.down();
    await organiser.mouse.move(x + 20, y - height / 2, { steps: 8 });
    await organiser.mouse.up();
    await expect(organiser.getByLabel(/^Bola Ade, turn 1/)).toBeVisible();
    await expect(shown(organiser, 'Each turn collects ₦25,000')).toBeVisible();
    await button(organiser, 'Send invitations').click();
    await expect(shown(organiser, 'Waiting for 4 members')).toBeVisible();
  });

  const [{ id, termsVersion }] = (await ada.call(routes.listCircles)).items;
  const payRound = (round, payers) =>
    Promise.all(
      payers.map((payer) =>
        payer.pay({ purpose: 'ajo_contribution', recipient: { circleId: id, round } }),
      ),
    );

  await test.step('it starts when the last one accepts', async () => {
    for (const member of [bola, chi, dayo])
      await member.call(routes.acceptCircle, { id, termsVersion });
    await expect(shown(organiser, '4 of 5 accepted')).toBeVisible();
    await button(latePayer, 'See terms').click();
    await button(latePayer, 'Accept and join').click();
    await expect(shown(organiser, 'Bola collects ₦25,000')).toBeVisible();
  });

  await test.step('Efe is late, so Ada reminds her and releases round 1 early', async () => {
    await payRound(1, [ada, bola, chi, dayo]);
    await world.advance(2 * DAY_SECONDS);
    await Promise.all([organiser.reload(), latePayer.reload()]);
    await expect(button(organiser, 'Efe, round 1: Late')).toBeVisible();
    await button(organiser, /^Round 1,/).click();
    await button(organiser, 'Remind Efe Oni').click();
    await expect(button(organiser, 'Reminded Efe Oni')).toBeVisible();
    await button(organiser, 'Release early').click();
    await enterPin(organiser, ada.pin);
    await expect(shown(latePayer, 'Ada collects ₦25,000')).toBeVisible();
    await expect.poll(bola.balance).toBe(naira(45_000));
  });

  await test.step('her arrears reach Bola', async () => {
    await expect(shown(latePayer, '₦5,000 for round 1, 2 days late · goes to Bola')).toBeVisible();
    await payOnScreen(latePayer, efe);
    await expect(button(organiser, 'Efe, round 1: Paid late')).toBeVisible();
    await expect.poll(bola.balance).toBe(naira(50_000));
  });

  await test.step('after the last round everyone is level, and the statement adds up', async () => {
    for (const round of [2, 3, 4, 5]) await payRound(round, members);
    for (const page of [organiser, latePayer])
      await expect(shown(page, 'Everyone is level')).toBeVisible();
    for (const member of members) expect(await member.balance()).toBe(naira(30_000));
    expect(await world.audit()).toEqual([]);

    await button(organiser, 'More').click();
    const download = organiser.waitForEvent('download');
    await button(organiser, /^Share statement/).click();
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
  const path = await startCircle(world, members);
  const page = await phones.open(members[0], {
    path,
    width: 320,
    height: 640,
    timezoneId: 'Pacific/Pago_Pago',
  });

  async function expectLinedUp(cell, name, round) {
    for (const label of [cell, name, round]) await expect(button(page, label)).toBeInViewport();
    await expect(async () => {
      const [at, row, column] = await Promise.all(
        [cell, name, round].map((label) => button(page, label).boundingBox()),
      );
      expect([at.x, at.y]).toEqual([column.x, row.y]);
    }).toPass();
  }

  await button(page, /^Round 4,/).press('Tab');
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
  await expect(button(page, 'Pay my contribution')).toBeDisabled();
});
