import { ApiError, type Input, type Reply, type Route, toRequest } from '@zagaye/contract';
import { z } from 'zod';

/** The input can be left out where a route needs none. */
type Given<R extends Route> = object extends Input<R> ? [input?: Input<R>] : [input: Input<R>];

interface Outcome<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, a string for text, a Buffer for anything else. */
  body: Body;
  error?: ApiError;
}

async function readOutcome<Body>(response: Response): Promise<Outcome<Body>> {
  const { status, headers } = response;
  const type = headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!type.includes('json')) {
    return { status, headers, body: (type.startsWith('text/') ? bytes.toString() : bytes) as Body };
  }
  const body = JSON.parse(bytes.toString()) as Body & { error?: unknown };
  return { status, headers, body, error: response.ok ? undefined : ApiError.parse(body.error) };
}

function bodyOrThrow<Body>(call: string, { status, body, error }: Outcome<Body>): Body {
  if (status < 400) return body;
  const message = `${call} answered ${status} ${error?.code}: ${error?.message}`;
  throw Object.assign(new Error(message), { status, code: error?.code, error });
}

const queryString = (params: Record<string, unknown>) =>
  new URLSearchParams(
    Object.entries(params).flatMap(([key, value]): [string, string][] =>
      value === undefined || value === null ? [] : [[key, String(value)]],
    ),
  );

/** Calls the API as one signed-in user, or as a guest without a token. */
export function createHttpClient(url: string, token?: string) {
  /** Any path, with no help from the contract. */
  async function request<Body = Buffer>(path: string, init: RequestInit = {}) {
    const headers = new Headers(init.headers);
    if (token) headers.set('authorization', `Bearer ${token}`);
    return readOutcome<Body>(await fetch(url + path, { ...init, headers }));
  }

  /** Returns a refusal instead of throwing it. */
  function attempt<R extends Route>(route: R, ...[input]: Given<R>) {
    const { method, url: path, params, data } = toRequest(route, input as Input<R>);
    return request<Reply<R>>(params ? `${path}?${queryString(params)}` : path, {
      method,
      headers: data && { 'content-type': 'application/json' },
      body: data && JSON.stringify(data),
    });
  }

  /** The reply as it came, once the contract has passed it. */
  async function call<R extends Route>(route: R, ...given: Given<R>): Promise<Reply<R>> {
    const name = `${route.method} ${route.path}`;
    const body = bodyOrThrow(name, await attempt(route, ...given));
    const breach = route.reply?.safeParse(body).error;
    if (breach) throw new Error(`${name} broke the contract:\n${z.prettifyError(breach)}`);
    return body;
  }

  function attemptUpload(bytes: Uint8Array, fileName = 'photo.jpg') {
    const body = new FormData();
    body.set('file', new Blob([bytes]), fileName);
    return request<{ url: string }>('/media', { method: 'POST', body });
  }

  const upload = async (bytes: Uint8Array, fileName?: string) =>
    bodyOrThrow('POST /media', await attemptUpload(bytes, fileName));

  return { request, attempt, call, attemptUpload, upload };
}
