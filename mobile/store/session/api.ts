import { routes } from '@zagaye/contract';
import { api } from '../api';
import { query } from '../endpoints';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({ getMe: query(build, routes.getMe, { providesTags: ['Me'] }) }),
});

export const { useGetMeQuery } = sessionApi;
