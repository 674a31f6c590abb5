import { debtsOf, formatNaira } from '@zagaye/contract';
import { Sheet } from '@/components/shared';
import { PersonAvatar } from '@/components/shell';
import { EmptyState, ListRow, Stack, Text } from '@/components/ui';
import { nameAt } from '@/utils/circles/view';
import type { CircleSheetProps } from './subject';

export function DebtsSheet({ view, onOpen, onClose }: CircleSheetProps) {
  const { circle, me, today } = view;
  const debts = debtsOf(circle, today);

  return (
    <Sheet visible title="Who owes whom" onClose={onClose}>
      {debts.length === 0 && (
        <EmptyState icon="checkmark-done-outline" tone="paid" title="Nobody is late" />
      )}
      <Stack>
        {circle.members.map((member) => {
          const creditors = debts
            .filter(({ debtorId }) => debtorId === member.userId)
            .map(({ round, creditorId }) =>
              creditorId && creditorId !== member.userId ? nameAt(view, round, 'you') : 'the pot',
            );
          return (
            creditors.length > 0 && (
              <ListRow
                key={member.userId}
                title={member === me ? 'You' : member.displayName}
                subtitle={`To ${[...new Set(creditors)].join(', ')}`}
                subtitleLines={2}
                leading={<PersonAvatar person={member} />}
                trailing={
                  <Text variant="headline" tone="late">
                    {formatNaira(creditors.length * circle.amountKobo)}
                  </Text>
                }
                chevron
                onPress={() => onOpen({ sheet: 'member', position: member.position })}
              />
            )
          );
        })}
      </Stack>
    </Sheet>
  );
}
