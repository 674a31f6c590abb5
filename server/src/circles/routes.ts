import { routes } from '@zagaye/contract';
import { completePotOpenings } from '../ledger/pots';
import type { PayingArea } from '../payments/purpose';
import { sendCsv } from '../platform/csv';
import { endpoint } from '../platform/endpoint';
import { auditCircles } from './audit';
import { cancelCircle } from './cancel';
import { contribution } from './contribution';
import { deletionBlockers, forgetUser } from './deletion';
import { readCircle, readCircleOnLeaving } from './grid';
import { acceptInvitation, leaveCircle } from './invitations';
import { listCircles } from './list';
import { potPayout, potRefund, retryShortPots } from './pot';
import { readRoundRecord } from './records';
import { releaseEarly, releaseOverdueRounds } from './release';
import { remindMember, sendReminders } from './reminders';
import { circleStatement } from './statement';
import { createCircle, updateCircle } from './terms';

export const circlesArea: PayingArea = {
  endpoints: [
    endpoint(routes.listCircles, (ctx, { userId, input }) => listCircles(ctx, userId, input)),
    endpoint(routes.getCircle, (ctx, { userId, input }) => readCircle(ctx, userId, input.id)),
    endpoint(routes.getCircleRound, (ctx, { userId, input }) =>
      readRoundRecord(ctx, userId, input.id, input.round),
    ),
    endpoint(routes.exportCircle, async (ctx, { userId, input, response }) =>
      sendCsv(response, 'circle-statement.csv', await circleStatement(ctx, userId, input.id)),
    ),
    endpoint(routes.createCircle, async (ctx, { userId, input }) =>
      readCircle(ctx, userId, await createCircle(ctx, userId, input)),
    ),
    endpoint(routes.updateCircle, async (ctx, { userId, input: { id, ...changes } }) => {
      await updateCircle(ctx, userId, id, changes);
      return readCircle(ctx, userId, id);
    }),
    endpoint(routes.acceptCircle, async (ctx, { userId, input }) => {
      await acceptInvitation(ctx, userId, input.id, input.termsVersion);
      return readCircle(ctx, userId, input.id);
    }),
    endpoint(routes.declineCircle, async (ctx, { userId, input }) => {
      await leaveCircle(ctx, userId, input.id);
      return readCircleOnLeaving(ctx, input.id);
    }),
    endpoint(routes.cancelCircle, async (ctx, { userId, input }) => {
      await cancelCircle(ctx, userId, input.id);
      return readCircle(ctx, userId, input.id);
    }),
    endpoint(routes.releaseRound, async (ctx, { userId, input: { id, round, pin } }) => {
      await releaseEarly(ctx, userId, { circleId: id, round }, pin);
      return readCircle(ctx, userId, id);
    }),
    endpoint(routes.remindMember, (ctx, { userId, input }) =>
      remindMember(ctx, userId, input.id, input.userId),
    ),
  ],
  purposes: [contribution, potPayout, potRefund],
  sweeps: [completePotOpenings, releaseOverdueRounds, retryShortPots, sendReminders],
  audit: auditCircles,
  deletionBlockers,
  forgetUser,
};
