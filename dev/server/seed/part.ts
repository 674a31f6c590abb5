import type { createConsoleClient } from '../client/console';
import type { InflowDetails, Member } from '../client/member';
import type { Draft } from '../client/socket';
import type { TEST_LOGINS } from './cast';

export type Cast = Record<keyof typeof TEST_LOGINS, Member>;

export interface Seed {
  /** Signed up, verified and funded as cast.ts says. */
  cast: Cast;
  /**
   * Plans a step for a time of day in Lagos (HH:mm), 0 to 30 days ago. The steps of all parts run
   * in order of time. Before each, the clock moves there and whatever is due is done.
   */
  at(daysAgo: number, time: string, step: () => Promise<unknown>): void;
  /** As YYYY-MM-DD. A negative number gives a day to come. */
  day(daysAgo: number): string;

  // The rest is for use inside a step.
  now(): Date;
  /** The id of the direct chat of two people. */
  directChat(member: Member, other: Member): Promise<string>;
  /** Sends a text, or any other message, and returns its id. */
  say(member: Member, conversationId: string, content: string | Partial<Draft>): Promise<string>;
  fund(member: Member, amountKobo: number, details?: InflowDetails): Promise<unknown>;
  console: ReturnType<typeof createConsoleClient>['request'];
}

/** One area's share of the sample market. It only plans steps. */
export type SeedPart = (seed: Seed) => void;
