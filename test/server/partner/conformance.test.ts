import { useStandIns } from '../../support/server/stand-ins';
import { describeConformance } from './conformance';

const standIns = useStandIns();

describeConformance(() => {
  const { partner, identity, webhooks, post } = standIns();
  return {
    partner,
    identity,
    webhooks,
    outsideAccount: { bankCode: '058', accountNumber: '0123456789' },
    missingAccount: { bankCode: '058', accountNumber: '0123456000' },
    addPerson: (legalName, dateOfBirth) => post('/identities', { legalName, dateOfBirth }),
    payIn: (accountNumber, amountKobo, feeKobo) =>
      post('/bank/inflow', { accountNumber, amountKobo, feeKobo }),
    charge: (accountNumber, amountKobo) => post('/bank/charge', { accountNumber, amountKobo }),
    faultNextTransfer: (fault) => post('/bank/faults', { next: [fault] }),
    faultNextOpening: (fault) => post('/bank/openings', { next: [fault] }),
    faultNextCheck: (fault) => post('/identities/faults', { next: [fault] }),
    setDown: (down) => post('/bank/down', { down }),
    finishPending: () => post('/clock', { advanceSeconds: 60 }),
  };
});
