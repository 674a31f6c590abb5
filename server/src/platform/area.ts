import type { PartnerEvent } from '../ports/partner';
import type { Context, Tx, UserSocket } from './context';
import type { Endpoint } from './endpoint';
import type { Sweep } from './sweeps';

/** What one area of the product plugs into the server. */
export interface Area {
  endpoints: Endpoint[];
  sweeps?: Sweep[];
  /** The handler joins a new socket to its channels. Attach listeners before its first `await`. */
  createSocketHandler?(ctx: Context): (socket: UserSocket) => Promise<void>;
  /** Hears every signed webhook. They repeat and come in any order. */
  onPartnerEvent?(ctx: Context, event: PartnerEvent): Promise<void>;
  /** Checks the area's records against the money, and describes each thing that is wrong. */
  audit?(ctx: Context): Promise<string[]>;
  /** Every reason, fit to show, that this account can't be deleted yet. */
  deletionBlockers?(ctx: Context, userId: string): Promise<string[]>;
  /** Erases or hands on what the area holds of an account that is being deleted. */
  forgetUser?(tx: Tx, userId: string): Promise<void>;
}
