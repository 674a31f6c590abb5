import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/server';

const world = useWorld();

test('a restart keeps accounts, money and the time', async () => {
  const ada = await world.signUp({ tier: 2, balanceKobo: naira(10_000) });
  await world.advance(86_400);
  await world.restart();

  expect(await ada.call(routes.getWallet)).toMatchObject({
    tier: 2,
    bankName: 'Practice Bank',
    balanceKobo: naira(10_000),
    asOf: expect.stringMatching(/^2030-03-06T08/),
  });
  expect(await world.console('GET', '/audit')).toEqual({ problems: [] });
});

test('the inbox finds a number however the query writes it', async () => {
  const ada = await world.signUp({ tier: 0, phone: '+2348031234567' });
  await ada.connect();
  for (const phone of ['%2B2348031234567', '+2348031234567', '08031234567']) {
    expect(await world.console('GET', `/sms?phone=${phone}`)).toEqual({
      items: [{ to: ada.phone, text: expect.stringMatching(/\d{6}/) }],
    });
  }
});
