import { profileRoutes as routes } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { deleteAccount, deletionBlockers } from './deletion';
import { editProfile } from './edit';
import { resetPin, sendResetCode } from './pin-reset';
import { dropExpiredReports, fileReport } from './reports';
import { applyLateVerdict } from './verdicts';
import { followPendingChecks, readVerification, verifyIdentity } from './verification';

/** Deleting an account asks every other area, so they are handed in. */
export const profileArea = (areas: Area[]): Area => ({
  endpoints: [
    endpoint(routes.updateMe, (ctx, { userId, input }) => editProfile(ctx, userId, input)),
    endpoint(routes.getVerification, (ctx, { userId }) => readVerification(ctx, userId)),
    endpoint(routes.verifyIdentity, (ctx, { userId, input }) => verifyIdentity(ctx, userId, input)),
    endpoint(routes.requestPinReset, (ctx, { userId }) => sendResetCode(ctx, userId)),
    endpoint(routes.resetPin, (ctx, call) => resetPin(ctx, call, call.input)),
    endpoint(routes.getDeletionBlockers, async (ctx, { userId }) => ({
      reasons: await deletionBlockers(ctx, areas, userId),
    })),
    endpoint(routes.deleteMe, (ctx, { userId, input }) =>
      deleteAccount(ctx, areas, userId, input.pin),
    ),
    endpoint(routes.report, (ctx, { userId, input }) => fileReport(ctx, userId, input)),
  ],
  sweeps: [followPendingChecks, dropExpiredReports],
  async onPartnerEvent(ctx, event) {
    if (event.type === 'identity') await applyLateVerdict(ctx, event.reference, event.verdict);
  },
});
