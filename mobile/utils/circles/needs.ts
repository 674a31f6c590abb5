import { CIRCLE_LIMITS, dueDateOf, unpaidLook, type CircleSummary } from '@zagaye/contract';
import type { StatusTone } from '@/theme';
import { dueWords } from './words';

const SECTIONS = ['Invitation', 'Needs you', 'Running', 'Forming', 'Ended'] as const;
const BY_URGENCY: StatusTone[] = ['late', 'due', 'accent', 'neutral', 'paid'];

/** What a circle asks of me, as its card's pill and its place in the list. */
export interface Need {
  section: (typeof SECTIONS)[number];
  label: string;
  tone: StatusTone;
}

function formingNeed(circle: CircleSummary, myId: string, today: string): Need {
  if (!circle.me.accepted) return { section: 'Invitation', label: 'Invited', tone: 'due' };
  if (circle.organiserId === myId) {
    if (circle.memberCount < CIRCLE_LIMITS.minMembers)
      return { section: 'Needs you', label: 'Add members', tone: 'due' };
    if (circle.startDate < today)
      return { section: 'Needs you', label: 'Pick a date', tone: 'due' };
  }
  return { section: 'Forming', label: 'Waiting', tone: 'neutral' };
}

function needOf(circle: CircleSummary, myId: string, today: string): Need {
  if (circle.state === 'forming') return formingNeed(circle, myId, today);
  if (circle.state === 'cancelled')
    return { section: 'Ended', label: 'Cancelled', tone: 'neutral' };

  const running = circle.state === 'running';
  const paidUp: Need = running
    ? { section: 'Running', label: 'You paid', tone: 'paid' }
    : { section: 'Ended', label: 'Finished', tone: 'neutral' };
  const round = circle.me.unpaidRound;
  if (round === null) return paidUp;

  const section = running ? 'Running' : 'Needs you';
  if (circle.me.processing) return { section, label: 'Processing', tone: 'neutral' };
  const dueDate = dueDateOf(circle, round);
  const look = unpaidLook(circle, { round, dueDate }, today);
  if (look === 'upcoming') return paidUp;
  if (look === 'late') return { section, label: 'Late', tone: 'late' };
  return {
    section,
    label: `Due ${dueWords(dueDate, today)}`,
    tone: dueDate > today ? 'accent' : 'due',
  };
}

/** The circles with what needs me first. The first of each section carries its heading. */
export function arrangeCircles(circles: CircleSummary[], myId: string, today: string) {
  const rank = ({ section, tone }: Need) =>
    SECTIONS.indexOf(section) * BY_URGENCY.length + BY_URGENCY.indexOf(tone);
  return circles
    .map((circle) => ({ circle, need: needOf(circle, myId, today) }))
    .sort((a, b) => rank(a.need) - rank(b.need))
    .map((row, index, rows) => ({
      ...row,
      opensSection: rows[index - 1]?.need.section !== row.need.section,
    }));
}

export const countWaiting = (circles: CircleSummary[], myId: string, today: string) =>
  circles.filter((circle) => ['late', 'due'].includes(needOf(circle, myId, today).tone)).length;
