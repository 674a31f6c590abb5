import * as Sentry from '@sentry/react-native';
import { toAnonymousReport } from '@/services/observability/anonymous-report';
import { startCrashReports } from '@/services/observability/crash-reports';

const PRIVATE = {
  name: 'Adaeze',
  phone: '8031234567',
  pin: 'pin=4821',
  bvn: '22212345678',
  token: 'Bearer s3cret',
  email: 'ada@example.com',
  chat: 'meet me at the stall',
};
const everything = Object.values(PRIVATE).join(' ');

const post = jest.fn(async () => ({ status: 200, headers: new Map() }));
Object.defineProperty(globalThis, 'fetch', { value: post, configurable: true, writable: true });

async function whatACrashSends() {
  Sentry.setUser({ id: PRIVATE.phone, email: PRIVATE.email, username: PRIVATE.name });
  Sentry.setTag('who', PRIVATE.name);
  Sentry.setContext('request', PRIVATE);
  Sentry.addBreadcrumb({ message: everything });
  const message = `${everything}\n    at ${PRIVATE.name} (${PRIVATE.chat}:1:2)`;
  Sentry.captureException(new TypeError(message, { cause: new RangeError(everything) }), {
    extra: PRIVATE,
  });
  await Sentry.flush();
  return post.mock.calls
    .filter(([url]) => String(url).includes('sentry.invalid'))
    .map(([, { body }]) => body);
}

jest.useRealTimers();
// In development Sentry first asks the bundler to name the frames.
jest.replaceProperty(globalThis, '__DEV__', false);
afterAll(() => Sentry.close());

test('nothing starts without a DSN', async () => {
  startCrashReports(undefined);

  expect(Sentry.getClient()).toBeUndefined();
  expect(await whatACrashSends()).toEqual([]);
});

test('a report says what broke, and holds no personal data or PIN', async () => {
  startCrashReports('https://key@sentry.invalid/1');

  const sent = await whatACrashSends();

  expect(sent).toEqual([expect.stringContaining('"type":"TypeError"')]);
  for (const secret of Object.values(PRIVATE)) expect(sent[0]).not.toContain(secret);
});

test('a report keeps the place in the bundle', () => {
  const place = { filename: 'app:///index.android.bundle', lineno: 1, colno: 90210 };
  const frames = [
    { ...place, vars: PRIVATE },
    { filename: PRIVATE.chat, lineno: 1 },
  ];

  const report = toAnonymousReport({ exception: { values: [{ stacktrace: { frames } }] } });

  expect(report.exception.values[0].stacktrace.frames).toEqual([place]);
});
