import { randomUUID } from 'node:crypto';
import { type ReportSubject, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { dropExpiredReports, listReports } from '../../../server/src/profile/reports';
import { type Member, useWorld } from '../../support/server';
import { DAY } from '../accounts/steps';

const world = useWorld();
const report = (member: Member, kind: ReportSubject['kind'], id: string) =>
  member.attempt(routes.report, {
    subject: { kind, id },
    reason: 'scam',
    details: 'Asked for my PIN',
  });

async function messageBetween(sender: Member, receiver: Member) {
  const chat = await sender.call(routes.createConversation, {
    type: 'direct',
    userId: receiver.id,
  });
  const socket = await sender.connect();
  const { message } = await socket.send({
    conversationId: chat.id,
    kind: 'text',
    body: 'Send your PIN',
  });
  return message!;
}

test('an operator reads each report once, with what the reporter saw', async () => {
  const [ada, femi] = [await world.signUp(), await world.signUp({ name: 'Femi Cole' })];
  const shop = await femi.call(routes.saveShop, { name: 'Cheap Phones', description: '' });
  await report(ada, 'user', femi.id);
  await report(ada, 'user', femi.id);
  await report(ada, 'message', (await messageBetween(femi, ada)).id);
  await report(ada, 'shop', shop.id);
  await femi.call(routes.updateMe, { displayName: 'Someone Else' });

  const { items } = await listReports(world.ctx, { limit: 10 });
  expect(items.map(({ evidence }) => evidence)).toEqual([
    'Cheap Phones',
    'Send your PIN',
    'Femi Cole',
  ]);
  expect(items[0]).toMatchObject({
    reason: 'scam',
    details: 'Asked for my PIN',
    reporterPhone: ada.phone,
    accusedPhone: femi.phone,
  });
});

test("what the reporter can't see is not found, and nobody reports themselves", async () => {
  const [ada, femi, stranger] = [await world.signUp(), await world.signUp(), await world.signUp()];
  const { id } = await messageBetween(femi, ada);
  expect((await report(stranger, 'message', id)).status).toBe(404);
  expect((await report(ada, 'shop', randomUUID())).status).toBe(404);
  expect((await report(ada, 'user', randomUUID())).status).toBe(404);
  expect((await report(femi, 'message', id)).error?.message).toBe("You can't report yourself.");
});

test('a report is erased 90 days after the reported account is deleted', async () => {
  const [ada, femi, bola] = [await world.signUp(), await world.signUp(), await world.signUp()];
  await report(ada, 'user', femi.id);
  await report(ada, 'user', bola.id);
  await femi.call(routes.deleteMe, { pin: femi.pin });

  async function listAccusedAfter(days: number) {
    await world.advance(days * DAY);
    await dropExpiredReports.run(world.ctx);
    const { items } = await listReports(world.ctx, { limit: 10 });
    return items
      .filter(({ reporterId }) => reporterId === ada.id)
      .map(({ accusedId }) => accusedId);
  }
  expect(await listAccusedAfter(89)).toEqual([bola.id, femi.id]);
  expect(await listAccusedAfter(1)).toEqual([bola.id]);
});
