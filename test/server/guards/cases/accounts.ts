import { randomUUID } from 'node:crypto';
import { routes } from '@zagaye/contract';
import { newPhone } from '../../../../dev/server/client/member';
import { ANY_USER, expectForNewUser, NO_SESSION, PAGE, refuseOthers } from './policies';

/** Builds a case whose right party is a new user. */
const withNewUser = (getInput) => async (scenario) => {
  const user = await scenario.createUser();
  return [user, await getInput?.(user, scenario)];
};

const createEmail = () => `${randomUUID()}@example.com`;
const getReport = (kind, id) => ({ subject: { kind, id }, reason: 'scam', details: 'Fake goods' });

export const accountCases = {
  health: [NO_SESSION, ({ guest }) => [guest]],
  live: [NO_SESSION, ({ guest }) => [guest]],
  requestCode: [NO_SESSION, ({ guest }) => [guest, { phone: newPhone() }]],
  verifyCode: [
    NO_SESSION,
    async ({ guest, readCode }) => {
      const phone = newPhone();
      await guest.call(routes.requestCode, { phone });
      return [guest, { phone, code: await readCode(phone) }];
    },
  ],
  unlock: [expectForNewUser('wrong_pin'), withNewUser(({ pin }) => ({ pin }))],
  signOut: [expectForNewUser('ok'), withNewUser()],
  revalidate: [
    ANY_USER,
    ({ owner, group }) => {
      const input = { id: group.id, limit: 1 };
      return [
        owner,
        { replies: [{ path: routes.listMessages.path, input, digest: '0123456789abcdef' }] },
      ];
    },
  ],
  getMe: [ANY_USER, ({ owner }) => [owner]],
  updateMe: [
    refuseOthers('invalid_input'),
    async ({ owner, uploadPhoto }) => [
      owner,
      { displayName: 'Ngozi', photoUrl: await uploadPhoto(), codeChannel: 'sms' },
    ],
  ],
  deleteMe: [expectForNewUser('wrong_pin'), withNewUser(({ pin }) => ({ pin }))],
  getDeletionBlockers: [ANY_USER, ({ owner }) => [owner]],
  setPin: [
    expectForNewUser('wrong_pin'),
    withNewUser(({ pin }) => ({ pin: '0299', currentPin: pin })),
  ],
  requestPinReset: [expectForNewUser('ok'), withNewUser()],
  resetPin: [
    expectForNewUser('wrong_code'),
    withNewUser(async ({ call, phone, bvn, dateOfBirth }, { readCode }) => {
      await call(routes.verifyIdentity, { bvn, dateOfBirth });
      await call(routes.requestPinReset);
      return { code: await readCode(phone), pin: '0298', bvn, dateOfBirth };
    }),
  ],
  requestPhoneCode: [
    expectForNewUser('wrong_pin'),
    withNewUser(({ pin }) => ({ phone: newPhone(), pin })),
  ],
  changePhone: [
    expectForNewUser('wrong_code'),
    withNewUser(async ({ call, pin }, { readCode }) => {
      const phone = newPhone();
      await call(routes.requestPhoneCode, { phone, pin });
      return { phone, code: await readCode(phone) };
    }),
  ],
  requestEmailCode: [
    expectForNewUser('wrong_pin'),
    withNewUser(({ pin }) => ({ email: createEmail(), pin })),
  ],
  saveEmail: [
    expectForNewUser('wrong_code'),
    withNewUser(async ({ call, pin }, { readCode }) => {
      const email = createEmail();
      await call(routes.requestEmailCode, { email, pin });
      return { email, code: await readCode(email) };
    }),
  ],
  removeEmail: [ANY_USER, ({ owner }) => [owner]],
  getVerification: [ANY_USER, ({ owner }) => [owner]],
  verifyIdentity: [
    refuseOthers('identity_mismatch'),
    withNewUser(({ bvn, nin, dateOfBirth }) => ({ bvn, nin, dateOfBirth })),
  ],

  'report: user': [
    ANY_USER,
    ({ member, overdue }) => [member, getReport('user', overdue.owner.id)],
  ],
  'report: shop': [ANY_USER, ({ member, overdue }) => [member, getReport('shop', overdue.shop.id)]],
  'report: message': [
    { ...refuseOthers('not_found'), counterparty: 'invalid_input' },
    ({ member, message }) => [member, getReport('message', message.id)],
  ],

  listNotices: [ANY_USER, ({ owner }) => [owner, PAGE]],
  countUnreadNotices: [ANY_USER, ({ owner }) => [owner]],
  markNoticesRead: [
    ANY_USER,
    async ({ owner }) => [owner, { upToId: (await owner.call(routes.listNotices)).items[0].id }],
  ],
};
