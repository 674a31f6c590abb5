import {
  canReleaseEarly,
  debtsOf,
  formatNaira,
  paidCountOf,
  potKoboOf,
  standingOf,
} from '@zagaye/contract';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '@/components/shell';
import { Card, Icon, IconDisc, Row, Stack, Text } from '@/components/ui';
import { useTightFit } from '@/hooks/circles';
import { useStyles, type Theme } from '@/theme';
import { memberAt, nameAt, roundAt, type CircleView } from '@/utils/circles/view';
import { turnWords } from '@/utils/circles/words';
import { Progress } from './Progress';
import type { OpenSheet } from './sheets/subject';

function describeMyTurn(view: CircleView) {
  const { circle, me, today } = view;
  const { release, payout, paidOutKobo } = roundAt(view, me.position);
  if (payout === 'delayed') return 'Your payout is delayed';
  if (payout === 'sending') return 'Your payout is on its way';
  if (!release) return turnWords(circle, me.position, today);
  const owedToMeKobo = standingOf(circle, me.position, today).owedBy.length * circle.amountKobo;
  return owedToMeKobo > 0
    ? `You are owed ${formatNaira(owedToMeKobo)}`
    : `You collected ${formatNaira(paidOutKobo)}`;
}

interface TurnCardProps {
  view: CircleView;
  onOpen: OpenSheet;
}

function RunningCard({ view, onOpen }: TurnCardProps) {
  const styles = useStyles(createStyles);
  const { narrow } = useTightFit();
  const { circle, me, today } = view;
  const round = circle.currentRound;
  const paidCount = paidCountOf(roundAt(view, round));
  const releasable =
    circle.organiserId === me.userId && canReleaseEarly(circle, roundAt(view, round), today);
  return (
    <Card onPress={() => onOpen({ sheet: 'round', round })} style={styles.card}>
      <Row gap="md">
        <PersonAvatar person={memberAt(view, round)} />
        <Stack fill>
          <Text variant="overline" tone="secondary">
            Round {round} of {circle.memberCount}
          </Text>
          <Text variant={narrow ? 'headline' : 'title'} weight="bold">
            {`${nameAt(view, round)} ${round === me.position ? 'collect' : 'collects'} ${formatNaira(potKoboOf(circle))}`}
          </Text>
        </Stack>
      </Row>
      <Progress
        value={paidCount}
        total={circle.memberCount}
        verb="paid"
        detail={
          narrow || paidCount === 0 ? undefined : `${formatNaira(paidCount * circle.amountKobo)} in`
        }
        aside={describeMyTurn(view)}
      />
      {releasable && (
        <Text variant="footnote" weight="semibold" tone="accent">
          See who is late, or release early
        </Text>
      )}
    </Card>
  );
}

function FinishedCard({ view, onOpen }: TurnCardProps) {
  const { narrow } = useTightFit();
  const owedKobo = debtsOf(view.circle, view.today).length * view.circle.amountKobo;
  return (
    <Card onPress={owedKobo > 0 ? () => onOpen({ sheet: 'debts' }) : undefined}>
      <Row gap="md">
        <IconDisc icon={owedKobo ? 'alert' : 'checkmark-done'} tone={owedKobo ? 'late' : 'paid'} />
        <Stack fill>
          <Text variant="overline" tone="secondary">
            Finished
          </Text>
          <Text variant={narrow ? 'headline' : 'title'} weight="bold">
            {owedKobo ? `${formatNaira(owedKobo)} still owed` : 'Everyone is level'}
          </Text>
          <Text variant="footnote" tone="secondary">
            {describeMyTurn(view)}
          </Text>
        </Stack>
        {owedKobo > 0 && <Icon name="chevron-forward" size="sm" tone="secondary" />}
      </Row>
    </Card>
  );
}

function CancelledCard({ view }: TurnCardProps) {
  const waiting = view.circle.rounds.some(({ states, marks }) =>
    marks.some(
      (mark, index) => mark === 'processing' || (states[index] === 'paid' && mark !== 'refunded'),
    ),
  );
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon="arrow-undo-outline" />
        <Stack fill>
          <Text variant="title">Cancelled</Text>
          <Text variant="footnote" tone="secondary">
            {waiting ? 'Refunds are on their way.' : 'Every contribution went back to its payer.'}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** Whose turn it is, how many have paid and when I collect; or how the circle ended. */
export function TurnCard(props: TurnCardProps) {
  const { state } = props.view.circle;
  if (state === 'cancelled') return <CancelledCard {...props} />;
  return state === 'finished' ? <FinishedCard {...props} /> : <RunningCard {...props} />;
}

const createStyles = ({ spacing }: Theme) => StyleSheet.create({ card: { padding: spacing.md } });
