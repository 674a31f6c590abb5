import { routes } from '@zagaye/contract';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { describeError } from '../../../server/src/platform/log';
import { useWorld } from '../../support/server';

const world = useWorld();

const postRaw = (body, headers = {}) =>
  world.guest.request('/auth/otp', {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });

it('answers its health check, with a request id that is also in the log', async () => {
  const { status, headers } = await world.guest.attempt(routes.health);

  expect(status).toBe(200);
  await expect
    .poll(() => world.logs.map((line) => line.reqId))
    .toContain(headers.get('x-request-id'));
});

it('sends the security headers of an API', async () => {
  const { headers } = await world.guest.attempt(routes.health);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
  });
  expect(headers.has('x-powered-by')).toBe(false);
});

it.each([
  ['{"phone":', {}],
  ['[]', {}],
  ['{}', { 'content-encoding': 'gzip' }],
  ['{}', { 'content-type': 'application/json; charset=ebcdic' }],
])('refuses the body %s with %j', async (body, headers) => {
  expect((await postRaw(body, headers)).error.code).toBe('invalid_input');
});

it('names the limit that an oversized body passed', async () => {
  const { status, error } = await postRaw(JSON.stringify({ phone: 'x'.repeat(110_000) }));
  expect([status, error.message]).toEqual([413, 'A request can be 100 KB at most.']);
});

it.each([
  ['/nowhere', 404],
  ['/payments/not-an-id', 404],
  ['/payments/%E0%A4%A', 400],
  ['/payments?limit=101', 400],
  ['/payments?cursor=nonsense', 400],
])('answers %s with %i', async (path, status) => {
  const ada = await world.signUp();
  expect((await ada.request(path)).status).toBe(status);
});

it("keeps a failed query's values out of the log", async () => {
  const failure = await world.ctx.db
    .execute(sql`select ${'22212345678'}::uuid`)
    .catch((error) => error);
  const logged = JSON.stringify(describeError(failure));

  expect(failure.message).toContain('22212345678');
  expect(logged).toContain('invalid input syntax for type uuid');
  expect(logged).not.toContain('22212345678');
});
