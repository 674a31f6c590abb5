import { expect, onTestFinished, test } from 'vitest';
import { createSmtpSender } from '../../../server/src/adapters/smtp-mail';
import { startMailServer } from '../../support/server/gateways';

const from = 'Zagaye <codes@zagaye.example>';
const CODE = { to: 'ada@example.com', subject: 'Your code', text: '123456 is your code.' };

test('a message reaches its one receiver', async () => {
  const { url, messages, close } = await startMailServer();
  onTestFinished(close);
  await createSmtpSender({ url, from }).send(CODE);
  expect(messages).toMatchObject([{ to: [CODE.to] }]);
  for (const part of [`From: ${from}`, 'Subject: Your code', CODE.text]) {
    expect(messages[0].raw).toContain(part);
  }
});

test('a refused password or a server that is gone rejects', async () => {
  const { url, messages, close } = await startMailServer();
  const mail = createSmtpSender({ url: url.replace(/:\w+@/, ':wrong@'), from });
  await expect(mail.send(CODE)).rejects.toThrow('Refused');
  await close();
  await expect(mail.send(CODE)).rejects.toThrow('ECONNREFUSED');
  expect(messages).toEqual([]);
});
