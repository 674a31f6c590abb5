import { beforeAll, describe } from 'vitest';
import { testAccounts } from './accounts';
import { testChat } from './chat';
import { testCircles } from './circles';
import { callConsole, DAY_SECONDS, useDevServer } from './client';
import { testDevConsole } from './dev-console';
import { testMarket } from './market';
import { testPayments } from './payments';

useDevServer();

// From 00:00 UTC, the UTC and Lagos dates are the same for the rest of the run.
beforeAll(async () => {
  const { now } = await callConsole('GET /clock');
  await callConsole('POST /clock', {
    advanceSeconds: DAY_SECONDS - (Math.floor(Date.parse(now) / 1000) % DAY_SECONDS),
  });
});

describe('accounts', testAccounts);
describe('payments', testPayments);
describe('chats and rooms', testChat);
describe('shops, orders and auctions', testMarket);
describe('circles', testCircles);
describe('the dev console', testDevConsole);
