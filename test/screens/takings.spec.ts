import { naira } from '@zagaye/contract';
import { openSegment } from '../e2e/market-steps';
import { paying } from '../server/orders/stall';
import { captureFailing, captureOffline, captureScreen, expect, shown, test } from './support';
import { createBoundaryShop } from './support/boundary-shop';
import { placeSampleOrder } from './support/orders';

const path = '/takings';

test('each period', async ({ cast, phones }) => {
  const page = await phones.open(cast.kemi, { path });
  for (const period of ['Day', 'Month', 'Dates', 'Week']) {
    await openSegment(page, period);
    await expect(shown(page, 'Service fees')).toBeVisible();
    await captureScreen(page, `takings/${period.toLowerCase()}`);
  }
  await shown(page, 'By day').scrollIntoViewIfNeeded();
  await captureOffline(page, 'takings/offline');
});

test('no sales', async ({ cast, phones }) => {
  const page = await phones.open(cast.sade, { path });
  await expect(shown(page, 'No sales in this period')).toBeVisible();
  await captureScreen(page, 'takings/empty');
});

test('takings fail to load', ({ cast, phones }) =>
  captureFailing(phones, cast.kemi, path, 'takings/failing'));

test('the largest amounts', async ({ world, phones }) => {
  const { buyer, seller, item } = await createBoundaryShop(world);
  const lines = [{ itemId: item.id, qty: 1, agreedKobo: naira(1_000_000) - 1 }];
  for (let count = 0; count < 5; count++) {
    await buyer.pay(paying(await placeSampleOrder(seller, seller, { buyerId: buyer.id, lines })));
  }
  const page = await phones.open(seller, { path: '/market?segment=selling' });
  await expect(shown(page, '₦4,989,999.95')).toBeVisible();
  await captureScreen(page, 'takings/today-boundary');
  await shown(page, 'Received today').click();
  await expect(shown(page, 'Service fees')).toBeVisible();
  await captureScreen(page, 'takings/boundary');
});
