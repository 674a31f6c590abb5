import { routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/server';

const world = useWorld();
const signUp = (name: string) => world.signUp({ name, tier: 0 });

test('contacts are matched however they were saved, and the rest are passed over', async () => {
  const [ada, bola] = await Promise.all([signUp('Ada Obi'), signUp('Bola Ade')]);
  const saved = `0${bola.phone.slice(4, 7)} ${bola.phone.slice(7)}`;
  const phones = [saved, ada.phone, world.newPhone(), '*556#', '+447700900123', '\u0000'];

  expect((await ada.call(routes.matchContacts, { phones })).items).toEqual([
    { phone: saved, person: { id: bola.id, displayName: 'Bola Ade', photoUrl: null } },
  ]);
  expect(await ada.call(routes.lookUpNumber, { phone: saved })).toMatchObject({ id: bola.id });
  expect((await ada.attempt(routes.lookUpNumber, { phone: world.newPhone() })).status).toBe(404);
  expect((await ada.attempt(routes.lookUpNumber, { phone: '+447700900123' })).error?.code).toBe(
    'invalid_phone',
  );
});

test('2,000 numbers a request and 10,000 a day, after which a typed number still works', async () => {
  const [ada, bola] = await Promise.all([signUp('Ada Obi'), signUp('Bola Ade')]);
  const match = (length: number) =>
    ada.attempt(routes.matchContacts, { phones: Array.from({ length }, world.newPhone) });

  expect((await match(2_001)).error?.message).toContain('2,000');
  for (let batch = 0; batch < 5; batch++) expect((await match(2_000)).status).toBe(200);
  expect((await match(1)).error).toMatchObject({
    code: 'rate_limited',
    message: expect.stringContaining('10,000'),
  });
  expect(await ada.call(routes.lookUpNumber, { phone: bola.phone })).toMatchObject({ id: bola.id });

  await world.advance(86_400);
  expect((await match(1)).status).toBe(200);
});
