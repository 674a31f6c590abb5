import { randomUUID } from 'node:crypto';
import { type Input, naira, routes } from '@zagaye/contract';
import { beforeAll, expect, it } from 'vitest';
import { type Member, useWorld } from '../../support/server';
import { uploadPhoto } from '../shops/fixtures';
import { join, openRoom, remove } from './fixtures';

const world = useWorld();
let tunde: Member;
let sade: Member;

beforeAll(async () => {
  [tunde, sade] = await Promise.all([world.signUp(), world.signUp({ tier: 0 })]);
});

it('finds rooms by name, description and category, and lists mine by when I joined', async () => {
  const choir = await openRoom(tunde, {
    name: 'Ẹgbẹ́ Akọrin',
    description: 'Hymns',
    category: 'faith',
  });
  const traders = await openRoom(tunde, { name: 'Balogun Traders', category: 'trade' });
  const street = await openRoom(tunde, { name: 'Herbert Macaulay Way' });
  for (const room of [street, traders, choir]) await join(room, sade);
  await remove(tunde, street, sade);
  const idsFor = async (filter: Input<typeof routes.listRooms>) =>
    (await sade.call(routes.listRooms, filter)).items.map((room) => room.id);

  expect(await idsFor({})).toEqual([street.id, traders.id, choir.id]);
  expect(await idsFor({ search: 'egbe' })).toEqual([choir.id]);
  expect(await idsFor({ search: 'hymn' })).toEqual([choir.id]);
  expect(await idsFor({ category: 'trade' })).toEqual([traders.id]);
  expect(await idsFor({ scope: 'mine' })).toEqual([choir.id, traders.id]);

  const { nextCursor } = await sade.call(routes.listRooms, { scope: 'mine', limit: 1 });
  expect(await idsFor({ scope: 'mine', cursor: nextCursor! })).toEqual([traders.id]);
});

it('makes its creator the owner, once, however often she asks', async () => {
  const clientId = randomUUID();
  const [first, second] = await Promise.all([
    openRoom(sade, { clientId }),
    openRoom(sade, { clientId }),
  ]);

  expect(first).toMatchObject({ ownerId: sade.id, memberCount: 1, myStanding: 'owner' });
  expect(second).toEqual(first);
});

it.each([0, naira(100), naira(100_000)])('takes a fee of %i kobo', async (feeKobo) => {
  expect(await openRoom(tunde, { feeKobo })).toMatchObject({ feeKobo });
});

it.each([-1, 1, naira(100) - 1, naira(100_000) + 1])(
  'refuses a fee of %i kobo',
  async (feeKobo) => {
    await expect(openRoom(tunde, { feeKobo })).rejects.toThrow(
      'The fee is ₦0, or between ₦100 and ₦100,000',
    );
  },
);

it('lets only a verified owner charge', async () => {
  const { id } = await openRoom(sade);
  const refusal = { code: 'verification_required' };

  await expect(openRoom(sade, { feeKobo: naira(500) })).rejects.toMatchObject(refusal);
  await expect(sade.call(routes.updateRoom, { id, feeKobo: naira(500) })).rejects.toMatchObject(
    refusal,
  );
});

it("carries the owner's changes to the room's chat, and takes nobody else's", async () => {
  const room = await openRoom(tunde);
  await join(room, sade);
  const photoUrl = await uploadPhoto(tunde);

  const changed = await tunde.call(routes.updateRoom, {
    id: room.id,
    name: 'Sabo Square',
    photoUrl,
  });

  expect(changed).toEqual({ ...room, name: 'Sabo Square', photoUrl, memberCount: 2 });
  expect((await sade.call(routes.listConversations)).items).toContainEqual(
    expect.objectContaining({
      id: room.conversationId,
      type: 'room',
      title: 'Sabo Square',
      photoUrl,
    }),
  );
  expect((await sade.request(photoUrl)).status).toBe(200);
  expect((await sade.call(routes.listRooms, { search: 'sabo water' })).items).toHaveLength(1);
  expect((await sade.attempt(routes.updateRoom, { id: room.id, name: 'Mine' })).status).toBe(403);
});
