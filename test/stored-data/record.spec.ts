import { execFileSync } from 'node:child_process';
import { formatNaira, naira, routes } from '@zagaye/contract';
import { version } from '../../package.json';
import { sendText } from '../e2e/chat-steps';
import { confirmTransfer } from '../e2e/wallet-steps';
import { enterPin, expect, goOffline, shown, test } from '../screens/support';
import { TOKEN_KEY } from '../support/app/stored-session';
import { writeSnapshot } from './snapshots';

const QUEUED_MESSAGE_BODY = 'Ẹ ṣé o, I will come at five.';
const PERSIST_DELAY_MS = 3_000;

/** Returns plain SQL without psql meta-commands, so that a test can restore it through `pg`. */
function dumpDatabase(databaseUrl: string) {
  const flags = ['--rows-per-insert=500', '--no-owner', '--no-privileges'];
  const dump = execFileSync('pg_dump', [...flags, databaseUrl], { maxBuffer: Infinity });
  return dump.toString().replace(/^\\(un)?restrict .*$/gm, '');
}

async function recordResponses(member, { conversationId, circleId }) {
  const inputsByRoute = {
    getMe: {},
    getWallet: {},
    listPayments: {},
    listConversations: {},
    listMessages: { id: conversationId },
    listOrders: { role: 'buying' },
    listCircles: {},
    getCircle: { id: circleId },
    listRooms: {},
    listShops: {},
    listNotices: {},
  };
  return Promise.all(
    Object.entries(inputsByRoute).map(async ([routeName, input]) => {
      const body = await member.call(routes[routeName], input);
      // `asOf` and `nextCursor` belong to the request, not to the stored data.
      return { routeName, input, body: { ...body, asOf: undefined, nextCursor: undefined } };
    }),
  );
}

async function cacheScreens(page, screens) {
  for (const { link, text } of screens) {
    await page.goto(`/${link}`);
    await expect(shown(page, text).first()).toBeVisible();
    await page.waitForTimeout(PERSIST_DELAY_MS);
  }
}

/** Submits a transfer whose request never reaches the server, and returns its idempotency key. */
async function submitUnansweredTransfer(page, payer, receiver) {
  await page.goto('/wallet');
  await confirmTransfer(page, receiver, '700');
  await page.route('**/payments', (route) => route.abort());
  const paymentRequest = page.waitForRequest((request) => request.postData()?.includes('"pin"'));
  await enterPin(page, payer.pin);
  return (await paymentRequest).postDataJSON().idempotencyKey;
}

async function queueMessage(page, conversationId) {
  await goOffline(page);
  await page.goto(`/chats/${conversationId}`);
  await sendText(page, QUEUED_MESSAGE_BODY);
  await page.waitForTimeout(PERSIST_DELAY_MS);
}

test(`record the stored data of ${version}`, async ({ world, phones, cast: { amaka, hauwa } }) => {
  await world.faults('pending');
  const pendingPayment = await amaka.pay({
    purpose: 'transfer',
    recipient: { userId: hauwa.id },
    amountKobo: naira(1_000),
  });
  const { conversationId } = pendingPayment;
  const circles = await amaka.call(routes.listCircles);
  const circle = circles.items.find(({ state }) => state === 'running');
  const recordedAt = world.now().toISOString();
  const responses = await recordResponses(amaka, { conversationId, circleId: circle.id });
  const sqlDump = dumpDatabase(world.databaseUrl);

  const screens = [
    { link: '', text: hauwa.name },
    { link: `chats/${conversationId}`, text: 'Just ₦2,500.' },
    { link: 'wallet', text: formatNaira(await amaka.balance()) },
    { link: `circles/${circle.id}`, text: circle.name },
    { link: 'market?segment=buying', text: 'Kemi Fabrics' },
  ];
  const page = await phones.open(amaka);
  await cacheScreens(page, screens);
  const unansweredIdempotencyKey = await submitUnansweredTransfer(page, amaka, hauwa);
  await queueMessage(page, conversationId);
  const deviceCache = await page.evaluate(() => ({ ...localStorage }));
  delete deviceCache[TOKEN_KEY];

  writeSnapshot(version, {
    sqlDump,
    deviceCache,
    expected: {
      recordedAt,
      responses,
      screens,
      pendingPaymentId: pendingPayment.id,
      queuedMessageBody: QUEUED_MESSAGE_BODY,
      unansweredIdempotencyKey,
    },
  });
});
