import type { Services } from '@/services/services';

/** What every thunk and listener is handed. */
export interface Extra extends Services {
  /** Resolves once the persisted slices are on the disk, and rejects if they could not be written. */
  flushStorage(): Promise<void>;
}
