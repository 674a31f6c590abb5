import { formatNaira, type Debt } from '@zagaye/contract';
import { PersonAvatar } from '@/components/shell';
import { ListRow, SectionLabel, Stack, Text } from '@/components/ui';
import { memberWithId, nameAt, roundAt } from '@/utils/circles/view';
import { latenessWords } from '@/utils/circles/words';
import type { CircleSheetProps } from './subject';

interface DebtRowsProps extends Pick<CircleSheetProps, 'view' | 'onOpen'> {
  /** The heading, which the total follows. */
  label: string;
  debts: Debt[];
  /** Which end of each debt its row names. */
  show: 'debtor' | 'creditor';
}

export function DebtRows({ view, label, debts, show, onOpen }: DebtRowsProps) {
  if (debts.length === 0) return null;
  return (
    <Stack>
      <SectionLabel label={`${label} · ${formatNaira(debts.length * view.circle.amountKobo)}`} />
      {debts.map(({ round, debtorId, creditorId, amountKobo }) => {
        const debtor = memberWithId(view, debtorId);
        const toPot = show === 'creditor' && (creditorId === null || creditorId === debtorId);
        const person = show === 'creditor' && creditorId ? memberWithId(view, creditorId) : debtor;
        return (
          <ListRow
            key={`${round}:${debtorId}`}
            title={toPot ? 'The pot' : nameAt(view, person.position)}
            subtitle={`Round ${round} · ${latenessWords(roundAt(view, round).dueDate, view.today)}`}
            subtitleLines={2}
            leading={<PersonAvatar person={person} />}
            trailing={
              <Text variant="headline" tone="late">
                {formatNaira(amountKobo)}
              </Text>
            }
            onPress={() => onOpen({ sheet: 'cell', round, position: debtor.position })}
          />
        );
      })}
    </Stack>
  );
}
