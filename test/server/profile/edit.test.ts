import { routes } from '@zagaye/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/server';

const world = useWorld();
const signUp = () => world.signUp({ tier: 0 });

test('a name is tidied, and counted as people count it', async () => {
  const ada = await signUp();
  const rename = (displayName: string) => ada.attempt(routes.updateMe, { displayName });
  expect((await rename('  Ọlá   Adé\u0000 ')).body).toMatchObject({ displayName: 'Ọlá Adé' });
  expect((await rename('e\u0323\u0301'.repeat(60))).status).toBe(200);
  expect((await rename('a'.repeat(61))).error?.message).toBe(
    'A name can have 60 characters at most',
  );
  expect((await rename('  ')).error?.message).toBe('A name is needed');
});

test('fields that are not the profile are ignored', async () => {
  const ada = await signUp();
  const { body } = await ada.attempt(routes.updateMe, {
    tier: 2,
    phone: world.newPhone(),
  } as object);
  expect(body).toMatchObject({ tier: 0, phone: ada.phone });
});

test('a photo must be my own upload, and others see it once it is my avatar', async () => {
  const [ada, bayo] = [await signUp(), await signUp()];
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'indigo' } })
    .jpeg()
    .toBuffer();
  const { url: photoUrl } = await ada.upload(photo, 'me.jpg');
  expect((await bayo.attempt(routes.updateMe, { photoUrl })).error?.code).toBe('invalid_input');
  expect((await bayo.request(photoUrl)).status).toBe(404);

  expect((await ada.call(routes.updateMe, { photoUrl })).photoUrl).toBe(photoUrl);
  expect((await bayo.request(photoUrl)).status).toBe(200);
  expect((await ada.call(routes.updateMe, { photoUrl: null })).photoUrl).toBeNull();
});
