import { hash } from 'node:crypto';
import { canRevalidate, REVALIDATION, routes, toCanonicalJson } from '@zagaye/contract';
import type { Area } from './area';
import { endpoint } from './endpoint';
import { Refusal } from './refusal';

const computeDigest = (reply: unknown) =>
  hash('sha256', toCanonicalJson(reply)).slice(0, REVALIDATION.digestLength);

/** Only a 404 has a digest. The client receives any other refusal when it fetches the route. */
function digestRefusal(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
  return error.body.code === 'not_found' ? computeDigest(null) : undefined;
}

/** Lets a client check its cached replies from `areas` in one request, instead of fetching each. */
export function createRevalidationArea(areas: Area[]): Area {
  const endpointsByPath = new Map(
    areas
      .flatMap((area) => area.endpoints)
      .filter(({ route }) => canRevalidate(route))
      .map((readEndpoint) => [readEndpoint.route.path, readEndpoint]),
  );

  return {
    endpoints: [
      endpoint(routes.revalidate, async (ctx, { input: { replies }, ...call }) => {
        const staleIndexes = [];
        // Sequential, so that one request cannot occupy the whole connection pool.
        for (const [index, { path, input = {}, digest }] of replies.entries()) {
          const currentDigest = await endpointsByPath
            .get(path)
            ?.answerSubrequest(ctx, call, input)
            .then(computeDigest, digestRefusal);
          if (currentDigest !== digest) staleIndexes.push(index);
        }
        return { staleIndexes };
      }),
    ],
  };
}
