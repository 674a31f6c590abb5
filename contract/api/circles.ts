import { z } from 'zod';
import { CIRCLE_LIMITS } from '../rules/circles/terms';
import {
  amountBetween,
  byId,
  day,
  id,
  instant,
  kobo,
  name,
  pageOf,
  PageQuery,
  Person,
  pin,
} from './fields';
import type { Routes } from './route';

const CellState = z.enum(['paid', 'due', 'late']);
export type CellState = z.infer<typeof CellState>;

/** What the grid shows on top of a cell's state. */
const CellMark = z.enum(['processing', 'paid_late', 'refunded']);
export type CellMark = z.infer<typeof CellMark>;

const Frequency = z.enum(['weekly', 'monthly'], 'Choose weekly or monthly');

const CircleMember = Person.omit({ id: true })
  .extend({ circleId: id, userId: id, position: z.int(), accepted: z.boolean() })
  .meta({ id: 'CircleMember' });
export type CircleMember = z.infer<typeof CircleMember>;

const CircleRound = z
  .object({
    round: z.int(),
    dueDate: z.iso.date(),
    collectorId: id,
    paidOutKobo: kobo,
    release: z
      .enum(['full', 'early', 'automatic'])
      .nullable()
      .describe('Why the pot was released: all paid, by the organiser, or by the deadline.'),
    payout: z
      .enum(['sending', 'delayed'])
      .nullable()
      .describe('Set while money is on its way out of the pot.'),
    states: z.array(CellState).describe('One for each member, by position.'),
    marks: z.array(CellMark.nullable()).describe('One for each member, by position.'),
  })
  .meta({ id: 'CircleRound' });
export type CircleRound = z.infer<typeof CircleRound>;

const CircleHead = z.object({
  id,
  organiserId: id,
  conversationId: id,
  name: z.string(),
  amountKobo: kobo,
  frequency: Frequency,
  startDate: day,
  state: z.enum(['forming', 'running', 'finished', 'cancelled']),
  currentRound: z.int().describe('The first round not yet released, or else the last.'),
  memberCount: z.int(),
  termsVersion: z.int(),
  version: z.int().describe('Goes up by one with each circle:update.'),
});

export const Circle = CircleHead.extend({
  members: z.array(CircleMember),
  rounds: z.array(CircleRound),
  asOf: instant,
}).meta({ id: 'Circle' });
export type Circle = z.infer<typeof Circle>;

const RoundTally = z.object({
  paidCount: z.int(),
  waitingFor: z.string().nullable().describe('A name, once only one member has not paid.'),
});
export type RoundTally = z.infer<typeof RoundTally>;

export const CircleSummary = CircleHead.extend({
  organiserName: z.string(),
  collectorName: z.string(),
  acceptedCount: z.int(),
  tally: RoundTally.describe('Of the current round.'),
  me: z.object({
    position: z.int(),
    accepted: z.boolean(),
    unpaidRound: z.int().nullable().describe('My oldest unpaid round.'),
    processing: z.boolean().describe('Whether my payment for that round is in flight.'),
  }),
}).meta({ id: 'CircleSummary' });
export type CircleSummary = z.infer<typeof CircleSummary>;

const Contribution = z
  .object({
    circleId: id,
    round: z.int(),
    userId: id,
    paymentId: id.nullable(),
    state: CellState,
    mark: CellMark.nullable(),
    paidAt: instant.nullable(),
    reference: z.string().nullable().describe("The reference on the payer's receipt."),
  })
  .meta({ id: 'Contribution' });
export type Contribution = z.infer<typeof Contribution>;

const CirclePayout = z
  .object({
    paymentId: id,
    round: z.int(),
    userId: id,
    kind: z.enum(['payout', 'refund']),
    amountKobo: kobo,
    state: z.enum(['sending', 'delayed', 'paid', 'reversed']),
    at: instant,
    reference: z.string(),
  })
  .meta({ id: 'CirclePayout' });
