import {
  creditorOf,
  formatNaira,
  lateDateOf,
  nextUnpaidRound,
  type CircleRound,
} from '@zagaye/contract';
import { Banner, Button, Text } from '@/components/ui';
import { useAppNavigation, useOnline } from '@/hooks';
import { useTightFit } from '@/hooks/circles';
import { lookAt, nameAt, type CircleView } from '@/utils/circles/view';
import { dueWords, latenessWords, unbroken, weekdayWords } from '@/utils/circles/words';

/** What the button pays, and then its deadline or who receives it. */
function owedPhrases(view: CircleView, column: CircleRound, late: boolean) {
  const { circle, me, today } = view;
  const { round, dueDate } = column;
  const owed = `${formatNaira(circle.amountKobo)} for round ${round}`;
  if (!late) {
    return [
      `${owed}, due ${dueWords(dueDate, today)}`,
      `late from ${weekdayWords(lateDateOf(dueDate))}`,
    ];
  }

  const receiver = creditorOf(circle, column) ? nameAt(view, round, 'you') : 'the pot';
  const roundsOwed = circle.rounds.filter(
    (other) => other.dueDate <= today && other.states[me.position - 1] !== 'paid',
  ).length;
  const inAll =
    roundsOwed > 1
      ? ` · ${unbroken(`you owe ${formatNaira(roundsOwed * circle.amountKobo)} in all`)}`
      : '';
  return [`${owed}, ${latenessWords(dueDate, today)}`, `goes to ${receiver}${inAll}`];
}

const ONE_LINE_CHARACTERS = 54;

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
  const { narrow } = useTightFit();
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

  const phrases = owedPhrases(view, column, look === 'late');

  function pay() {
    onLeave?.();
    navigation.navigate('PaymentConfirm', {
      request: { purpose: 'ajo_contribution', recipient: { circleId: circle.id, round } },
    });
  }

  return (
    <>
      <Button label="Pay my contribution" disabled={!online} onPress={pay} />
      <Text variant="footnote" tone={look === 'late' ? 'late' : 'secondary'} align="center">
        {phrases.join(narrow || phrases.join('').length > ONE_LINE_CHARACTERS ? '\n' : ' · ')}
      </Text>
    </>
  );
}
