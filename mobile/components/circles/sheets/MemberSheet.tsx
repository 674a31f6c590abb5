import { formatNaira, standingOf } from '@zagaye/contract';
import { Sheet } from '@/components/shared';
import { Card, DetailRow } from '@/components/ui';
import { memberAt, nameAt, roundAt } from '@/utils/circles/view';
import { dateWords } from '@/utils/circles/words';
import { counted } from '@/utils/words';
import { PayContribution } from '../PayContribution';
import { DebtRows } from './DebtRows';
import { RemindButton } from './RemindButton';
import type { CircleSheetProps } from './subject';

export function MemberSheet({
  view,
  position,
  onOpen,
  onClose,
}: CircleSheetProps & { position: number }) {
  const { circle, me, today } = view;
  const member = memberAt(view, position);
  const turn = roundAt(view, position);
  const { paidInKobo, collectedKobo, timesOnTime, timesCounted, owes, owedBy } = standingOf(
    circle,
    position,
    today,
  );
  const role = member.userId === circle.organiserId ? 'Organiser · ' : '';
  const arrearsAction =
    member === me ? (
      <PayContribution view={view} onLeave={onClose} />
    ) : (
      <RemindButton member={member} name={nameAt(view, position)} />
    );

  return (
    <Sheet
      visible
      title={member.displayName}
      subtitle={`${role}Turn ${position} of ${circle.memberCount} · ${dateWords(turn.dueDate, today)}`}
      footer={owes.length > 0 && arrearsAction}
      onClose={onClose}
    >
      <Card>
        <DetailRow label="Paid in" value={formatNaira(paidInKobo)} />
        <DetailRow label="Collected" value={formatNaira(collectedKobo)} />
        {timesCounted > 0 && (
          <DetailRow label="On time" value={`${timesOnTime} of ${counted(timesCounted, 'time')}`} />
        )}
        {owes.length === 0 && <DetailRow label="Arrears" value="None" tone="paid" />}
      </Card>
      <DebtRows view={view} label="Owes" debts={owes} show="creditor" onOpen={onOpen} />
      <DebtRows view={view} label="Is owed by" debts={owedBy} show="debtor" onOpen={onOpen} />
    </Sheet>
  );
}
