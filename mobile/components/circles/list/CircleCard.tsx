import { formatNaira, potKoboOf, type CircleSummary } from '@zagaye/contract';
import { Card, Pill } from '@/components/ui';
import { firstName } from '@/utils/circles/names';
import type { Need } from '@/utils/circles/needs';
import { circleWords, turnWords } from '@/utils/circles/words';
import { Progress } from '../Progress';
import { CircleTitle } from './CircleTitle';

function roundWords({ currentRound, memberCount, collectorName, me }: CircleSummary) {
  const collects =
    me.position === currentRound ? 'You collect' : `${firstName(collectorName)} collects`;
  return `Round ${currentRound} of ${memberCount} · ${collects}`;
}

function myTurnWords(circle: CircleSummary, today: string) {
  const { me, currentRound, tally } = circle;
  if (circle.state === 'forming' || me.position > currentRound)
    return turnWords(circle, me.position, today);
  if (me.position < currentRound) return 'You have had your turn';
  const pot = formatNaira(potKoboOf(circle));
  if (!tally.waitingFor) return `${pot} when all pay`;
  return `${pot} when ${me.unpaidRound === currentRound ? 'you pay' : `${firstName(tally.waitingFor)} pays`}`;
}

interface CircleCardProps {
  circle: CircleSummary;
  need: Need;
  today: string;
  onOpen: () => void;
}

export function CircleCard({ circle, need, today, onOpen }: CircleCardProps) {
  const running = circle.state === 'running';
  return (
    <Card onPress={onOpen}>
      <CircleTitle
        name={circle.name}
        subtitle={running ? roundWords(circle) : circleWords(circle)}
        pill={<Pill label={need.label} tone={need.tone} />}
      />
      {(running || circle.state === 'forming') && (
        <Progress
          value={running ? circle.tally.paidCount : circle.acceptedCount}
          total={circle.memberCount}
          verb={running ? 'paid' : 'accepted'}
          aside={myTurnWords(circle, today)}
        />
      )}
    </Card>
  );
}
