import { toFailure } from '@/services/api/failure';

export { toFailure, type Failure } from '@/services/api/failure';

/** Words fit to show, for whatever was thrown. */
export const errorText = (error: unknown) => toFailure(error).message;

/** The server may or may not have acted, so the same request should be sent again. */
export const isOutcomeUnknown = (error: unknown) =>
  ['offline', 'timeout', 'server_error', 'service_unavailable'].includes(toFailure(error).code);
