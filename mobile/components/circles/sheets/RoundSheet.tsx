import {
  autoReleaseDateOf,
  canReleaseEarly,
  lateDateOf,
  type CircleMember,
  type RoundRecord,
} from '@zagaye/contract';
import { Sheet } from '@/components/shared';
import { PersonAvatar } from '@/components/shell';
import { Button, IconButton, ListRow, Row, SectionLabel, Stack } from '@/components/ui';
import { useShareCircle } from '@/hooks/circles';
import { useGetCircleRoundQuery } from '@/store/circles';
import {
  lookAt,
  memberWithId,
  nameAt,
  roundAt,
  splitByPaid,
  type CircleView,
} from '@/utils/circles/view';
import {
  dateWords,
  dueWords,
  latenessWords,
  LOOK_WORDS,
  momentWords,
  unbroken,
  weekdayWords,
} from '@/utils/circles/words';
import { formatDay } from '@/utils/dates';
import { CellTile } from '../grid/CellTile';
import { RecordState } from './RecordState';
import { RemindButton } from './RemindButton';
import { RoundPot } from './RoundPot';
import type { CircleSheetProps } from './subject';

function describeRelease(view: CircleView, round: number, record?: RoundRecord) {
  const { circle, today } = view;
  const column = roundAt(view, round);
  const on = record?.releasedAt ? ` on ${formatDay(record.releasedAt, 'd MMM')}` : '';
  const organiser = nameAt(view, memberWithId(view, circle.organiserId).position, 'you');
  if (column.release === 'early') return `Released early by ${organiser}${on}`;
  if (column.release === 'automatic') return `Released automatically${on}`;
  if (column.release === 'full') return `Released in full${on}`;
  if (circle.state === 'cancelled') return 'The circle was cancelled';
  return canReleaseEarly(circle, column, today)
    ? `Pays out once all pay, or on ${dateWords(autoReleaseDateOf(column.dueDate), today)}`
    : `Late from ${weekdayWords(lateDateOf(column.dueDate))}`;
}

interface RoundSheetProps extends CircleSheetProps {
  round: number;
}

function MemberRow({
  view,
  round,
  member,
  record,
  onOpen,
}: RoundSheetProps & { member: CircleMember; record?: RoundRecord }) {
  const { position } = member;
  const look = lookAt(view, round, position);
  const { dueDate } = roundAt(view, round);
  const paidAt = record?.contributions[position - 1]?.paidAt;
  const remindable = look === 'late' && member !== view.me;

  function words() {
    const collected =
      roundAt(view, position).paidOutKobo > 0 ? ` · ${unbroken('has collected')}` : '';
    if (look === 'late') return latenessWords(dueDate, view.today) + collected;
    if (look === 'due') return `Due ${dueWords(dueDate, view.today)}${collected}`;
    if (!paidAt) return LOOK_WORDS[look];
    return look === 'paid'
      ? momentWords(paidAt)
      : `${momentWords(paidAt)} · ${LOOK_WORDS[look].toLowerCase()}`;
  }

  return (
    <ListRow
      title={member === view.me ? 'You' : member.displayName}
      subtitle={words()}
      subtitleLines={2}
      leading={<PersonAvatar person={member} />}
      trailing={!remindable && <CellTile look={look} />}
      action={remindable && <RemindButton member={member} />}
      onPress={() => onOpen({ sheet: 'cell', round, position })}
    />
  );
}

export function RoundSheet(props: RoundSheetProps) {
  const { view, round, onOpen, onClose } = props;
  const { circle, me, today } = view;
  const column = roundAt(view, round);
  const query = useGetCircleRoundQuery({ id: circle.id, round });
  const record = query.currentData;
  const { shareStanding } = useShareCircle(view);
  const { paid, unpaid } = splitByPaid(view, round);
  const releasable = circle.organiserId === me.userId && canReleaseEarly(circle, column, today);
  const shareAction = {
    icon: 'share-outline',
    label: 'Share as text',
    onPress: () => shareStanding(round),
  } as const;

  const renderSection = (label: string, members: CircleMember[]) =>
    members.length > 0 && (
      <Stack>
        <SectionLabel label={`${label} · ${members.length}`} />
        {members.map((member) => (
          <MemberRow key={member.userId} {...props} member={member} record={record} />
        ))}
      </Stack>
    );

  return (
    <Sheet
      visible
      title={`Round ${round} · ${dateWords(column.dueDate, today)}`}
      subtitle={describeRelease(view, round, record)}
      onClose={onClose}
      footer={
        releasable ? (
          <Row>
            <Stack fill>
              <Button label="Release early" onPress={() => onOpen({ sheet: 'release', round })} />
            </Stack>
            <IconButton {...shareAction} />
          </Row>
        ) : (
          <Button small variant="secondary" {...shareAction} />
        )
      }
    >
      <RoundPot view={view} round={round} payouts={record?.payouts} />
      {renderSection('Not paid', unpaid)}
      {renderSection('Paid', paid)}
      {paid.length > 0 && <RecordState query={query} />}
    </Sheet>
  );
}
