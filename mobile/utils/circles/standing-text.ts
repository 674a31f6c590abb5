import { formatNaira, potKoboOf, type CircleMember } from '@zagaye/contract';
import { formatDay } from '../dates';
import { lookAt, memberAt, roundAt, splitByPaid, type CircleView } from './view';
import { LOOK_WORDS } from './words';

/** A round's standing, to paste into any chat. */
export function standingText(view: CircleView, round: number): string {
  const { circle, today } = view;
  const { dueDate, paidOutKobo } = roundAt(view, round);
  const { paid, unpaid } = splitByPaid(view, round);

  const line = ({ displayName, position }: CircleMember) => {
    const look = lookAt(view, round, position);
    return `- ${displayName}${look === 'paid' ? '' : ` (${LOOK_WORDS[look].toLowerCase()})`}`;
  };
  const section = (heading: string, members: CircleMember[]) =>
    members.length === 0 ? [] : ['', `${heading} (${members.length})`, ...members.map(line)];

  return [
    `${circle.name}, round ${round} of ${circle.memberCount}`,
    `Due: ${formatDay(dueDate)}`,
    `Collector: ${memberAt(view, round).displayName}`,
    `Paid in: ${formatNaira(paid.length * circle.amountKobo)} of ${formatNaira(potKoboOf(circle))}`,
    ...(paidOutKobo > 0 ? [`Paid out: ${formatNaira(paidOutKobo)}`] : []),
    ...section('Not paid', unpaid),
    ...section('Paid', paid),
    '',
    `From Zagaye, ${formatDay(today)}`,
  ].join('\n');
}
