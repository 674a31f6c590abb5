import { routes } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { auditBooks } from './audit';
import { correction } from './correction';
import { keepLegalNameOnly, moneyLeftBehind } from './deletion';
import { listPayments, readPayment } from './history';
import { bookMovement, charge, funding } from './movements';
import { pay } from './pay';
import { presentPayment } from './present';
import type { Purpose } from './purpose';
import { type AnyPayable, quote } from './quote';
import { sendDueLegs } from './recovery';
import { refill } from './refill';
import { bookStatement, retryUnbookedLines } from './statement';
import { presentWallet } from './wallet';

export function paymentsArea(purposes: Purpose[]): Area {
  const byName = new Map(
    [funding, charge, correction, refill, ...purposes].map((purpose) => [purpose.name, purpose]),
  );
  const purposeNamed = (name: string) => {
    const purpose = byName.get(name);
    if (!purpose) throw new Error(`No area handles the purpose ${name}`);
    return purpose;
  };
  // The contract lets clients name only payable purposes.
  const payable = (name: string) => purposeNamed(name) as AnyPayable;

  return {
    endpoints: [
      endpoint(routes.getWallet, (ctx, { userId }) => presentWallet(ctx, userId)),
      endpoint(routes.quotePayment, (ctx, { userId, input }) =>
        quote(ctx, payable(input.purpose), { ...input, payerId: userId }),
      ),
      endpoint(routes.pay, async (ctx, { userId, input }) =>
        presentPayment(await pay(ctx, payable(input.purpose), { ...input, payerId: userId })),
      ),
      endpoint(routes.listPayments, (ctx, { userId, input }) => listPayments(ctx, userId, input)),
      endpoint(routes.getPayment, (ctx, { userId, input }) => readPayment(ctx, userId, input.id)),
    ],
    sweeps: [
      sendDueLegs(purposeNamed),
      bookStatement(purposeNamed),
      retryUnbookedLines(purposeNamed),
    ],
    async onPartnerEvent(ctx, event) {
      if (event.type !== 'account' && event.type !== 'identity')
        await bookMovement(ctx, purposeNamed, event);
    },
    audit: auditBooks,
    deletionBlockers: moneyLeftBehind,
    forgetUser: keepLegalNameOnly,
  };
}
