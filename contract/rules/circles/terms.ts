import { naira } from '../naira';
import type { CircleSchedule } from './schedule';

export const CIRCLE_LIMITS = {
  minMembers: 2,
  maxMembers: 50,
  minKobo: naira(100),
  maxKobo: naira(1_000_000),
} as const;

/** What a member agrees to. The name is not part of it. */
export interface CircleTerms extends CircleSchedule {
  amountKobo: number;
  /** In payout order. */
  memberIds: string[];
}

/**
 * `minor` only drops members or moves the start later, and acceptances survive it.
 * After a `major` change everyone has to accept again.
 */
export function weighTermsChange(was: CircleTerms, now: CircleTerms): 'none' | 'minor' | 'major' {
  const kept = was.memberIds.filter((userId) => now.memberIds.includes(userId));
  if (
    now.amountKobo !== was.amountKobo ||
    now.frequency !== was.frequency ||
    now.startDate < was.startDate ||
    now.memberIds.join() !== kept.join()
  ) {
    return 'major';
  }
  return now.startDate > was.startDate || kept.length < was.memberIds.length ? 'minor' : 'none';
}
