import { routes } from '@zagaye/contract';
import { describe, expect, test } from 'vitest';
import { moveAccountToNumber } from '../../../server/src/accounts/addresses';
import { type Member, useWorld } from '../../support/server';
import { askForCode, newDevice } from './steps';

const world = useWorld();
const signUp = () => world.signUp({ tier: 0 });

describe('changing number', () => {
  async function codeForMoving(member: Member, phone: string) {
    await member.call(routes.requestPhoneCode, { phone, pin: member.pin });
    return world.code(phone);
  }

  test('takes the PIN and a code sent to the new number, and frees the old one', async () => {
    const ada = await signUp();
    const phone = world.newPhone();
    const viaOldNumber = await newDevice(world, ada.phone);
    expect((await ada.attempt(routes.requestPhoneCode, { phone, pin: '0000' })).error?.code).toBe(
      'wrong_pin',
    );
    expect(await world.sms(phone)).toEqual([]);

    const code = await codeForMoving(ada, phone);
    expect(await ada.call(routes.changePhone, { phone, code })).toMatchObject({
      id: ada.id,
      phone,
    });

    expect((await viaOldNumber.attempt(routes.unlock, { pin: ada.pin })).status).toBe(401);
    expect((await newDevice(world, phone)).reply.needsPin).toBe(true);
    expect((await newDevice(world, ada.phone)).reply.user).toMatchObject({ displayName: '' });
  });

  test("a sign-in code, or another user's code, does not stand in for the PIN", async () => {
    const [ada, bayo] = [await signUp(), await signUp()];
    const phone = world.newPhone();
    for (const code of [await askForCode(world, phone), await codeForMoving(bayo, phone)]) {
      expect((await ada.attempt(routes.changePhone, { phone, code })).error?.code).toBe(
        'wrong_code',
      );
    }
  });

  test('only the holder of the code learns that a number is taken', async () => {
    const [ada, { phone }] = [await signUp(), await signUp()];
    const code = await codeForMoving(ada, phone);
    expect((await ada.attempt(routes.changePhone, { phone, code })).error?.code).toBe(
      'already_used',
    );
    expect((await ada.call(routes.getMe)).phone).toBe(ada.phone);
  });

  test('an operator moves an account, which signs it out and still asks for the PIN', async () => {
    const ada = await signUp();
    const phone = world.newPhone();
    await moveAccountToNumber(world.ctx, ada.id, phone);
    expect((await ada.attempt(routes.getMe)).error?.message).toContain('moved to a new number');
    const device = await newDevice(world, phone);
    expect(device.reply.needsPin).toBe(true);
    expect((await device.call(routes.unlock, { pin: ada.pin })).id).toBe(ada.id);
  });
});

describe('e-mail for codes', () => {
  async function addEmail(member: Member, typed: string) {
    await member.call(routes.requestEmailCode, { email: typed, pin: member.pin });
    const code = await world.code(typed.trim().toLowerCase());
    return member.call(routes.saveEmail, { email: typed, code });
  }

  test('codes go by mail once it is added and chosen, and by SMS once it is removed', async () => {
    const ada = await signUp();
    expect((await ada.attempt(routes.updateMe, { codeChannel: 'email' })).error?.code).toBe(
      'wrong_state',
    );
    expect(await addEmail(ada, ' Ada@Example.com ')).toMatchObject({
      email: 'ada@example.com',
      codeChannel: 'sms',
    });

    await ada.call(routes.updateMe, { codeChannel: 'email' });
    expect((await world.guest.attempt(routes.requestCode, { phone: ada.phone })).body).toEqual({});
    expect(await world.sms(ada.phone)).toHaveLength(1);
    const code = await world.code('ada@example.com');
    expect((await world.guest.call(routes.verifyCode, { phone: ada.phone, code })).needsPin).toBe(
      true,
    );

    expect(await ada.call(routes.removeEmail)).toMatchObject({ email: null, codeChannel: 'sms' });
    await world.guest.call(routes.requestCode, { phone: ada.phone });
    expect(await world.sms(ada.phone)).toHaveLength(2);
  });

  test('a code proves only the address that it went to', async () => {
    const ada = await signUp();
    await ada.call(routes.requestEmailCode, { email: 'mine@example.com', pin: ada.pin });
    const code = await world.code('mine@example.com');
    const { error } = await ada.attempt(routes.saveEmail, { email: 'theirs@example.com', code });
    expect(error?.code).toBe('wrong_code');
  });

  test.each(['ada', 'ada@example.com, bayo@example.com', 'ada@example.com\nBcc: b@example.com'])(
    '%j is not one address',
    async (email) => {
      const ada = await signUp();
      const { error } = await ada.attempt(routes.requestEmailCode, { email, pin: ada.pin });
      expect(error).toMatchObject({ code: 'invalid_input', field: 'email' });
    },
  );
});
