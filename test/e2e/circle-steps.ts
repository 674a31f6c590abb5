import { lagosDay, naira, routes } from '@zagaye/contract';

const DRAG_STEP_COUNT = 8;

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

/** Drags the editor's handle for `name` by `rowCount` rows with touch events. Call the result to drop it. */
export async function dragMember(page, name, rowCount) {
  const handle = page.getByTestId(`drag-${name}`);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, rowOffset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width / 2, y: y + height / 2 + rowOffset * height }],
    });

  await sendTouch('touchStart', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await sendTouch('touchMove', (rowCount * step) / DRAG_STEP_COUNT);
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
