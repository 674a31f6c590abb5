import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { createTokenStore } from '@/services/token/token-store';
import { listSnapshotVersions, readSnapshot } from '../../stored-data/snapshots';
import { createPhone, renderApp } from '../../support/app';

describe.each(listSnapshotVersions())('a device cache written by %s', (version) => {
  const { deviceCache, expected } = readSnapshot(version);

  /** No route has a response, so whatever renders comes from the cache. */
  async function launchWithCache(link?: string) {
    jest.setSystemTime(new Date(expected.recordedAt));
    await AsyncStorage.multiSet(Object.entries(deviceCache));
    await createTokenStore().save('session-token');
    const phone = createPhone(null);
    await renderApp(phone, link);
    return phone;
  }

  test.each(expected.screens)('renders "$text"', async ({ link, text }) => {
    await launchWithCache(link);

    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });

  test('sends its queued message', async () => {
    const phone = await launchWithCache();

    expect(phone.socket.sent).toMatchObject([{ body: expected.queuedMessageBody }]);
  });

  test('looks up its unanswered payment', async () => {
    const phone = await launchWithCache();

    expect(phone.api.callsTo(routes.listPayments)).toContainEqual({
      idempotencyKey: expected.unansweredIdempotencyKey,
    });
  });
});
