import {
  captureFailing,
  captureOffline,
  captureScreen,
  expect,
  shown,
  test,
  WIDE_VIEWPORTS,
} from './support';

test('notices', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/notices' });
  await expect(shown(page, /Balogun Traders/).first()).toBeVisible();
  await captureScreen(page, 'notices/list');
  await captureScreen(page, 'notices/list-wide', { viewports: WIDE_VIEWPORTS });
  await captureOffline(page, 'notices/list-offline');
});

test('no notices', async ({ world, phones }) => {
  const page = await phones.open(await world.signUp({ tier: 0 }), { path: '/notices' });
  await expect(shown(page, 'No notices yet')).toBeVisible();
  await captureScreen(page, 'notices/list-empty');
});

test('notices fail to load', ({ cast, phones }) =>
  captureFailing(phones, cast.amaka, '/notices', 'notices/list-failing'));