export type CirclePayout = z.infer<typeof CirclePayout>;

export const RoundRecord = z
  .object({
    releasedAt: instant.nullable(),
    contributions: z.array(Contribution),
    payouts: z.array(CirclePayout),
  })
  .meta({ id: 'RoundRecord' });
export type RoundRecord = z.infer<typeof RoundRecord>;

const { minMembers, maxMembers, minKobo, maxKobo } = CIRCLE_LIMITS;
const circleSize = `A circle has ${minMembers} to ${maxMembers} members, counting you`;

export const CircleDraft = z.object({
  name,
  amountKobo: amountBetween('A contribution', minKobo, maxKobo),
  frequency: Frequency,
  startDate: day,
  memberIds: z
    .array(id)
    .min(minMembers, circleSize)
    .max(maxMembers, circleSize)
    .refine((ids) => new Set(ids).size === ids.length, 'A member can have only one turn')
    .describe('In payout order, the organiser included.'),
});
export type CircleDraft = z.infer<typeof CircleDraft>;

export const START_DATE_PASSED = 'The start date must be today or later';

const byRound = byId.extend({ round: z.coerce.number<number>().int().min(1).max(maxMembers) });

export const circleRoutes = {
  listCircles: {
    method: 'GET',
    path: '/circles',
    summary: 'List my circles and invitations: open ones first, then the newest',
    input: PageQuery,
    reply: pageOf(CircleSummary),
  },
  createCircle: {
    method: 'POST',
    path: '/circles',
    summary: 'Start a circle and invite its members; a repeated clientId returns the first',
    input: CircleDraft.extend({ clientId: id.optional() }),
    reply: Circle,
  },
  getCircle: {
    method: 'GET',
    path: '/circles/:id',
    summary: 'Read a circle and its grid',
    params: byId,
    reply: Circle,
  },
  updateCircle: {
    method: 'PATCH',
    path: '/circles/:id',
    summary: 'Change a circle that is forming',
    params: byId,
    input: CircleDraft.partial(),
    reply: Circle,
  },
  acceptCircle: {
    method: 'POST',
    path: '/circles/:id/accept',
    summary: 'Accept the terms that I saw',
    params: byId,
    input: z.object({ termsVersion: z.int() }),
    reply: Circle,
  },
  declineCircle: {
    method: 'POST',
    path: '/circles/:id/decline',
    summary: 'Decline or leave a circle that is forming',
    params: byId,
    reply: Circle,
  },
  cancelCircle: {
    method: 'POST',
    path: '/circles/:id/cancel',
    summary: 'Cancel before the first release, and refund every contribution',
    params: byId,
    reply: Circle,
  },
  getCircleRound: {
    method: 'GET',
    path: '/circles/:id/rounds/:round',
    summary: "Read the times and references of a round's payments",
    params: byRound,
    reply: RoundRecord,
  },
  releaseRound: {
    method: 'POST',
    path: '/circles/:id/rounds/:round/release',
    summary: 'Release the current round without its late members',
    params: byRound,
    input: z.object({ pin }),
    reply: Circle,
  },
  remindMember: {
    method: 'POST',
    path: '/circles/:id/members/:userId/remind',
    summary: 'Remind a late member, once a day',
    params: byId.extend({ userId: id }),
  },
  exportCircle: {
    method: 'GET',
    path: '/circles/:id/statement.csv',
    summary: "Download a circle's statement",
    params: byId,
    produces: 'text/csv',
  },
} as const satisfies Routes;

/** Without a cell, or at a gap in the versions, fetch the circle again. */
export interface CircleUpdate {
  circleId: string;
  version: number;
  cell?: Pick<Contribution, 'round' | 'userId' | 'state'> & { mark?: CellMark };
  /** Of the cell's round, when it has changed. */
  tally?: RoundTally;
}

export interface CircleEvents {
  'circle:update': (update: CircleUpdate) => void;
}
