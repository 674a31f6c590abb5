import { lagosDay, naira, routes } from '@zagaye/contract';

/** Creates a circle that `members[0]` organises, with `members` as the payout order. */
export const createCircle = (world, members, terms = {}) =>
  members[0].call(routes.createCircle, {
    name: 'Market Ajo',
    amountKobo: naira(5_000),
    frequency: 'weekly',
    startDate: lagosDay(world.now()),
    memberIds: members.map((member) => member.id),
    ...terms,
  });

export async function acceptCircle({ id, termsVersion }, invitees) {
  for (const invitee of invitees) await invitee.call(routes.acceptCircle, { id, termsVersion });
}

export async function startCircle(world, members, terms = {}) {
  const circle = await createCircle(world, members, terms);
  await acceptCircle(circle, members.slice(1));
  return circle;
}

export const payRound = (circle, round, payers) =>
  Promise.all(
    payers.map((payer) =>
      payer.pay({ purpose: 'ajo_contribution', recipient: { circleId: circle.id, round } }),
    ),
  );

export const getCirclePath = (circle) => `/circles/${circle.id}`;

/** Presses the editor's drag handle for `name` and moves it by `rowCount` rows, without releasing. */
export async function dragMember(page, name, rowCount) {
  const handle = page.getByTestId(`drag-${name}`);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + rowCount * height, { steps: 8 });
}
