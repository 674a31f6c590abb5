import { randomUUID } from 'node:crypto';
import { routes } from '@zagaye/contract';
import { PRICE_KOBO } from '../scenario';
import { ANY_USER, MEMBERS_ONLY, ONE_PARTY, PAGE } from './policies';

/** For each purpose: its policy, and a function that returns `[payer, recipient]`. */
const PURPOSES = {
  transfer: [ANY_USER, ({ member, overdue }) => [member, { userId: overdue.owner.id }]],
  withdrawal: [
    ANY_USER,
    async ({ member }) => {
      const [bank] = (await member.call(routes.listBanks)).items;
      return [member, { bankCode: bank.code, accountNumber: '0123456789' }];
    },
  ],
  order: [
    ONE_PARTY,
    async ({ member, createOrder }) => [member, { orderId: (await createOrder()).id }],
  ],
  room_fee: [
    { stranger: 'ok', formerMember: 'forbidden', counterparty: 'wrong_state' },
    async ({ owner, member, createRoom }) => {
      const { id } = await createRoom();
      await member.call(routes.removeRoomMember, { id, userId: member.id });
      await owner.call(routes.updateRoom, { id, feeKobo: PRICE_KOBO });
      return [member, { roomId: id }];
    },
  ],
  ajo_contribution: [
    MEMBERS_ONLY,
    async ({ member, createRunningCircle }) => [
      member,
      { circleId: (await createRunningCircle()).id, round: 1 },
    ],
  ],
};

const createPurposeCases = (routeName, getExtraInput) =>
  Object.fromEntries(
    Object.entries(PURPOSES).map(([purpose, [policy, prepareRecipient]]) => {
      async function prepare(scenario) {
        const [payer, recipient] = await prepareRecipient(scenario);
        return [payer, { purpose, recipient, amountKobo: PRICE_KOBO, ...getExtraInput?.(payer) }];
      }
      return [`${routeName}: ${purpose}`, [policy, prepare]];
    }),
  );

export const paymentCases = {
  getWallet: [ANY_USER, ({ owner }) => [owner]],
  listBanks: [ANY_USER, ({ owner }) => [owner]],
  ...createPurposeCases('quotePayment'),
  ...createPurposeCases('pay', ({ pin }) => ({
    pin,
    idempotencyKey: randomUUID(),
    note: 'Thanks',
  })),
  'listPayments: by purpose': [ANY_USER, ({ member }) => [member, { purpose: 'order', ...PAGE }]],
  'listPayments: by key': [
    ANY_USER,
    async ({ member, order }) => {
      const { idempotencyKey } = await member.call(routes.getPayment, { id: order.paymentId });
      return [member, { idempotencyKey }];
    },
  ],
  getPayment: [MEMBERS_ONLY, ({ member, order }) => [member, { id: order.paymentId }]],
};
