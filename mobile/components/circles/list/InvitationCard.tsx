import { dueDateOf, formatNaira, potKoboOf, type CircleSummary } from '@zagaye/contract';
import { Button, Card, Row, Stack, Text } from '@/components/ui';
import { useLeaveCircle } from '@/hooks/circles';
import { dateWords, scheduleWords } from '@/utils/circles/words';
import { CircleTitle } from './CircleTitle';

interface InvitationCardProps {
  circle: CircleSummary;
  today: string;
  /** Opens the terms, which is the only place to accept. */
  onOpen: () => void;
}

export function InvitationCard({ circle, today, onOpen }: InvitationCardProps) {
  const { leave, leaving } = useLeaveCircle(circle, false);
  return (
    <Card label={`Invitation to ${circle.name}`}>
      <Stack gap="md">
        <CircleTitle name={circle.name} subtitle={`From ${circle.organiserName}`} />
        <Text variant="subhead">
          Pay <Text weight="semibold">{formatNaira(circle.amountKobo)}</Text>{' '}
          {scheduleWords(circle, today)}. You collect{' '}
          <Text weight="semibold">{formatNaira(potKoboOf(circle))}</Text> on{' '}
          {dateWords(dueDateOf(circle, circle.me.position), today)}.
        </Text>
        <Row gap="md">
          <Stack fill>
            <Button small variant="secondary" label="Decline" busy={leaving} onPress={leave} />
          </Stack>
          <Stack fill>
            <Button small label="See terms" onPress={onOpen} />
          </Stack>
        </Row>
      </Stack>
    </Card>
  );
}
