// An outside client. It imports nothing from the contract or the server, and names every path and
// field literally, so that renaming one on both sides still fails a test.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { serveLocally } from '../../../support/server/local-http';
import { createScratchDatabase } from '../../../support/server/world';
import { POLL_OPTIONS } from '../blocked-calls';

export const PIN = '2580';
export const DAY_SECONDS = 86_400;

const MODEL_FIELDS = {
  User: 'id phone displayName photoUrl tier bvnVerified ninVerified pinLockedUntil createdAt',
  Conversation: 'id type title createdBy createdAt unreadCount',
  Message: 'id conversationId senderId kind body mediaUrl durationSec refId sentAt status',
  Room: 'id conversationId ownerId name description category feeKobo memberCount',
  RoomMember: 'roomId userId role joinedAt paymentId',
  Shop: 'id ownerId name description active',
  Item: 'id shopId title priceKobo stock photos hidden',
  Order: 'id shopId buyerId conversationId lines totalKobo state paymentId updatedAt',
  Auction: 'id itemId startKobo incrementKobo endsAt highestBidKobo highestBidderId state',
  Bid: 'id auctionId bidderId amountKobo at',
  Wallet: 'userId providerAccountRef accountNumber bankName balanceKobo status heldKobo limits',
  Payment:
    'id fromUserId toUserId purpose amountKobo feeKobo state providerRef idempotencyKey createdAt',
  Circle:
    'id organiserId name amountKobo frequency startDate state currentRound termsVersion members rounds',
};

/** Asserts that `actual` has every field of `model`, and matches `values`. */
export function expectModel(actual, model, values = {}) {
  expect(Object.keys(actual)).toEqual(expect.arrayContaining(MODEL_FIELDS[model].split(' ')));
  expect(actual).toMatchObject(values);
}

export const expectError = (request, status, code, details = {}) =>
  expect(request).rejects.toMatchObject({
    status,
    error: { code, message: expect.any(String), ...details },
  });

const origins = { api: '', console: '' };

/** Returns a function like `call('POST /payments', body)`, which rejects unless the status is 200. */
export function createCaller(token = '', origin = 'api') {
  return async (requestLine, body = undefined) => {
    const [method, requestPath] = requestLine.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origins[origin] + requestPath, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const reply = await (response.headers.get('content-type').includes('json')
      ? response.json()
      : response.text());
    if (response.status === 200) return reply;
    throw Object.assign(new Error(`${requestLine}: ${JSON.stringify(reply)}`), {
      status: response.status,
      ...reply,
    });
  };
}

export const callAsGuest = createCaller();
export const callConsole = createCaller('', 'console');

let phoneCount = 0;
export const createPhone = () => `+234803${1_000_000 + ++phoneCount}`;

export async function signIn(phone) {
  await callAsGuest('POST /auth/otp', { phone });
  const { items } = await callConsole(`GET /sms?phone=${encodeURIComponent(phone)}`);
  return callAsGuest('POST /auth/verify', { phone, code: /\d{6}/.exec(items[0].text)[0] });
}

async function connectSocket(token) {
  const socket = io(origins.api, { auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  const payloads = {};
  socket.onAny((event, payload) => (payloads[event] ??= []).push(payload));
  await once(socket, 'connect');

  return {
    send: (message) => socket.emitWithAck('message:send', { clientId: randomUUID(), ...message }),
    waitForEvent: (event, matches = Boolean) =>
      vi.waitUntil(() => payloads[event]?.find(matches), POLL_OPTIONS),
  };
}

export async function signUp({ verified = true, balanceKobo = 0 } = {}) {
  const phone = createPhone();
  const { token, user } = await signIn(phone);
  const call = createCaller(token);
  await call('PATCH /me', { displayName: 'Ada' });
  await call('PUT /me/pin', { pin: PIN });

  const dateOfBirth = '1990-04-12';
  const { bvn, nin } = await callConsole('POST /identities', {
    legalName: 'Adaeze Obi',
    dateOfBirth,
  });
  if (verified) await call('POST /me/verification', { bvn, dateOfBirth });
  const { accountNumber } = await call('GET /wallet');
  if (balanceKobo)
    await callConsole('POST /bank/inflow', { accountNumber, amountKobo: balanceKobo });

  return {
    id: user.id,
    phone,
    accountNumber,
    identity: { bvn, nin, dateOfBirth },
    call,
    connect: () => connectSocket(token),
    pay: (purpose, recipient, amountKobo, details = {}) =>
      call('POST /payments', {
        purpose,
        recipient,
        amountKobo,
        pin: PIN,
        idempotencyKey: randomUUID(),
        ...details,
      }),
  };
}

/** Runs `npm run dev:server` on free ports and an empty database for the test file. */
export function useDevServer() {
  let database, child, exited;

  beforeAll(async () => {
    database = await createScratchDatabase();
    const placeholders = await Promise.all([serveLocally(() => {}), serveLocally(() => {})]);
    for (const placeholder of placeholders) placeholder.close();
    [origins.api, origins.console] = placeholders.map(({ url }) => url);

    child = spawn('npm', ['run', '--silent', 'dev:server'], {
      cwd: path.join(__dirname, '../../../..'),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        PORT: new URL(origins.api).port,
        DEV_PORT: new URL(origins.console).port,
      },
    });
    exited = once(child, 'close');
    await vi.waitFor(() => callConsole('GET /audit'), { timeout: 100_000, interval: 200 });
  });
  afterAll(async () => {
    child?.kill('SIGTERM');
    await exited;
    await database?.drop();
  });
}
