import { formatNaira } from '@zagaye/contract';
import { PinSheet } from '@/components/profile';
import { Card, DetailRow, Text, useToast } from '@/components/ui';
import { useReleaseRoundMutation } from '@/store/circles';
import { nameAt, splitByPaid } from '@/utils/circles/view';
import type { CircleSheetProps } from './subject';

export function ReleaseSheet({ view, round, onClose }: CircleSheetProps & { round: number }) {
  const { id, amountKobo } = view.circle;
  const toast = useToast();
  const [release] = useReleaseRoundMutation();
  const { paid, unpaid } = splitByPaid(view, round);
  const collector = nameAt(view, round, 'you');

  async function submitPin(pin: string) {
    await release({ id, round, pin }).unwrap();
    toast.success(`Round ${round} is released`);
    onClose();
  }

  return (
    <PinSheet visible title={`Release round ${round} early`} onSubmit={submitPin} onClose={onClose}>
      <Card>
        <DetailRow label="Paid out now" value={formatNaira(paid.length * amountKobo)} />
        <DetailRow label="Shortfall" value={formatNaira(unpaid.length * amountKobo)} tone="late" />
        <Text variant="footnote" tone="secondary">
          <Text weight="semibold" tone="text">
            {unpaid.map(({ position }) => nameAt(view, position)).join(', ')}
          </Text>
          {` must still pay, and it goes to ${collector}. Everyone is told.`}
        </Text>
      </Card>
    </PinSheet>
  );
}
