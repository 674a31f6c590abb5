import { routes } from '@zagaye/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../../../dev/server/backend';
import { createConsoleClient } from '../../../dev/server/client/console';
import { createClient } from '../../../dev/server/client/member';
import { TEST_LOGINS } from '../../../dev/server/seed/cast';
import { playHistory } from '../../../dev/server/seed/play';
import { createTimeline } from '../../../dev/server/seed/timeline';
import { createLogger } from '../../../server/src/platform/log';
import { createScratchDatabase } from '../../support/server/world';

test.for([
  ['18:00', ['03-04T22:30', '03-05T07:00', '03-05T11:00']],
  ['03:00', ['03-04T22:30', '03-05T01:00', '03-05T02:00']],
  ['00:00', ['03-04T22:30', '03-04T23:00', '03-04T23:00']],
])('seeded at %s in Lagos, steps keep their order and none is in the future', ([time, inUtc]) => {
  const { at, steps } = createTimeline(new Date(`2030-03-05T${time}+01:00`));
  at(0, '12:00', async () => {});
  at(1, '23:30', async () => {});
  at(0, '08:00', async () => {});
  expect(steps().map((step) => step.time.toISOString().slice(5, 16))).toEqual(inUtc);
});

test(
  'the sample market ends at real time, and a test login opens it',
  { timeout: 300_000 },
  async () => {
    const { url: databaseUrl, drop } = await createScratchDatabase();
    onTestFinished(drop);
    const log = createLogger('error');
    await playHistory(databaseUrl, log);
    const { url, consoleUrl, server, close } = await startBackend({ databaseUrl, log });
    onTestFinished(close);

    const { phone, pin } = TEST_LOGINS.amaka;
    await createClient(url).call(routes.requestCode, { phone });
    const code = await createConsoleClient(consoleUrl).code(phone);
    const { token } = await createClient(url).call(routes.verifyCode, { phone, code });
    const amaka = createClient(url, token);
    await amaka.call(routes.unlock, { pin });

    expect((await server().ctx.pool.query('table dev.clock')).rows).toEqual([{ offset_ms: '0' }]);
    for (const list of [routes.listPayments, routes.listConversations]) {
      expect((await amaka.call(list)).items).not.toEqual([]);
    }
  },
);
