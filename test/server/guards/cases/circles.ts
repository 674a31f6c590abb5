import { randomUUID } from 'node:crypto';
import { ANY_USER, MEMBERS_ONLY, ONE_PARTY, PAGE, refuseOthers } from './policies';

export const circleCases = {
  listCircles: [ANY_USER, ({ owner }) => [owner, PAGE]],
  // The organiser must be one of `memberIds`.
  createCircle: [
    { ...refuseOthers('invalid_input'), counterparty: 'ok' },
    ({ owner, member, getCircleTerms }) => [
      owner,
      { ...getCircleTerms([owner, member]), clientId: randomUUID() },
    ],
  ],
  getCircle: [MEMBERS_ONLY, ({ owner, circle }) => [owner, { id: circle.id }]],
  getCircleRound: [MEMBERS_ONLY, ({ owner, circle }) => [owner, { id: circle.id, round: 1 }]],
  exportCircle: [MEMBERS_ONLY, ({ owner, circle }) => [owner, { id: circle.id }]],
  updateCircle: [
    ONE_PARTY,
    async ({ owner, member, createCircle, getCircleTerms }) => [
      owner,
      { id: (await createCircle()).id, ...getCircleTerms([member, owner]) },
    ],
  ],
  acceptCircle: [
    MEMBERS_ONLY,
    async ({ member, createCircle }) => {
      const { id, termsVersion } = await createCircle();
      return [member, { id, termsVersion }];
    },
  ],
  declineCircle: [
    { ...MEMBERS_ONLY, counterparty: 'wrong_state' },
    async ({ member, createCircle }) => [member, { id: (await createCircle()).id }],
  ],
  cancelCircle: [
    ONE_PARTY,
    async ({ owner, createRunningCircle }) => [owner, { id: (await createRunningCircle()).id }],
  ],
  releaseRound: [
    ONE_PARTY,
    ({ overdue }) => [
      overdue.owner,
      { id: overdue.circles[0].id, round: 1, pin: overdue.owner.pin },
      overdue,
    ],
  ],
  remindMember: [
    { ...MEMBERS_ONLY, counterparty: 'invalid_input' },
    ({ overdue }) => [
      overdue.owner,
      { id: overdue.circles[1].id, userId: overdue.member.id },
      overdue,
    ],
  ],
};
