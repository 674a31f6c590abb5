import type { Readable } from 'node:stream';

/** Holds uploads. Every server process must see the same store. */
export interface MediaStore {
  put(key: string, bytes: Buffer): Promise<void>;
  /** Both ends of a range are included. */
  read(key: string, range?: { start: number; end: number }): Readable;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
}
