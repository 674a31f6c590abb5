import { randomUUID } from 'node:crypto';
import { type Notice, User } from '@zagaye/contract';

export const aUser = (details: Partial<User> = {}) =>
  User.parse({
    id: randomUUID(),
    phone: '+2348031234567',
    email: null,
    codeChannel: 'sms',
    displayName: 'Ada Obi',
    photoUrl: null,
    tier: 1,
    bvnVerified: true,
    ninVerified: false,
    hasPin: true,
    pinLockedUntil: null,
    paymentsPausedUntil: null,
    createdAt: '2027-01-04T09:00:00.000Z',
    ...details,
  });

export const aNotice = (details: Partial<Notice> = {}): Notice => ({
  id: randomUUID(),
  title: 'Round 4 is due tomorrow',
  body: 'Pay ₦5,000 to Balogun Traders.',
  link: `circles/${randomUUID()}`,
  read: false,
  createdAt: '2027-01-04T09:00:00.000Z',
  ...details,
});

export const onePage = <Item>(...items: Item[]) => ({ items, nextCursor: null });
