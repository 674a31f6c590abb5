import { routes } from '@zagaye/contract';
import { beforeAll, expect, test } from 'vitest';
import { useWorld } from '../../support/server';
import { routeCases, sendRequest } from './cases';
import { dumpRows } from './database-dump';
import { createScenario } from './scenario';

const SECRET_FIELDS = ['pin', 'currentPin', 'code', 'token', 'bvn', 'nin'];
const WRONG_SECRETS = { pin: '0077', code: '007007', bvn: '00700700700' };
// Parts of these can equal a PIN or a code by chance.
const UUID_OR_TIMESTAMP = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d-\d\dT[\d:.]+/g;

const world = useWorld();
const secrets = new Set();
let scenario;

function collectSecrets(source) {
  for (const field of SECRET_FIELDS) if (source?.[field]) secrets.add(source[field]);
}

/** Lists every string in `value`, decoding `bytea` columns. */
function listStrings(value) {
  if (typeof value === 'string')
    return [value.startsWith('\\x') ? Buffer.from(value.slice(2), 'hex').toString() : value];
  return typeof value === 'object' && value
    ? Object.entries(value).flat().flatMap(listStrings)
    : [];
}

function containsSecret(record) {
  const words = listStrings(record).flatMap((text) =>
    text.replace(UUID_OR_TIMESTAMP, ' ').split(/[^\w-]+/),
  );
  return words.some((word) => secrets.has(word));
}

/** Sends the request with each secret wrong, then truncated, and at last as it is. */
async function exerciseRoute({ route, prepareRequest }) {
  const { caller, input } = await prepareRequest(scenario);
  const secretFields = Object.keys(WRONG_SECRETS).filter((field) => field in input);
  for (const field of secretFields)
    await caller.attempt(route, { ...input, [field]: WRONG_SECRETS[field] });
  if (secretFields.length > 0) {
    await caller.request(`${route.path}?token=${scenario.owner.token}`, {
      method: route.method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input).slice(0, -1),
    });
  }
  const { body } = await sendRequest(caller, route, input);
  [input, body].forEach(collectSecrets);
}

/** Makes requests that carry secrets fail, since errors are what a server logs in most detail. */
async function exerciseFailures() {
  const { attempt, bvn, nin, dateOfBirth, pin } = await scenario.createUser();
  await world.console('POST', '/identities/faults', { next: ['unavailable'] });
  expect((await attempt(routes.verifyIdentity, { bvn, nin, dateOfBirth })).status).toBe(503);

  for (const table of ['users', 'identity_checks']) {
    await world.ctx.pool.query(`alter table ${table} add check (false) not valid`);
  }
  expect((await attempt(routes.verifyIdentity, { bvn, nin, dateOfBirth })).status).toBe(500);
  expect((await attempt(routes.setPin, { pin, currentPin: pin })).status).toBe(500);
}

beforeAll(async () => {
  world.ctx.log.level = 'trace';
  scenario = await createScenario(world);
  for (const routeCase of routeCases) await exerciseRoute(routeCase);
  await world.settle();
  await exerciseFailures();

  const messages = [...(await world.sms('')), ...(await world.mail(''))];
  const codes = messages.map(({ text }) => ({ code: /\d{6}/.exec(text)[0] }));
  [...scenario.users, ...codes, WRONG_SECRETS].forEach(collectSecrets);
});

test('the scan finds each kind of secret', async () => {
  const { pin, token, bvn, nin, phone } = scenario.owner;
  const records = [pin, token, bvn, nin, await world.code(phone)].map((secret) => ({
    detail: [`value="${secret}"`],
  }));
  expect(records.filter(containsSecret)).toEqual(records);
});

test('no log line holds a PIN, code, token, BVN or NIN', () => {
  expect(world.logs.length).toBeGreaterThan(routeCases.length);
  expect(world.logs.filter(containsSecret)).toEqual([]);
});

test('no table holds a PIN, code, token, BVN or NIN', async () => {
  const rows = await dumpRows(world.ctx);
  // The last four digits of a BVN or NIN are stored by design, and can equal a PIN by chance.
  const isLastFour = ([column, value]) => column.endsWith('last_four') && value?.length === 4;
  const leaks = rows.filter(({ row }) =>
    containsSecret(Object.entries(row).filter((entry) => !isLastFour(entry))),
  );

  expect(rows.map(({ table }) => table)).toEqual(
    expect.arrayContaining(['users', 'sessions', 'codes', 'identities']),
  );
  expect(leaks).toEqual([]);
});
