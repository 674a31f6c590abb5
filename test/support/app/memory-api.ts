import { ApiError, type CheckedInput, type Input, type Reply, type Route } from '@zagaye/contract';
import type { ApiClient } from '@/services/api/api-client';
import { noAnswer } from '@/services/api/failure';

const TIMEOUT_MS = 15_000;

type Answer<R extends Route> =
  Reply<R> | ((input: CheckedInput<R>) => Reply<R> | Promise<Reply<R>>);

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Answers each route with the JSON that a test gives it, checked against the contract. It knows no
 * rules, and a route that was given no answer never replies.
 */
export function createMemoryApi() {
  const answers = new Map<Route, (input: never) => unknown>();
  const delays = new Map<Route, number>();
  const calls: { route: Route; input: unknown }[] = [];
  /** Requests and canned replies that break the contract. */
  const breaches: string[] = [];
  let reachable = true;

  function checked(route: Route, part: 'params' | 'input' | 'reply', value: unknown) {
    const result = route[part]?.safeParse(JSON.parse(JSON.stringify(value ?? {})));
    if (!result?.error) return (result?.data ?? {}) as object;
    breaches.push(`${route.method} ${route.path} ${part}: ${result.error.message}`);
    throw result.error;
  }

  async function answer(route: Route, input: unknown) {
    if (!reachable) throw noAnswer('offline');
    calls.push({ route, input });
    const request = { ...checked(route, 'input', input), ...checked(route, 'params', input) };
    if (delays.has(route)) await wait(delays.get(route)!);
    return answers.has(route) ? answers.get(route)!(request as never) : new Promise(() => {});
  }

  const call = async <R extends Route>(route: R, input: unknown) =>
    checked(route, 'reply', await answer(route, input)) as Reply<R>;

  const client: ApiClient = {
    call,
    upload: call,
    fetchText: async (route, input) => String(await answer(route, input)),
    mediaSource: (uri) => ({ uri, headers: {} }),
  };

  return {
    ...client,
    breaches,
    reply<R extends Route>(route: R, reply?: Answer<R>) {
      answers.set(route, reply instanceof Function ? reply : () => reply);
    },
    refuse(route: Route, error: ApiError) {
      answers.set(route, () => Promise.reject(ApiError.parse(error)));
    },
    timeOut(route: Route) {
      answers.set(route, () => wait(TIMEOUT_MS).then(() => Promise.reject(noAnswer('timeout'))));
    },
    delay: (route: Route, ms: number) => void delays.set(route, ms),
    setReachable: (value: boolean) => void (reachable = value),
    /** The input of each call to this route, oldest first. */
    callsTo: <R extends Route>(route: R) =>
      calls.filter((made) => made.route === route).map(({ input }) => input as Input<R>),
  };
}
