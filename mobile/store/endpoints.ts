import type {
  EndpointBuilder,
  InfiniteData,
  InfiniteQueryExtraOptions,
  MutationExtraOptions,
  QueryExtraOptions,
} from '@reduxjs/toolkit/query/react';
import type { Input, Page, Reply, Route } from '@zagaye/contract';
import type { BaseQuery } from './api';

type Build<Tag extends string> = EndpointBuilder<BaseQuery, Tag, 'api'>;
type Arg<R extends Route> = unknown extends Input<R> ? void : Input<R>;
type Filter<R extends Route> = Omit<Input<R>, 'cursor'>;
type ListArg<R extends Route> = object extends Filter<R> ? Filter<R> | void : Filter<R>;
type Cursor = string | null;

/** What a paged list holds in the cache. */
export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;

export const query = <R extends Route, Tag extends string>(
  build: Build<Tag>,
  route: R,
  options?: Omit<QueryExtraOptions<NoInfer<Tag>, Reply<R>, Arg<R>, BaseQuery, 'api'>, 'type'>,
) =>
  build.query<Reply<R>, Arg<R>>({
    ...options,
    query: (input) => (client) => client.call(route, input as Input<R>),
  });

export const mutation = <R extends Route, Tag extends string>(
  build: Build<Tag>,
  route: R,
  options?: Omit<MutationExtraOptions<NoInfer<Tag>, Reply<R>, Arg<R>, BaseQuery, 'api'>, 'type'>,
) =>
  build.mutation<Reply<R>, Arg<R>>({
    ...options,
    query: (input) => (client) => client.call(route, input as Input<R>),
  });

/** For a route that takes a `cursor` and replies with `{ items, nextCursor }`. */
export const pagedQuery = <R extends Route, Tag extends string>(
  build: Build<Tag>,
  route: R,
  options?: Omit<
    InfiniteQueryExtraOptions<NoInfer<Tag>, Reply<R>, ListArg<R>, Cursor, BaseQuery, 'api'>,
    'type' | 'infiniteQueryOptions'
  >,
) =>
  build.infiniteQuery<Reply<R>, ListArg<R>, Cursor>({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    },
    query:
      ({ queryArg, pageParam }) =>
      (client) =>
        client.call(route, { ...queryArg, cursor: pageParam ?? undefined } as Input<R>),
  });
