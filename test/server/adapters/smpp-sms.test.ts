import smpp from 'smpp';
import { expect, onTestFinished, test } from 'vitest';
import { createSmppSender } from '../../../server/src/adapters/smpp-sms';
import { startSmsGateway } from '../../support/server/gateways';

const CODE = { to: '+2348031234567', text: '123456 is your Zagaye code.' };

async function connect(settings?) {
  const gateway = await startSmsGateway();
  const sms = createSmppSender({ ...gateway, senderId: 'Zagaye', ...settings });
  onTestFinished(() => sms.close().then(gateway.close));
  return { gateway, sms };
}

test('messages share one bind and arrive whole', async () => {
  const { gateway, sms } = await connect();
  const messages = [CODE, { ...CODE, text: 'Ẹ ṣé, ₦500' }, { ...CODE, text: '₦500 '.repeat(60) }];
  await Promise.all(messages.map(sms.send));
  expect(gateway.messages).toEqual(messages.map((message) => ({ ...message, from: 'Zagaye' })));
  expect(gateway.binds).toBe(1);
});

test('it binds again after the gateway hangs up or unbinds', async () => {
  const { gateway, sms } = await connect();
  await sms.send(CODE);
  await gateway.hangUp();
  await sms.send(CODE);
  await new Promise((done) => gateway.sessions[0].unbind(done));
  await sms.send(CODE);
  expect(gateway.binds).toBe(3);
  expect(gateway.messages).toHaveLength(3);
});

test("it answers the gateway's keep-alive", async () => {
  const { gateway, sms } = await connect();
  await sms.send(CODE);
  const reply = await new Promise((done) => gateway.sessions[0].enquire_link(done));
  expect(reply.command).toBe('enquire_link_resp');
});

test.for([
  ['refuses a message', () => smpp.ESME_RTHROTTLED],
  ['hangs up mid-message', (gateway) => gateway.sessions[0].destroy()],
  ['goes silent', () => new Promise(() => {})],
])('when the gateway %s, that send fails and the next works', async ([, misbehave]) => {
  const { gateway, sms } = await connect();
  gateway.onMessage = () => misbehave(gateway);
  await expect(sms.send(CODE)).rejects.toThrow();
  gateway.onMessage = undefined;
  await sms.send(CODE);
  expect(gateway.messages).toHaveLength(2);
});

test('a wrong password or a gateway that is gone sends nothing', async () => {
  const { gateway, sms } = await connect({ password: 'wrong' });
  await expect(sms.send(CODE)).rejects.toThrow('bind_transceiver was refused');
  await gateway.close();
  await expect(sms.send(CODE)).rejects.toThrow('ECONNREFUSED');
  expect(gateway.messages).toEqual([]);
});
