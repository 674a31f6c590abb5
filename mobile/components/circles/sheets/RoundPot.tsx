import { formatNaira, paidCountOf, potKoboOf, type CirclePayout } from '@zagaye/contract';
import { Card, DetailRow, Divider } from '@/components/ui';
import { memberAt, nameAt, roundAt, type CircleView } from '@/utils/circles/view';
import { momentWords } from '@/utils/circles/words';

const PAYOUT_WORDS = {
  sending: 'On its way',
  delayed: 'Delayed by the bank',
  reversed: 'Reversed by the bank',
};

interface RoundPotProps {
  view: CircleView;
  round: number;
  /** Each payment out of the pot, once they have loaded. */
  payouts?: CirclePayout[];
}

/** What went into a round's pot and what came out. */
export function RoundPot({ view, round, payouts = [] }: RoundPotProps) {
  const { circle } = view;
  const column = roundAt(view, round);
  const paidInKobo = paidCountOf(column) * circle.amountKobo;
  const owedKobo = potKoboOf(circle) - Math.max(paidInKobo, column.paidOutKobo);
  const sent = payouts.filter(({ kind }) => kind === 'payout');

  return (
    <Card>
      <DetailRow label="Collector" value={memberAt(view, round).displayName} />
      {column.release ? (
        <DetailRow label="Paid out" value={formatNaira(column.paidOutKobo)} />
      ) : (
        <>
          <DetailRow label="Full pot" value={formatNaira(potKoboOf(circle))} />
          <DetailRow label="Paid in" value={formatNaira(paidInKobo)} />
        </>
      )}
      {column.release && owedKobo > 0 && (
        <DetailRow
          label={`Still owed to ${nameAt(view, round, 'you')}`}
          value={formatNaira(owedKobo)}
          tone="late"
        />
      )}
      {sent.length > 0 && <Divider />}
      {sent.map(({ paymentId, state, at, amountKobo }) => (
        <DetailRow
          key={paymentId}
          label={state === 'paid' ? `Sent ${momentWords(at)}` : PAYOUT_WORDS[state]}
          value={formatNaira(amountKobo)}
          tone={state === 'delayed' ? 'due' : 'secondary'}
        />
      ))}
    </Card>
  );
}
