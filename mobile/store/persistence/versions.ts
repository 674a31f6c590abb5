import type { MigrationManifest } from 'redux-persist';

/** Raise it when a persisted slice changes shape, and add the step to `sliceMigrations`. */
export const SLICES_VERSION = 1;

/** By the version that each step leads to. Unsent messages and payment keys must come through. */
export const sliceMigrations: MigrationManifest = {};

/** Raise it when a saved query's reply or a cache slice changes shape. Other versions are dropped. */
export const CACHE_VERSION = 1;
