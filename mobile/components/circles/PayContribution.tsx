import {
  creditorOf,
  formatNaira,
  lateDateOf,
  nextUnpaidRound,
  type CircleRound,
} from '@zagaye/contract';
import { Banner, Button, Stack, Text } from '@/components/ui';
import { useAppNavigation, useOnline } from '@/hooks';
import { lookAt, nameAt, type CircleView } from '@/utils/circles/view';
import { dueWords, latenessWords, unbroken, weekdayWords } from '@/utils/circles/words';

/** Returns the amount and round that the button pays, and its deadline or recipient. */
function describePayment(view: CircleView, column: CircleRound, isLate: boolean) {
  const { circle, me, today } = view;
  const { round, dueDate } = column;
  const payment = `${formatNaira(circle.amountKobo)} for round ${round}`;
  if (!isLate) {
    return {
      summary: `${payment}, due ${dueWords(dueDate, today)}`,
      detail: `Late from ${weekdayWords(lateDateOf(dueDate))}`,
    };
  }

  const recipient = creditorOf(circle, column) ? nameAt(view, round, 'your own pot') : 'the pot';
  const unpaidRoundCount = circle.rounds.filter(
    (other) => other.dueDate <= today && other.states[me.position - 1] !== 'paid',
  ).length;
  const total = unbroken(`you owe ${formatNaira(unpaidRoundCount * circle.amountKobo)} in all`);
  return {
    summary: `${payment}, ${latenessWords(dueDate, today)}`,
    detail: unpaidRoundCount > 1 ? `Goes to ${recipient} · ${total}` : `Goes to ${recipient}`,
  };
}

interface PayContributionProps {
  view: CircleView;
  /** Called before Payment Confirm opens, so that a sheet can close. */
  onLeave?: () => void;
}

/** The button for my oldest unpaid round, or the reason that there is nothing to pay. */
export function PayContribution({ view, onLeave }: PayContributionProps) {
  const { circle, me, today } = view;
  const navigation = useAppNavigation();
  const online = useOnline();
  const column = nextUnpaidRound(circle, me.position);
  if (!column) return <Banner tone="paid" message="You have paid every round." />;

  const { round, dueDate } = column;
  const amount = formatNaira(circle.amountKobo);
  const look = lookAt(view, round, me.position);
  if (look === 'processing')
    return (
      <Banner
        icon="hourglass-outline"
        message={`Your ${amount} for round ${round} is with the bank. Don't pay it again.`}
      />
    );
  if (look === 'upcoming')
    return (
      <Banner
        tone="paid"
        title="You are paid up"
        message={`Next: ${amount}, due ${dueWords(dueDate, today)}`}
      />
    );

  const { summary, detail } = describePayment(view, column, look === 'late');

  function openPayment() {
    onLeave?.();
    navigation.navigate('PaymentConfirm', {
      request: { purpose: 'ajo_contribution', recipient: { circleId: circle.id, round } },
    });
  }

  return (
    <>
      <Button label="Pay my contribution" disabled={!online} onPress={openPayment} />
      <Stack accessible>
        <Text
          variant="footnote"
          weight="semibold"
          tone={look === 'late' ? 'late' : 'text'}
          align="center"
        >
          {summary}
        </Text>
        <Text variant="footnote" tone="secondary" align="center">
          {detail}
        </Text>
      </Stack>
    </>
  );
}
