import { routes } from '@zagaye/contract';
import { describe, expect, test, vi } from 'vitest';
import { identities, identityChecks } from '../../../server/src/profile/tables';
import { type Member, useWorld } from '../../support/server';
import { DAY, inParallel, MINUTE, tally } from '../accounts/steps';

const world = useWorld();
const WRONG_BIRTH = { dateOfBirth: '1990-04-13' };
const unverified = () => world.signUp({ tier: 0, legalName: 'ADAEZE N. OBI' });
const verify = (member: Member, details = {}) =>
  member.attempt(routes.verifyIdentity, {
    bvn: member.bvn,
    dateOfBirth: member.dateOfBirth,
    ...details,
  });
const tierOf = async (member: Member) => (await member.call(routes.getMe)).tier;
const registryMeets = (...next: string[]) => world.console('POST', '/identities/faults', { next });

test('a BVN and its date of birth give tier 1 and open the account in the legal name', async () => {
  const ada = await unverified();
  expect(await ada.call(routes.getVerification)).toMatchObject({ status: 'none', tier: 0 });
  expect((await verify(ada)).body).toEqual({ status: 'verified', tier: 1 });
  expect(await ada.call(routes.getMe)).toMatchObject({
    tier: 1,
    bvnVerified: true,
    ninVerified: false,
    displayName: 'Ada Obi',
  });
  expect(await ada.call(routes.getWallet)).toMatchObject({
    status: 'open',
    accountName: 'ADAEZE N. OBI',
  });
});

test('the NIN gives tier 2, with the BVN or later without it', async () => {
  const [ada, bayo] = [await unverified(), await world.signUp()];
  expect((await verify(ada, { nin: ada.nin })).body).toEqual({ status: 'verified', tier: 2 });
  expect((await verify(bayo, { bvn: undefined, nin: bayo.nin })).body).toEqual({
    status: 'verified',
    tier: 2,
  });
  expect((await verify(bayo)).body).toEqual({ status: 'verified', tier: 2 });
});

test('numbers may start with 0 and be pasted in groups; only their ends are kept', async () => {
  const ada = await world.signUp({ tier: 0, bvn: '00123456789', nin: '09876543210' });
  await verify(ada, WRONG_BIRTH);
  const failedChecks = await world.ctx.db.select().from(identityChecks);
  await verify(ada, { bvn: '\u202a0012 345\u00a06789\u202c', nin: '0987-654-3210\n' });

  expect(await ada.call(routes.getVerification)).toMatchObject({
    status: 'verified',
    tier: 2,
    bvnLastFour: '6789',
    ninLastFour: '3210',
  });
  const kept = JSON.stringify([
    failedChecks,
    await world.ctx.db.select().from(identities),
    world.logs,
  ]);
  expect(kept).not.toMatch(/00123456789|09876543210|1990-04-12/);
});

test.each([
  [{ bvn: '1234567890' }, 'A BVN has 11 digits'],
  [{ bvn: 12345678901 }, 'A BVN has 11 digits'],
  [{ bvn: undefined }, 'Enter your BVN.'],
  [{ nin: '1234567890x' }, 'A NIN has 11 digits'],
  [{ dateOfBirth: '1990-02-30' }, 'Enter a real date'],
  [{ dateOfBirth: '2090-01-01' }, 'A date of birth is in the past.'],
])('%j is refused by name', async (details, message) => {
  expect((await verify(await unverified(), details)).error).toMatchObject({
    code: 'invalid_input',
    message,
  });
});

test("someone else's NIN leaves the BVN's tier in place", async () => {
  const [ada, twin] = [await unverified(), await unverified()];
  expect((await verify(ada, { nin: twin.nin })).error).toMatchObject({
    code: 'identity_mismatch',
    field: 'nin',
  });
  expect(await ada.call(routes.getVerification)).toMatchObject({ status: 'failed', tier: 1 });
});

