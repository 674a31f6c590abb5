import type { z } from 'zod';

/** One REST call. The server, the app and the API reference are all built from these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Left out, it needs a full session. `locked` also admits one that still owes its PIN. */
  access?: 'public' | 'locked';
  /** The `:names` in the path. */
  params?: z.ZodType<object, object>;
  /** The query string of a GET, the JSON body otherwise. */
  input?: z.ZodType<object, object>;
  reply?: z.ZodType;
  /** The request is multipart, with one part named `file`. */
  upload?: true;
  /** The media type of a reply that is a file. */
  produces?: string;
}

export type Routes = Record<string, Route>;

type Sent<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

/** What a client passes: path parameters and input in one object. */
export type Input<R extends Route> = Sent<R['params']> & Sent<R['input']>;
/** The same, once the server has checked it. */
export type CheckedInput<R extends Route> = Parsed<R['params']> & Parsed<R['input']>;
export type Reply<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : void;

/** Sorts a call's input into its path, query string and body. */
export function toRequest<R extends Route>(route: R, input: Input<R>) {
  const rest: Record<string, unknown> = { ...(input as object | undefined) };
  const url = route.path.replace(/:(\w+)/g, (_, parameter: string) => {
    const value = encodeURIComponent(String(rest[parameter]));
    delete rest[parameter];
    return value;
  });
  const inQuery = route.method === 'GET';
  return {
    method: route.method,
    url,
    params: inQuery ? rest : undefined,
    data: inQuery ? undefined : rest,
  };
}
