import { routes } from '@zagaye/contract';
import type { Area } from './area';
import { endpoint } from './endpoint';
import { orUnavailable } from './refusal';

export const healthArea: Area = {
  endpoints: [
    endpoint(routes.live, async () => {}),
    endpoint(routes.health, async (ctx) => {
      await orUnavailable(ctx.log, ctx.pool.query('select 1'), "The database isn't answering.");
    }),
  ],
};