test('a verified account cannot take a second BVN', async () => {
  const [ada, other] = [await world.signUp(), await unverified()];
  expect((await verify(ada, { bvn: other.bvn, nin: other.nin })).error?.field).toBe('bvn');
  expect(await tierOf(ada)).toBe(1);
});

test('one BVN serves one account, even when several try together', async () => {
  const members = await inParallel(4, unverified);
  const answers = await Promise.all(
    members.map((member) => verify(member, { bvn: members[0]!.bvn })),
  );
  expect(tally(answers)).toEqual({ ok: 1, already_used: 3 });
  expect((await Promise.all(members.map(tierOf))).sort()).toEqual([0, 0, 0, 1]);
});

test('the same details sent three times together open one wallet', async () => {
  const ada = await unverified();
  expect(tally(await inParallel(3, () => verify(ada)))).toEqual({ ok: 3 });
  expect(await ada.call(routes.getVerification)).toMatchObject({ status: 'verified', tier: 1 });
  expect((await ada.call(routes.getWallet)).status).toBe('open');
});

test('there are five tries a day, and an unavailable service costs none', async () => {
  const ada = await unverified();
  await registryMeets('unavailable', 'unavailable');
  expect(tally([await verify(ada), await verify(ada)])).toEqual({ service_unavailable: 2 });
  expect((await ada.call(routes.getVerification)).status).toBe('none');

  expect(tally(await inParallel(8, () => verify(ada, WRONG_BIRTH)))).toEqual({
    identity_mismatch: 5,
    rate_limited: 3,
  });
  expect((await verify(ada)).error?.code).toBe('rate_limited');
  await world.advance(DAY);
  expect((await verify(ada)).body).toEqual({ status: 'verified', tier: 1 });
});

describe('a pending check', () => {
  const noticeTitles = async (member: Member) =>
    (await member.call(routes.listNotices, {})).items.map(({ title }) => title);

  test.each([[[]], [['repeat']], [['lose']]])(
    'finishes once when its webhook meets %j',
    async (next) => {
      const ada = await unverified();
      const socket = await ada.connect();
      await registryMeets('pending');
      expect((await verify(ada)).body).toEqual({ status: 'pending', tier: 0 });

      await world.console('POST', '/bank/webhooks', { next });
      await world.advance(2 * MINUTE);
      expect((await socket.next('me:update')).tier).toBe(1);
      expect((await ada.call(routes.getWallet)).status).toBe('open');
      expect(await noticeTitles(ada)).toEqual(["You're verified at Tier 1"]);
    },
  );

  test('holds a NIN that matched first until the BVN has', async () => {
    const ada = await unverified();
    await registryMeets('pending');
    expect((await verify(ada, { nin: ada.nin })).body).toEqual({ status: 'pending', tier: 0 });
    await world.advance(2 * MINUTE);
    expect(await tierOf(ada)).toBe(2);
  });

  test('is given up after a day, so that its user can try again', async () => {
    const ada = await unverified();
    vi.spyOn(world.ctx.identity, 'check').mockResolvedValueOnce({ status: 'pending' });
    const findCheck = vi
      .spyOn(world.ctx.identity, 'findCheck')
      .mockResolvedValue({ status: 'pending' });
    await verify(ada);
    await world.advance(DAY - 5 * MINUTE);
    expect((await ada.call(routes.getVerification)).status).toBe('pending');
    await world.advance(5 * MINUTE);
    findCheck.mockRestore();

    expect(await noticeTitles(ada)).toEqual(["We couldn't verify your details"]);
    expect((await verify(ada)).body).toEqual({ status: 'verified', tier: 1 });
  });

  test('that ends in a mismatch says so', async () => {
    const ada = await unverified();
    await registryMeets('pending');
    await verify(ada, WRONG_BIRTH);
    await world.advance(2 * MINUTE);
    expect(await ada.call(routes.getVerification)).toMatchObject({
      status: 'failed',
      tier: 0,
      problem: "That BVN and date of birth don't match. Check both.",
    });
    expect(await noticeTitles(ada)).toEqual(["We couldn't verify your details"]);
  });
});
