import { accountRoutes as routes } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { changePhone, removeEmail, saveEmail, sendCodeToNewAddress } from './addresses';
import { dropOldCodes } from './codes';
import { eraseProfile, presentUser, readUser } from './me';
import { setPin } from './pin';
import { closeWithSession, dropExpiredSessions, endEverySession, signOut } from './sessions';
import { sendSignInCode, signIn, unlockWithPin } from './sign-in';

export const accountsArea: Area = {
  endpoints: [
    endpoint(routes.requestCode, (ctx, { input, request }) =>
      sendSignInCode(ctx, input.phone, request.ip),
    ),
    endpoint(routes.verifyCode, (ctx, { input }) => signIn(ctx, input)),
    endpoint(routes.unlock, (ctx, call) => unlockWithPin(ctx, call, call.input.pin)),
    endpoint(routes.signOut, (ctx, { sessionId }) => signOut(ctx, sessionId)),
    endpoint(routes.getMe, async (ctx, { userId }) =>
      presentUser(ctx, await readUser(ctx, userId)),
    ),
    endpoint(routes.setPin, (ctx, call) =>
      setPin(ctx, call, call.input.pin, call.input.currentPin),
    ),
    endpoint(routes.requestPhoneCode, (ctx, { userId, input }) =>
      sendCodeToNewAddress(ctx, userId, { channel: 'sms', to: input.phone, pin: input.pin }),
    ),
    endpoint(routes.changePhone, async (ctx, call) =>
      presentUser(ctx, await changePhone(ctx, call, call.input.phone, call.input.code)),
    ),
    endpoint(routes.requestEmailCode, (ctx, { userId, input }) =>
      sendCodeToNewAddress(ctx, userId, { channel: 'email', to: input.email, pin: input.pin }),
    ),
    endpoint(routes.saveEmail, async (ctx, { userId, input }) =>
      presentUser(ctx, await saveEmail(ctx, userId, input.email, input.code)),
    ),
    endpoint(routes.removeEmail, async (ctx, { userId }) =>
      presentUser(ctx, await removeEmail(ctx, userId)),
    ),
  ],
  sweeps: [dropOldCodes, dropExpiredSessions],
  createSocketHandler: (ctx) => (socket) => closeWithSession(ctx, socket),
  async forgetUser(tx, userId) {
    await eraseProfile(tx, userId);
    await endEverySession(tx, userId, 'deletion');
  },
};
