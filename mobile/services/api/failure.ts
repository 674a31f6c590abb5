import { ERROR_STATUS, type ApiError } from '@zagaye/contract';

const NO_ANSWER = {
  offline: 'We can’t reach Zagaye. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  not_saved: 'Your phone’s storage is full. Free some space and try again.',
};

/** Why a call gave no reply: the server's refusal, or a fault on the way to it. */
export type Failure = Omit<ApiError, 'code'> & { code: ApiError['code'] | keyof typeof NO_ANSWER };

export const noAnswer = (code: keyof typeof NO_ANSWER): Failure => ({
  code,
  message: NO_ANSWER[code],
});

function isFailure(value: unknown): value is Failure {
  const { code, message } = Object(value) as Partial<Failure>;
  return typeof message === 'string' && !!code && (code in ERROR_STATUS || code in NO_ANSWER);
}

/** Reads whatever was thrown as a Failure, whose message is always fit to show. */
export const toFailure = (thrown: unknown): Failure =>
  isFailure(thrown)
    ? thrown
    : { code: 'server_error', message: 'Something went wrong. Please try again.' };
