import { routes, type Circle } from '@zagaye/contract';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

export const circleTag = (id: string) => ({ type: 'Circle', id }) as const;
export const recordsTag = (id: string) => ({ type: 'RoundRecord', id }) as const;

/** A reply is put in the cache as it is. A refusal often means that the circle has moved on. */
const changesCircle = {
  invalidatesTags: (reply: Circle | undefined, _error: unknown, { id }: { id: string }) =>
    reply ? (['Circles'] as const) : (['Circles', circleTag(id)] as const),
};

export const circlesApi = api
  .enhanceEndpoints({ addTagTypes: ['Circles', 'Circle', 'RoundRecord'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listCircles: pagedQuery(build, routes.listCircles, { providesTags: ['Circles'] }),
      getCircle: query(build, routes.getCircle, {
        providesTags: (_circle, _error, { id }) => [circleTag(id)],
      }),
      getCircleRound: query(build, routes.getCircleRound, {
        providesTags: (_record, _error, { id }) => [recordsTag(id)],
      }),
      createCircle: mutation(build, routes.createCircle, { invalidatesTags: ['Circles'] }),
      updateCircle: mutation(build, routes.updateCircle, changesCircle),
      acceptCircle: mutation(build, routes.acceptCircle, changesCircle),
      declineCircle: mutation(build, routes.declineCircle, changesCircle),
      cancelCircle: mutation(build, routes.cancelCircle, changesCircle),
      releaseRound: mutation(build, routes.releaseRound, changesCircle),
      remindMember: mutation(build, routes.remindMember),
      exportCircle: build.mutation<string, { id: string }>({
        query: (input) => (client) => client.fetchText(routes.exportCircle, input),
      }),
    }),
  });

export const {
  useListCirclesInfiniteQuery,
  useGetCircleQuery,
  useGetCircleRoundQuery,
  useCreateCircleMutation,
  useUpdateCircleMutation,
  useAcceptCircleMutation,
  useDeclineCircleMutation,
  useCancelCircleMutation,
  useReleaseRoundMutation,
  useRemindMemberMutation,
  useExportCircleMutation,
} = circlesApi;
