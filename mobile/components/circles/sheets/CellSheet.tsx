import { creditorOf, formatNaira, lateDateOf, nextUnpaidRound } from '@zagaye/contract';
import { Sheet } from '@/components/shared';
import { Banner, Button, Card, DetailRow, Divider, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useGetCircleRoundQuery } from '@/store/circles';
import { lookAt, memberAt, nameAt, roundAt } from '@/utils/circles/view';
import { latenessWords, LOOK_WORDS, weekdayWords } from '@/utils/circles/words';
import { formatDateTime } from '@/utils/dates';
import { formatReference } from '@/utils/payments';
import { CellTile } from '../grid/CellTile';
import { PayContribution } from '../PayContribution';
import { RecordState } from './RecordState';
import { RemindButton } from './RemindButton';
import type { CircleSheetProps } from './subject';

interface CellSheetProps extends CircleSheetProps {
  round: number;
  position: number;
}

export function CellSheet({ view, round, position, onClose }: CellSheetProps) {
  const { circle, me, today } = view;
  const navigation = useAppNavigation();
  const member = memberAt(view, position);
  const column = roundAt(view, round);
  const look = lookAt(view, round, position);
  const owing = look === 'due' || look === 'late';
  const oldestUnpaid = nextUnpaidRound(circle, position)?.round;
  const hasPayment = !owing && look !== 'upcoming';

  const record = useGetCircleRoundQuery({ id: circle.id, round }, { skip: !hasPayment });
  const { paymentId, paidAt, reference } = record.currentData?.contributions[position - 1] ?? {};

  function renderFooter() {
    if (member !== me)
      return look === 'late' && <RemindButton member={member} name={nameAt(view, position)} />;
    if (owing) return <PayContribution view={view} onLeave={onClose} />;
    if (!paymentId) return null;
    const openReceipt = () => {
      onClose();
      navigation.navigate('Receipt', { paymentId });
    };
    return (
      <Button
        variant="secondary"
        icon="receipt-outline"
        label="View receipt"
        onPress={openReceipt}
      />
    );
  }

  return (
    <Sheet
      visible
      title={member.displayName}
      subtitle={`Round ${round} of ${circle.memberCount}`}
      footer={renderFooter()}
      onClose={onClose}
    >
      <Card>
        <Row gap="md">
          <CellTile look={look} />
          <Text variant="headline" tone={look === 'late' ? 'late' : 'text'}>
            {look === 'late' ? latenessWords(column.dueDate, today) : LOOK_WORDS[look]}
          </Text>
        </Row>
        <Divider />
        <DetailRow label="Amount" value={formatNaira(circle.amountKobo)} />
        {circle.state !== 'cancelled' && (
          <DetailRow
            label="For"
            value={owing && !creditorOf(circle, column) ? 'The pot' : nameAt(view, round)}
          />
        )}
        <DetailRow label="Due" value={weekdayWords(column.dueDate)} />
        <DetailRow label="Late from" value={weekdayWords(lateDateOf(column.dueDate))} />
        {paidAt ? <DetailRow label="Paid on" value={formatDateTime(paidAt)} /> : null}
        {reference ? <DetailRow label="Reference" value={formatReference(reference)} /> : null}
      </Card>
      {owing && member === me && oldestUnpaid !== round && (
        <Banner message={`Pay round ${oldestUnpaid} first.`} />
      )}
      {hasPayment && <RecordState query={record} />}
    </Sheet>
  );
}
