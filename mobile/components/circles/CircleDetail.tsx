import type { Circle, CircleMember } from '@zagaye/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState, Header, IconButton, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useTightFit, useToday } from '@/hooks/circles';
import { shortNames } from '@/utils/circles/names';
import { circleWords, rateWords } from '@/utils/circles/words';
import { FormingCircle } from './forming/FormingCircle';
import { RunningCircle } from './RunningCircle';
import { CircleSheets } from './sheets/CircleSheets';
import type { SheetSubject } from './sheets/subject';

interface CircleDetailProps {
  circle: Circle;
  /** The reader, as one of `circle.members`. */
  me: CircleMember;
  /** Stands under the header. */
  notice: ReactNode;
}

const tookNoMoney = ({ rounds }: Circle) =>
  rounds.every(({ states, marks }) => !states.includes('paid') && !marks.includes('processing'));

export function CircleDetail({ circle, me, notice }: CircleDetailProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { narrow } = useTightFit();
  const names = useMemo(
    () => shortNames(circle.members.map((member) => member.displayName)),
    [circle.members],
  );
  const view = useMemo(() => ({ circle, me, today, names }), [circle, me, today, names]);
  const [subject, setSubject] = useState<SheetSubject>();

  const header = (
    <>
      <Header
        title={circle.name}
        subtitle={narrow ? rateWords(circle) : circleWords(circle)}
        actions={
          me.accepted && (
            <>
              <IconButton
                icon="chatbubble-outline"
                label="Circle chat"
                onPress={() =>
                  navigation.navigate('Conversation', { conversationId: circle.conversationId })
                }
              />
              <IconButton
                icon="ellipsis-vertical"
                label="More"
                onPress={() => setSubject({ sheet: 'menu' })}
              />
            </>
          )
        }
      />
      {notice}
    </>
  );

  function body() {
    if (circle.state === 'forming') return <FormingCircle view={view} header={header} />;
    if (circle.state === 'cancelled' && tookNoMoney(circle)) {
      return (
        <Screen header={header}>
          <EmptyState
            icon="close-circle-outline"
            tone="neutral"
            title="Cancelled"
            message="The organiser cancelled this circle. Nobody owes anything."
          />
        </Screen>
      );
    }
    return <RunningCircle view={view} header={header} onOpen={setSubject} />;
  }

  return (
    <>
      {body()}
      <CircleSheets
        view={view}
        subject={subject}
        onOpen={setSubject}
        onClose={() => setSubject(undefined)}
      />
    </>
  );
}
