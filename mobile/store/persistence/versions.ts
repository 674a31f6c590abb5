import type { MigrationManifest } from 'redux-persist';

/** Raise it when a persisted slice changes shape, and add the step to `sliceMigrations`. */
export const SLICES_VERSION = 1;

/** By the version that each step leads to. Unsent messages and payment keys must come through. */
export const sliceMigrations: MigrationManifest = {};

/** Raise it when the reply of a saved query changes shape. Replies of other versions are dropped. */
export const REPLIES_VERSION = 1;
