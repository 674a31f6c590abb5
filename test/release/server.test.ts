import { exec, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { naira, routes } from '@zagaye/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { BANK_CREDENTIALS, BANK_PATH } from '../../dev/server/bank/terms';
import { createConsoleClient } from '../../dev/server/client/console';
import { createClient, newPhone, signUp } from '../../dev/server/client/member';
import { startStandIns } from '../../dev/server/stand-ins';
import { Settings } from '../../server/src/config';
import { createLogger } from '../../server/src/platform/log';
import { startMailServer, startSmsGateway } from '../support/server/gateways';
import { createScratchDatabase } from '../support/server/world';
import { findDevOnlyStrings } from './dev-only';

const checkout = path.join(__dirname, '../..');
const run = (command, cwd, env = {}) =>
  promisify(exec)(command, { cwd, env: { ...process.env, ...env } });
let folder, database, standIns, gateway, mailServer, settings;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'zagaye-release-'));
  await run('npm run build', checkout);
  await cp(path.join(checkout, 'dist'), folder, { recursive: true });
  await run('npm ci --prefer-offline --no-audit --no-fund', folder);

  database = await createScratchDatabase();
  standIns = await startStandIns({ databaseUrl: database.url, log: createLogger('error') });
  [gateway, mailServer] = await Promise.all([startSmsGateway(), startMailServer()]);
  settings = {
    DATABASE_URL: database.url,
    SERVER_SECRET: randomBytes(32).toString('base64'),
    MEDIA_DIR: path.join(folder, 'media'),
    PARTNER_URL: standIns.url + BANK_PATH,
    PARTNER_API_KEY: BANK_CREDENTIALS.apiKey,
    PARTNER_WEBHOOK_SECRET: BANK_CREDENTIALS.webhookSecret,
    PARTNER_PLATFORM_ACCOUNT: BANK_CREDENTIALS.platformAccountRef,
    SMPP_URL: gateway.url,
    SMPP_SYSTEM_ID: gateway.systemId,
    SMPP_PASSWORD: gateway.password,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'codes@zagaye.example',
  };
}, 300_000);

afterAll(async () => {
  await Promise.all([standIns?.close(), gateway?.close(), mailServer?.close()]);
  await database?.drop();
  await rm(folder, { recursive: true });
});

function npmStart(changes = {}) {
  const env = {
    ...process.env,
    ...settings,
    PORT: '0',
    HOST: '127.0.0.1',
    LOG_LEVEL: 'info',
    NODE_PATH: '',
    ...changes,
  };
  const child = spawn('npm', ['start', '--silent'], { cwd: folder, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = () => (child.kill('SIGTERM'), exited);
  onTestFinished(stop);

  async function logged(pattern) {
    await vi.waitFor(() => expect(output).toMatch(pattern), { timeout: 40_000 });
    return pattern.exec(output);
  }
  const listening = async () => `http://127.0.0.1:${(await logged(/"port":(\d+)/))[1]}`;
  return { exited, stop, logged, listening };
}

/** What the gateway takes is passed to the console's inbox, where `signUp` looks for its code. */
async function startWithInbox() {
  const { request } = createConsoleClient(standIns.url);
  gateway.onMessage = async (message) => void (await request('POST', '/sms', message));
  return { url: await npmStart().listening(), consoleUrl: standIns.url };
}

test('the build holds only the server and the contract', async () => {
  for (const entry of ['main', 'operator', 'hash-worker']) {
    const { sources } = JSON.parse(await readFile(path.join(folder, `${entry}.js.map`), 'utf8'));
    expect(sources).toContain(`../server/${entry}.ts`);
    expect(sources.filter((source) => !/^\.\.\/(server|contract)\//.test(source))).toEqual([]);
  }

  expect(await findDevOnlyStrings(path.join(checkout, 'dist'))).toEqual([]);

  const installed = await readdir(path.join(folder, 'node_modules'));
  const tools = ['expo', 'react', 'vitest', 'tsx', 'esbuild', 'drizzle-kit', '@zagaye'];
  expect(installed.filter((name) => tools.includes(name))).toEqual([]);
});

test('it names each setting that is missing', async () => {
  const names = Object.keys(settings);
  const { code, output } = await npmStart(Object.fromEntries(names.map((name) => [name, ''])))
    .exited;
  expect(code).toBe(1);
  expect(output.trim().split('\n')).toEqual(names.map((name) => `${name} is not set.`));
});

test('it names each setting that is weak or malformed, and never prints a value', async () => {
  const bad = {
    SERVER_SECRET: 'ab'.repeat(20),
    PARTNER_WEBHOOK_SECRET: 'changeme',
    PARTNER_URL: 'http://partner.example',
    SMPP_URL: 'gateway',
    MEDIA_DIR: path.join(folder, 'main.js'),
    PORT: 'eighty',
  };
  const { code, output } = await npmStart(bad).exited;
  expect(code).toBe(1);
  for (const [name, value] of Object.entries(bad)) {
    expect(output).toMatch(new RegExp(`^${name} (is too weak|must)`, 'm'));
    expect(output).not.toContain(value);
  }
});

test('every setting is in the manual', async () => {
  const manual = await readFile(path.join(checkout, 'docs/configuration.md'), 'utf8');
  expect(Object.keys(Settings.shape).filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

test('two people sign up by SMS, and one pays the other for an order', async () => {
  const addresses = await startWithInbox();
  standIns.servers.add({ url: addresses.url });

  const seller = await signUp(addresses, { name: 'Uche Madu' });
  const buyer = await signUp(addresses, { balanceKobo: naira(12_000) });
  const cloth = sharp({ create: { width: 8, height: 8, channels: 3, background: 'indigo' } });
  const photo = await seller.upload(await cloth.jpeg().toBuffer());
  const shop = await seller.call(routes.saveShop, { name: 'Uche Cloth', description: 'Adire' });
  const item = await seller.call(routes.createItem, {
    title: 'Adire',
    priceKobo: naira(10_000),
    stock: 1,
    photos: [photo.url],
  });
  const order = await buyer.call(routes.placeOrder, {
    clientId: randomUUID(),
    shopId: shop.id,
    lines: [{ itemId: item.id, qty: 1 }],
  });
  const socket = await seller.connect();

  const payment = await buyer.pay({ purpose: 'order', recipient: { orderId: order.id } });

  expect(payment).toMatchObject({ state: 'succeeded', feeKobo: naira(150) });
  await socket.next('order:update', ({ state }) => state === 'paid');
  expect([await buyer.balance(), await seller.balance()]).toEqual([naira(2_000), naira(9_850)]);
  expect((await buyer.request(photo.url)).status).toBe(200);
});

test("the operator's audit runs from the build", async () => {
  const { stdout } = await run('npm run --silent operator audit', folder, settings);
  expect(stdout).toContain('no problems');
});

test('a code for an e-mail address goes out over SMTP', async () => {
  const ada = await signUp(await startWithInbox(), { tier: 0 });
  await ada.call(routes.requestEmailCode, { email: 'ada@example.com', pin: ada.pin });
  expect(mailServer.messages).toEqual([
    { to: ['ada@example.com'], raw: expect.stringMatching(/\d{6} is your Zagaye code/) },
  ]);
});

test('SIGTERM lets a request in flight finish', async () => {
  const server = npmStart();
  const guest = createClient(await server.listening());
  gateway.onMessage = async () => {
    server.stop();
    await server.logged(/"stopping"/);
  };
  expect((await guest.attempt(routes.requestCode, { phone: newPhone() })).status).toBe(200);
  expect((await server.exited).code).toBe(0);
});
