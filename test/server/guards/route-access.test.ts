import { routes } from '@zagaye/contract';
import express from 'express';
import { beforeAll, expect, test, vi } from 'vitest';
import { WEBHOOK_PATH } from '../../../server/src/platform/http';
import { useWorld } from '../../support/server';
import { routeCases, sendRequest } from './cases';
import { NO_SESSION } from './cases/policies';
import { dumpRows } from './database-dump';
import { createScenario, PRIVATE_TEXT } from './scenario';

const OPEN_BEFORE_PIN = ['unlock', 'signOut', 'requestPinReset', 'resetPin'];
// Written by background jobs, or by the counters of failed attempts.
const VOLATILE_TABLES = [
  '_private_%',
  'socket_io_attachments',
  'statement_mark',
  'rate_limits',
  'codes',
];
const VOLATILE_COLUMNS = ['pin_fail_count', 'pin_misses', 'last_used_at'];

const initExpress = vi.spyOn(express.application, 'init');
const world = useWorld();
const lockedSessions = new Map();
let scenario, endedSession;

beforeAll(async () => {
  scenario = await createScenario(world);
  endedSession = await scenario.createUser();
  await endedSession.call(routes.signOut);
});

/** Cached, because a number gets only five codes an hour. */
async function getLockedSession(user) {
  if (!lockedSessions.has(user)) lockedSessions.set(user, await scenario.createLockedSession(user));
  return lockedSessions.get(user);
}

async function snapshotData() {
  const rows = await dumpRows(world.ctx, VOLATILE_TABLES);
  const omitVolatile = (column, value) => (VOLATILE_COLUMNS.includes(column) ? undefined : value);
  return rows.map((row) => JSON.stringify(row, omitVolatile)).sort();
}

/** Lists the values that no reply to `reader` may contain. */
async function listPrivateValues(reader, isParty) {
  const { rows: wallets } = await world.ctx.pool.query(
    `select account_number, partner_ref, net_kobo from wallets
     join ledger_accounts on ledger_accounts.id = account_id
     where user_id is distinct from $1 and net_kobo > 0`,
    [reader.id],
  );
  const { users, group, order, circle } = scenario;
  return [
    ...wallets.flatMap(Object.values),
    ...users.flatMap(({ token, bvn, nin, pin }) => [token, bvn, nin, `"${pin}"`]),
    ...users.filter(({ id }) => id !== reader.id).map(({ phone }) => phone.slice('+234'.length)),
    '$argon2',
    ...(isParty ? [] : [PRIVATE_TEXT, group.id, order.id, order.paymentId, circle.conversationId]),
  ];
}

async function expectOutcome(route, { role, client, input, expected, isParty }) {
  const { body, error } = await sendRequest(client, route, input);
  expect(error?.code ?? 'ok', `${role}: ${error?.message}`).toBe(expected);

  const [sent, received] = [JSON.stringify(input), JSON.stringify(body, omitLastFourDigits)];
  const privateValues = await listPrivateValues(client, isParty);
  const leaked = privateValues.filter((value) => received.includes(value) && !sent.includes(value));
  expect(leaked, `values leaked to ${role}`).toEqual([]);
}

// The last four digits of a random BVN can equal a PIN by chance.
const omitLastFourDigits = (key, value) => (key.endsWith('LastFour') ? undefined : value);

async function listOtherAttempts({ routeName, policy }, { caller, input, participants }) {
  if (policy === NO_SESSION) return [];
  const attempts = [
    { role: 'no token', client: scenario.guest, input, expected: 'unauthenticated' },
    { role: 'ended session', client: endedSession, input, expected: 'unauthenticated' },
  ];
  if (!OPEN_BEFORE_PIN.includes(routeName)) {
    const client = await getLockedSession(caller);
    attempts.push({ role: 'locked session', client, input, expected: 'pin_required' });
  }

  const { owner, member } = participants;
  const clients = { ...participants, counterparty: caller === owner ? member : owner };
  for (const [role, expected] of Object.entries(policy)) {
    if (role === 'newUser') {
      attempts.push({ role, client: await scenario.createUser(), input, expected });
      continue;
    }
    // Each gives her own PIN, so that only authorisation can refuse her.
    const client = clients[role];
    const ownInput = input.pin ? { ...input, pin: client.pin } : input;
    attempts.push({ role, client, input: ownInput, expected, isParty: role === 'counterparty' });
  }
  return attempts;
}

test('the access table covers every route in the contract', () => {
  expect(new Set(routeCases.map(({ routeName }) => routeName))).toEqual(
    new Set(Object.keys(routes)),
  );
});

test('Express mounts only the contract routes and the partner webhook', () => {
  const listRoutes = (app) =>
    app.router.stack.flatMap(({ route }) =>
      Object.keys(route?.methods ?? {}).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
  const app = initExpress.mock.contexts.find((created) =>
    listRoutes(created).includes('GET /health'),
  );
  const expected = Object.values(routes).map(({ method, path }) => `${method} ${path}`);

  expect(listRoutes(app).sort()).toEqual([...expected, `POST ${WEBHOOK_PATH}`].sort());
  // A nested router, or middleware mounted on a path, could serve routes that are not listed above.
  const mounts = app.router.stack.filter(
    ({ route, slash, handle }) => !route && (!slash || handle.stack),
  );
  expect(mounts).toEqual([]);
});

test.for(routeCases)('$title', async (routeCase) => {
  const { route, routeName, prepareRequest } = routeCase;
  const request = await prepareRequest(scenario);
  const attempts = await listOtherAttempts(routeCase, request);

  const isWrite = route.method !== 'GET';
  if (isWrite) await world.settle();
  const before = isWrite && (await snapshotData());
  for (const attempt of attempts.filter(({ expected }) => expected !== 'ok'))
    await expectOutcome(route, attempt);
  if (isWrite) expect(await snapshotData(), 'data after the refused requests').toEqual(before);

  for (const attempt of attempts.filter(({ expected }) => expected === 'ok'))
    await expectOutcome(route, attempt);

  const { caller, input } = request;
  const client = OPEN_BEFORE_PIN.includes(routeName)
    ? { ...caller, ...(await getLockedSession(caller)) }
    : caller;
  await expectOutcome(route, { role: 'right party', client, input, expected: 'ok', isParty: true });
});
