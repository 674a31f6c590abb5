import type { CheckedInput, Reply, Route } from '@zagaye/contract';
import type { Request, Response } from 'express';
import type { Authenticate, Caller, Context } from './context';
import { notFound, parseOrRefuse, Refusal } from './refusal';

type Call<R extends Route> = (R['access'] extends 'public' ? unknown : Caller) & {
  input: CheckedInput<R>;
  request: Request;
  /** Only for a route that replies with a file. */
  response: Response;
};

export interface Endpoint {
  route: Route;
  answer(
    ctx: Context,
    authenticate: Authenticate,
    request: Request,
    response: Response,
  ): Promise<unknown>;
  /** Runs the handler as the caller of `parentCall`. `input` has the path and query parameters. */
  answerSubrequest(
    ctx: Context,
    parentCall: Omit<Call<Route>, 'input'>,
    input: object,
  ): Promise<unknown>;
}

/** The one gate for REST calls and sockets. */
export async function admit(
  ctx: Context,
  authenticate: Authenticate,
  token: unknown,
  access?: Route['access'],
): Promise<Caller> {
  if (typeof token !== 'string' || token === '') {
    throw new Refusal('unauthenticated', 'Sign in to continue.');
  }
  const caller = await authenticate(ctx, token);
  if (caller.locked && access !== 'locked') {
    throw new Refusal('pin_required', 'Enter your PIN to continue.');
  }
  return caller;
}

/** Makes `?state=` equivalent to a query without `state`. */
const omitEmptyValues = (query: Request['query']) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function parseInput<R extends Route>(route: R, pathParameters: unknown, input: unknown) {
  const params = route.params?.safeParse(pathParameters);
  if (params?.error) throw notFound('page');
  return {
    ...(route.input && parseOrRefuse(route.input, input)),
    ...params?.data,
  } as CheckedInput<R>;
}

/** Binds a handler to its route. The handler sees only an admitted caller and checked input. */
export function endpoint<R extends Route>(
  route: R,
  handle: (ctx: Context, call: Call<R>) => Promise<Reply<R>>,
): Endpoint {
  return {
    route,
    async answer(ctx, authenticate, request, response) {
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const caller =
        route.access === 'public' ? null : await admit(ctx, authenticate, token, route.access);
      const rawInput: unknown =
        route.method === 'GET' ? omitEmptyValues(request.query) : (request.body ?? {});
      return handle(ctx, {
        ...caller,
        input: parseInput(route, request.params, rawInput),
        request,
        response,
      } as Call<R>);
    },
    answerSubrequest: async (ctx, parentCall, input) =>
      handle(ctx, { ...parentCall, input: parseInput(route, input, input) } as Call<R>),
  };
}
