import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { BANK_CREDENTIALS } from '../../../dev/server/bank/terms';
import { SIGNATURE_HEADER, signWebhook } from '../../../server/src/adapters/protocol';
import { WEBHOOK_PATH } from '../../../server/src/platform/http';
import { newReference } from '../../../server/src/platform/reference';
import { useWorld } from '../../support/server';

const AMOUNT_KOBO = naira(700);

const world = useWorld();
const signBody = (body, secret = BANK_CREDENTIALS.webhookSecret) => ({
  [SIGNATURE_HEADER]: signWebhook(secret, body),
});

/** Posts an inflow to a new user's account with her token, and returns the status and her balance. */
async function postInflow(getHeaders) {
  const user = await world.signUp();
  const body = JSON.stringify({
    type: 'inflow',
    id: newReference(),
    status: 'succeeded',
    accountRef: (await user.call(routes.getWallet)).providerAccountRef,
    amountKobo: AMOUNT_KOBO,
    feeKobo: 0,
    senderName: 'Ada Obi',
  });
  const { status } = await user.request(WEBHOOK_PATH, {
    method: 'POST',
    headers: getHeaders(body),
    body,
  });
  return { status, balanceKobo: await user.balance() };
}

test('a signed webhook credits the wallet', async () => {
  expect(await postInflow(signBody)).toEqual({ status: 200, balanceKobo: AMOUNT_KOBO });
});

test.for([
  ['no signature', () => ({})],
  ['an empty signature', () => ({ [SIGNATURE_HEADER]: '' })],
  ["another key's signature", (body) => signBody(body, 'another-key')],
  ['an altered amount', (body) => signBody(body.replace(`:${AMOUNT_KOBO},`, ':1,'))],
])('a webhook with %s moves no money', async ([, getHeaders]) => {
  expect(await postInflow(getHeaders)).toEqual({ status: 401, balanceKobo: 0 });
});
