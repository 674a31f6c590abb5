import { CIRCLE_LIMITS, potKoboOf } from '@zagaye/contract';
import { useState, type ReactNode } from 'react';
import { PersonAvatar } from '@/components/shell';
import {
  Banner,
  Button,
  Card,
  ListRow,
  Pill,
  Screen,
  SectionLabel,
  Stack,
  Text,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useShareCircle } from '@/hooks/circles';
import { roundAt, type CircleView } from '@/utils/circles/view';
import { dateWords, dueWords } from '@/utils/circles/words';
import { counted } from '@/utils/words';
import { Progress } from '../Progress';
import { CapWarning } from './CapWarning';
import { CircleRules, TrustWarning } from './CircleRules';
import { InvitationAnswer } from './InvitationAnswer';
import { TermsCard } from './TermsCard';

/** Returns what blocks the start until the organiser edits the circle, if anything. */
function getStartBlocker({ circle, today }: CircleView) {
  if (circle.memberCount < CIRCLE_LIMITS.minMembers)
    return { title: 'Nobody else is in', actionLabel: 'Add members' };
  if (circle.startDate < today)
    return { title: 'Waiting for a new start date', actionLabel: 'Pick a new start date' };
  return undefined;
}

function TurnOrder({ view }: { view: CircleView }) {
  const { circle, me, today } = view;
  return (
    <Stack>
      <SectionLabel label="Turn order" />
      {circle.members.map((member) => (
        <ListRow
          key={member.userId}
          title={member === me ? 'You' : member.displayName}
          subtitle={`Turn ${member.position} · ${dateWords(roundAt(view, member.position).dueDate, today)}`}
          leading={<PersonAvatar person={member} />}
          trailing={
            member.userId === circle.organiserId ? (
              <Pill tone="accent" label="Organiser" />
            ) : (
              <Pill
                tone={member.accepted ? 'paid' : 'neutral'}
                label={member.accepted ? 'Accepted' : 'Invited'}
              />
            )
          }
        />
      ))}
    </Stack>
  );
}

interface FormingCircleProps {
  view: CircleView;
  header: ReactNode;
}

/** The invitation with its terms, and after accepting, who is still to answer. */
export function FormingCircle({ view, header }: FormingCircleProps) {
  const { circle, me, today } = view;
  const navigation = useAppNavigation();
  const { shareInvitation } = useShareCircle(view);
  const [firstSeenVersion] = useState(circle.termsVersion);
  const terms = (
    <>
      <TermsCard view={view} />
      <TrustWarning />
      <CapWarning potKobo={potKoboOf(circle)} />
    </>
  );

  if (!me.accepted) {
    // New terms get a new page, which opens at its top, where it says so.
    return (
      <Screen
        key={circle.termsVersion}
        scroll
        header={header}
        footer={<InvitationAnswer view={view} />}
      >
        {circle.termsVersion !== firstSeenVersion && (
          <Banner message="The terms have changed. Read them again before you accept." />
        )}
        {circle.startDate < today && (
          <Banner message="The start date has passed. The organiser must pick a new one, so these dates will move." />
        )}
        {terms}
        <TurnOrder view={view} />
        <CircleRules />
      </Screen>
    );
  }

  const blocker = getStartBlocker(view);
  const acceptedCount = circle.members.filter((member) => member.accepted).length;
  const edit = () => navigation.navigate('CircleEditor', { circle });
  const footer = blocker ? (
    circle.organiserId === me.userId && <Button label={blocker.actionLabel} onPress={edit} />
  ) : (
    <Button
      variant="tinted"
      icon="link-outline"
      label="Share invitation link"
      onPress={shareInvitation}
    />
  );

  return (
    <Screen key="accepted" scroll header={header} footer={footer}>
      <Card>
        <Stack>
          <Text variant="overline" tone="secondary">
            Forming
          </Text>
          <Text variant="title">
            {blocker?.title ??
              `Waiting for ${counted(circle.memberCount - acceptedCount, 'member')}`}
          </Text>
        </Stack>
        <Progress
          value={acceptedCount}
          total={circle.memberCount}
          verb="accepted"
          aside={
            circle.startDate < today
              ? 'The start date has passed'
              : `Starts ${dueWords(circle.startDate, today)}`
          }
        />
      </Card>
      <TurnOrder view={view} />
      <SectionLabel
        label="Terms"
        action={circle.organiserId === me.userId ? { label: 'Edit', onPress: edit } : undefined}
      />
      {terms}
      <CircleRules />
    </Screen>
  );
}
