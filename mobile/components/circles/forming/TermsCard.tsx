import { formatNaira, potKoboOf } from '@zagaye/contract';
import { Card, DetailRow, Divider, Stack, Text } from '@/components/ui';
import { memberWithId, roundAt, type CircleView } from '@/utils/circles/view';
import { rateWords } from '@/utils/circles/words';
import { counted } from '@/utils/words';
import { formatDay } from '@/utils/dates';

/** What I pay and when, and what I collect. */
export function TermsCard({ view }: { view: CircleView }) {
  const { circle, me } = view;
  const pot = formatNaira(potKoboOf(circle));
  return (
    <Card>
      <Stack>
        <Text
          variant="overline"
          tone="secondary"
        >{`Your turn: ${me.position} of ${circle.memberCount}`}</Text>
        <Text variant="title">{`You collect ${pot}`}</Text>
        <Text
          variant="subhead"
          tone="secondary"
        >{`on ${formatDay(roundAt(view, me.position).dueDate)}, once all have paid`}</Text>
      </Stack>
      <Divider />
      <DetailRow label="You pay" value={rateWords(circle)} />
      <DetailRow label="First payment" value={formatDay(circle.startDate)} />
      <DetailRow
        label="Last payment"
        value={formatDay(roundAt(view, circle.memberCount).dueDate)}
      />
      <DetailRow label={`In all, over ${counted(circle.memberCount, 'round')}`} value={pot} />
      <DetailRow label="Organiser" value={memberWithId(view, circle.organiserId).displayName} />
    </Card>
  );
}
