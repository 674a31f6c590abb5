import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, DAY_MS, lagosDay, naira, routes, SECOND_MS } from '@zagaye/contract';
import sharp from 'sharp';
import { createConsoleClient } from '../../../dev/server/client/console';
import { createClient, signUp } from '../../../dev/server/client/member';

/** Appears in all text that only the owner and the member may read. */
export const PRIVATE_TEXT = 'Confidential';
export const PRICE_KOBO = naira(200);
export const DELIVERY_ADDRESS = { address: PRIVATE_TEXT, landmark: 'Market', phone: '08031234567' };

const DAYS_UNTIL_LATE = 3;
const LATE_CIRCLE_COUNT = 2;

export const createPhoto = (edgePixels = 8) =>
  sharp({ create: { width: edgePixels, height: edgePixels, channels: 3, background: 'indigo' } })
    .png()
    .toBuffer();

export const readRecording = (fileName) =>
  readFile(path.join(__dirname, '../media/recordings', fileName));

function createAccountFactory({ url, consoleUrl }) {
  const guest = createClient(url);
  const readCode = createConsoleClient(consoleUrl).code;
  const users = [];

  return {
    guest,
    users,
    readCode,
    /** Each user has a different PIN. Its leading zero tells it apart from a number in a dump. */
    async createUser(details = {}) {
      const user = await signUp(
        { url, consoleUrl },
        { tier: 0, pin: `0${301 + users.length}`, ...details },
      );
      users.push(user);
      return user;
    },
    /** Returns a client for a new session of `user` that has not yet given its PIN. */
    async createLockedSession({ phone }) {
      await guest.call(routes.requestCode, { phone });
      const { token } = await guest.call(routes.verifyCode, { phone, code: await readCode(phone) });
      return { ...createClient(url, token), token };
    },
  };
}

/** Builds records shared by `owner` and `member`, from which `formerMember` has been removed. */
function createRecordFactory({ owner, member, formerMember }, getNow) {
  const createItem = (details = {}) =>
    owner.call(routes.createItem, { title: 'Adire', priceKobo: PRICE_KOBO, stock: 9, ...details });

  async function createOrder() {
    const { id: itemId, shopId } = await createItem();
    const details = { shopId, lines: [{ itemId, qty: 1 }], deliverTo: DELIVERY_ADDRESS };
    return member.call(routes.placeOrder, { clientId: randomUUID(), ...details });
  }

  const getCircleTerms = (users) => ({
    name: 'Monday Ajo',
    amountKobo: PRICE_KOBO,
    frequency: 'weekly',
    startDate: lagosDay(getNow()),
    memberIds: users.map((user) => user.id),
  });

  async function createCircle() {
    const { id } = await owner.call(
      routes.createCircle,
      getCircleTerms([owner, member, formerMember]),
    );
    return formerMember.call(routes.declineCircle, { id });
  }

  const getAuctionTerms = async () => ({
    itemId: (await createItem()).id,
    startKobo: PRICE_KOBO,
    incrementKobo: naira(10),
    endsAt: after(getNow(), DAY_MS).toISOString(),
  });

  return {
    createItem,
    createOrder,
    getCircleTerms,
    createCircle,
    getAuctionTerms,
    async createPaidOrder() {
      const { id } = await createOrder();
      await member.pay({ purpose: 'order', recipient: { orderId: id }, note: PRIVATE_TEXT });
      return member.call(routes.getOrder, { id });
    },
    async createRunningCircle() {
      const { id, termsVersion } = await createCircle();
      return member.call(routes.acceptCircle, { id, termsVersion });
    },
    createAuction: async (details = {}) =>
      owner.call(routes.createAuction, { ...(await getAuctionTerms()), ...details }),
    async createGroup() {
      const details = { type: 'group', title: PRIVATE_TEXT, userIds: [member.id, formerMember.id] };
      const group = await owner.call(routes.createConversation, details);
      await owner.call(routes.removeGroupMember, { id: group.id, userId: formerMember.id });
      return group;
    },
    async createRoom() {
      const { id } = await owner.call(routes.createRoom, {
        name: 'Traders',
        category: 'trade',
        feeKobo: 0,
      });
      for (const user of [member, formerMember]) await user.call(routes.joinRoom, { id });
      await owner.call(routes.removeRoomMember, { id, userId: formerMember.id });
      return owner.call(routes.getRoom, { id });
    },
    uploadPhoto: async (user = owner) => (await user.upload(await createPhoto())).url,
    async sendMessage(conversationId, details = {}) {
      const socket = await owner.connect();
      const { message, error } = await socket.send({
        conversationId,
        kind: 'text',
        body: PRIVATE_TEXT,
        ...details,
      });
      socket.close();
      if (error) throw new Error(`message:send failed with ${error.code}`);
      return message;
    },
  };
}

/**
 * Signs up four users. `owner` sells, organises and administers; `member` buys from her and belongs
 * to her groups, rooms and circles; `formerMember` has left each of them; `stranger` was in none.
 * `overdue` is a second such set, whose circles are late, since a late member cannot join new ones.
 */
export async function createScenario({ url, consoleUrl, now, advance }) {
  const accounts = createAccountFactory({ url, consoleUrl });

  async function createParticipants() {
    const roles = {};
    for (const role of ['owner', 'member', 'formerMember', 'stranger']) {
      // Distinct balances, so that a leaked one can be recognised.
      const balanceKobo = 73_519_247 + accounts.users.length * 1_000_003;
      roles[role] = await accounts.createUser({ name: role, tier: 2, balanceKobo });
    }
    const shop = await roles.owner.call(routes.saveShop, { name: 'Adire House' });
    return { ...accounts, ...roles, ...createRecordFactory(roles, now), shop };
  }

  const overdue = { ...(await createParticipants()), circles: [] };
  while (overdue.circles.length < LATE_CIRCLE_COUNT) {
    overdue.circles.push(await overdue.createRunningCircle());
  }
  await advance((DAYS_UNTIL_LATE * DAY_MS) / SECOND_MS);

  const scenario = await createParticipants();
  const group = await scenario.createGroup();
  return {
    ...scenario,
    overdue,
    today: lagosDay(now()),
    // Shared by the cases that only read.
    group,
    message: await scenario.sendMessage(group.id),
    room: await scenario.createRoom(),
    order: await scenario.createPaidOrder(),
    circle: await scenario.createRunningCircle(),
    auction: await scenario.createAuction(),
    hiddenItem: await scenario.createItem({ title: PRIVATE_TEXT, hidden: true }),
  };
}
